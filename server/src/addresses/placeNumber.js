/** Where a building number is on a street, as {lat, lng, exact}, or null. */
export function placeNumber(number, { buildings }) {
  const found = buildings.find(
    ({ main, sub }) => main === number.main && sub === number.sub,
  );
  return found ? { lat: found.lat, lng: found.lng, exact: true } : null;
}
