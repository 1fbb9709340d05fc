// A draft is a list while someone works on it:
//   {id, date, driverId, start, departAt, returnToStart, stops, route, savedStopIds, resume}
// Its stops are those still to be made; one that is already saved has a stopId.
import { latest } from '../days.js';
import { isLocated, pointOf } from '../routing/isLocated.js';
import { secondsAfter, SERVICE_SECONDS } from '../routing/timetable.js';
import { isPending, lastVisited } from './stops.js';

export const startOf = list =>
  pointOf({ lat: list.startLat, lng: list.startLng });

/** A round that is under way is timed from its last stop and from now. */
function resumePoint(list, now) {
  const stop = lastVisited(list.stops);
  return {
    start: pointOf(stop) ?? startOf(list),
    name: stop?.name,
    departAt: now,
  };
}

export function draftOf(list, now) {
  const stops = list.stops.filter(isPending);
  return {
    id: list.id,
    date: list.date,
    driverId: list.driverId,
    start: startOf(list),
    departAt: latest([list.departAt ?? now, now]),
    returnToStart: list.returnToStart,
    stops,
    savedStopIds: stops.map(stop => stop.stopId),
    resume: list.state === 'inProgress' ? resumePoint(list, now) : null,
  };
}

export const routeRequestOf = ({
  start,
  departAt,
  returnToStart,
  resume,
  stops,
}) => ({
  start: resume?.start ?? start,
  departAt: resume?.departAt ?? departAt,
  returnToStart,
  end: resume && returnToStart ? start : null,
  stops: stops.map(stop => ({
    id: stop.orderId,
    lat: stop.lat,
    lng: stop.lng,
    receiveFrom: stop.receiveFrom,
    receiveUntil: stop.receiveUntil,
    usualDriverId: stop.usualDriverId,
  })),
});

/** What a route says of a stop. */
export const timesOf = ({
  driveSeconds = null,
  eta = null,
  warning = null,
}) => ({ driveSeconds, eta, warning });

const NO_TIMES = timesOf({});

/** The draft with the stops that a route names, in its order and at its times. */
export function withRoute(draft, { stops, ...route }) {
  const byOrder = new Map(draft.stops.map(stop => [stop.orderId, stop]));
  const timed = stops.map(visit => ({
    ...byOrder.get(visit.id),
    ...timesOf(visit),
  }));
  return { ...draft, route, stops: timed };
}

/** The draft without times, which any change to it makes wrong. */
export const withoutRoute = draft => ({
  ...draft,
  route: undefined,
  stops: draft.stops.map(stop => ({ ...stop, ...NO_TIMES })),
});

export const withoutOrders = (draft, orderIds) =>
  withoutRoute({
    ...draft,
    stops: draft.stops.filter(stop => !orderIds.includes(stop.orderId)),
  });

/** Stops that come from another list are new stops on this one. */
export const withOrders = (draft, stops) =>
  withoutRoute({
    ...draft,
    stops: [...draft.stops, ...stops.map(stop => ({ ...stop, stopId: null }))],
  });

/** The stop that a van on the road is driving to, unless it has no place on the map. */
export function stopAhead({ resume, stops, savedStopIds }) {
  const next = resume && stops.find(stop => stop.stopId === savedStopIds[0]);
  return next?.stopId && isLocated(next) ? next : null;
}

/** What is left of a round under way once one of its stops is made. */
export const draftAfter = (draft, stop) => ({
  ...withoutOrders(draft, [stop.orderId]),
  resume: {
    start: pointOf(stop),
    departAt: secondsAfter(draft.resume.departAt, SERVICE_SECONDS),
  },
});

/** What the saveLists action takes for a draft. */
export const listPayloadOf = (draft, newId) => ({
  id: draft.id,
  date: draft.date,
  driverId: draft.driverId,
  startLat: draft.start?.lat,
  startLng: draft.start?.lng,
  departAt: draft.departAt,
  returnToStart: draft.returnToStart,
  route: draft.route,
  stops: draft.stops.map(stop => ({
    id: stop.stopId ?? newId(),
    orderId: stop.orderId,
    ...timesOf(stop),
  })),
  removedStopIds: draft.savedStopIds?.filter(
    id => !draft.stops.some(stop => stop.stopId === id),
  ),
});
