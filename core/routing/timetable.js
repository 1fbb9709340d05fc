import { sumOf } from '../amounts.js';
import { dayOf, timeAt } from '../days.js';

/** The time allowed at each door for parking, unloading and the receipt. */
export const SERVICE_SECONDS = 5 * 60;

/** A stop's receiving hours, as [opens, closes] in seconds after departure. */
export function hoursOf({ receiveFrom, receiveUntil }, departAt) {
  const secondsUntil = clock =>
    Math.ceil(
      (Date.parse(timeAt(dayOf(departAt), clock)) - Date.parse(departAt)) /
        1000,
    );
  return [
    receiveFrom ? secondsUntil(receiveFrom) : 0,
    receiveUntil ? secondsUntil(receiveUntil) : Infinity,
  ];
}

/** Where the van goes after its last stop, if anywhere. */
export const endOf = ({ start, end, returnToStart }) =>
  end ?? (returnToStart ? start : null);

/** The start, the stops and, if there is one, the end. */
export const pointsOf = (request, stops) =>
  [request.start, ...stops, endOf(request)].filter(Boolean);

export const secondsAfter = (time, seconds) =>
  new Date(Date.parse(time) + seconds * 1000).toISOString();

/** When the van is at each stop, given the `driveSeconds` to it from the one before. */
export function timeVisits(stops, departAt) {
  let elapsed = 0;
  return stops.map(stop => {
    const { id, driveSeconds } = stop;
    const [opens, closes] = hoursOf(stop, departAt);
    const begins = Math.max(elapsed + driveSeconds, opens);
    elapsed = begins + SERVICE_SECONDS;
    // Times are shown to the minute, and 09:00 is not late for "by 09:00".
    const isLate = begins >= closes + 60;
    return {
      id,
      driveSeconds,
      eta: secondsAfter(departAt, begins),
      warning: isLate ? 'late' : null,
    };
  });
}

/** Drives the stops in the order given and tells when the van is at each. */
export async function timetable(router, request, stops) {
  const { departAt } = request;
  const { legs, shape } =
    stops.length > 0
      ? await router.drive(pointsOf(request, stops))
      : { legs: [], shape: null };

  const visits = timeVisits(
    stops.map((stop, index) => ({
      ...stop,
      driveSeconds: legs[index].seconds,
    })),
    departAt,
  );
  const lastVisit = visits[visits.length - 1];
  const doneAt = lastVisit
    ? secondsAfter(lastVisit.eta, SERVICE_SECONDS)
    : departAt;

  return {
    stops: visits,
    seconds: sumOf(legs, 'seconds'),
    meters: sumOf(legs, 'meters'),
    finishAt: secondsAfter(doneAt, legs[stops.length]?.seconds ?? 0),
    shape,
    approximate: router.approximate,
  };
}
