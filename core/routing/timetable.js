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

/** Drives the stops in the order given and tells when the van is at each. */
export async function timetable(router, request, stops) {
  const { departAt } = request;
  const timeAfter = seconds =>
    new Date(Date.parse(departAt) + seconds * 1000).toISOString();
  const { legs, shape } =
    stops.length > 0
      ? await router.drive(pointsOf(request, stops))
      : { legs: [], shape: null };

  let elapsed = 0;
  const visits = stops.map((stop, index) => {
    const [opens, closes] = hoursOf(stop, departAt);
    const begins = Math.max(elapsed + legs[index].seconds, opens);
    elapsed = begins + SERVICE_SECONDS;
    // Times are shown to the minute, and 09:00 is not late for "by 09:00".
    const isLate = begins >= closes + 60;
    return {
      id: stop.id,
      eta: timeAfter(begins),
      warning: isLate ? 'late' : null,
    };
  });

  return {
    stops: visits,
    seconds: sumOf(legs, 'seconds'),
    meters: sumOf(legs, 'meters'),
    finishAt: timeAfter(elapsed + (legs[stops.length]?.seconds ?? 0)),
    shape,
    approximate: router.approximate,
  };
}
