// A list stores the times that were planned. What people are shown is counted again
// from when the van last set off: each drive, any wait for a client to open, and the
// time at each door. A van that has not reached its next stop is there no sooner than now.
import { dayOf, latest } from '../days.js';
import { isLocated } from '../routing/isLocated.js';
import { straightLeg } from '../routing/straightLines.js';
import { secondsAfter, timeVisits } from '../routing/timetable.js';
import { startOf } from './drafts.js';
import { isPending, lastVisited } from './stops.js';

/** When the van left its last door, or was started or rerouted. One yet to leave cannot go before now. */
function setOffTime({ state, departAt, timedAt, stops }, now) {
  if (state === 'planned') {
    return latest([departAt ?? now, now]);
  }
  const times = [timedAt, ...stops.map(stop => stop.arrivedAt)].filter(Boolean);
  return times.length > 0 ? latest(times) : now;
}

/** A routed drive holds only from the stop before it. Any other is estimated. */
function secondsToDrive(from, to) {
  if (to.seq === from.seq + 1 && to.driveSeconds !== null) {
    return to.driveSeconds;
  }
  return isLocated(from) ? straightLeg(from, to).seconds : 0;
}

function comingVisits(list, { now, nextStopId }) {
  const routed = list.stops.filter(
    stop => isPending(stop) && stop.eta && isLocated(stop),
  );
  const coming = [
    ...routed.filter(stop => stop.stopId === nextStopId),
    ...routed.filter(stop => stop.stopId !== nextStopId),
  ];
  const setOff = setOffTime(list, now);
  const lastActiveDay = list.state === 'planned' ? list.date : dayOf(setOff);
  if (coming.length === 0 || lastActiveDay < dayOf(now)) {
    return [];
  }

  const van = lastVisited(list.stops) ?? { ...startOf(list), seq: 0 };
  const drives = coming.map((stop, index) => ({
    ...stop,
    id: stop.stopId,
    driveSeconds: secondsToDrive(coming[index - 1] ?? van, stop),
  }));
  const toArriveNow = secondsAfter(now, -drives[0].driveSeconds);
  return timeVisits(drives, latest([setOff, toArriveNow]));
}

/**
 * The list with each pending stop's `eta` and `warning` as they stand `now`.
 * `nextStopId` is a stop that the driver is taking out of turn.
 */
export function followVan(list, { now, nextStopId }) {
  if (list.state === 'planned' && list.departAt >= now) {
    return list;
  }
  const visits = comingVisits(list, { now, nextStopId });
  function retimed(stop) {
    const visit = visits.find(({ id }) => id === stop.stopId);
    return visit
      ? { ...stop, eta: visit.eta, warning: visit.warning }
      : { ...stop, eta: null };
  }
  return {
    ...list,
    stops: list.stops.map(stop => (isPending(stop) ? retimed(stop) : stop)),
  };
}
