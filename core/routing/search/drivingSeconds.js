/** The driving time from place 0 through `stops` and back. */
export function drivingSeconds(seconds, stops) {
  let total = 0;
  let here = 0;
  for (let index = 0; index < stops.length; index += 1) {
    total += seconds[here][stops[index]];
    here = stops[index];
  }
  return total + seconds[here][0];
}
