import {
  draftOf,
  listPayloadOf,
  routeRequestOf,
  withOrders,
  withoutOrders,
} from './drafts.js';

const NOW = '2027-01-08T01:00:00.000Z';
const DEPOT = { lat: 37.5, lng: 127 };
const visited = {
  stopId: 's1',
  orderId: 'o1',
  result: 'done',
  arrivedAt: NOW,
  lat: 37.6,
  lng: 127.1,
};
const waiting = { stopId: 's2', orderId: 'o2', result: 'pending' };

const aDraft = fields =>
  draftOf(
    {
      state: 'inProgress',
      startLat: DEPOT.lat,
      startLng: DEPOT.lng,
      stops: [visited, waiting],
      ...fields,
    },
    NOW,
  );

const payloadOf = draft => listPayloadOf(draft, () => 'new');

test('a round under way is timed from its last stop and from now', () => {
  expect(routeRequestOf(aDraft())).toMatchObject({
    start: { lat: 37.6, lng: 127.1 },
    departAt: NOW,
  });
});

test('a round under way still returns to where it first started', () => {
  expect(routeRequestOf(aDraft({ returnToStart: true })).end).toEqual(DEPOT);
});

test('a saved stop that is left out is named as removed', () => {
  expect(payloadOf(withoutOrders(aDraft(), ['o2'])).removedStopIds).toEqual([
    's2',
  ]);
});

test('a stop that joins from another list gets an id of its own', () => {
  expect(payloadOf(withOrders({ stops: [] }, [waiting])).stops).toMatchObject([
    { id: 'new' },
  ]);
});

test('a list that should have left by now is timed from now', () => {
  const departAt = '2027-01-07T23:00:00.000Z';

  expect(aDraft({ state: 'planned', departAt }).departAt).toBe(NOW);
});
