import {
  aStop,
  AT_EIGHT,
  idsOf,
  manyStops,
} from '../../test/roads/requests.js';
import { planRoutes } from './planRoutes.js';
import { straightLines } from './straightLines.js';

const KIM = { id: 'kim' };
const PARK = { id: 'park' };

const plan = (stops, options) =>
  planRoutes(straightLines, {
    ...AT_EIGHT,
    drivers: [KIM, PARK],
    stops,
    ...options,
  });

const sizesOf = ({ routes }) => routes.map(({ stops }) => stops.length).sort();

test('the chosen drivers share the day evenly', async () => {
  expect(sizesOf(await plan(manyStops(8)))).toEqual([4, 4]);
});

describe('from a start that is hours away', () => {
  const start = { ...AT_EIGHT.start, lat: AT_EIGHT.start.lat - 1 };

  test('the drivers still share the day evenly', async () => {
    expect(sizesOf(await plan(manyStops(21), { start }))).toEqual([10, 11]);
  });

  test('a driver still goes out for his one usual client', async () => {
    const stops = [
      aStop('mart', 10, { usualDriverId: 'park' }),
      aStop('cafe', 11, { usualDriverId: 'kim' }),
      aStop('school', 12, { usualDriverId: 'kim' }),
      aStop('bakery', 13, { usualDriverId: 'kim' }),
    ];

    expect(sizesOf(await plan(stops, { start }))).toEqual([1, 3]);
  });
});

test('a client is on the list of its usual driver', async () => {
  const { routes } = await plan([aStop('mart', 10, { usualDriverId: 'park' })]);

  expect(idsOf(routes.find(({ driverId }) => driverId === 'park'))).toEqual([
    'mart',
  ]);
});

test('a client whose usual driver is off today is still served', async () => {
  const { unplaced } = await plan([
    aStop('mart', 10, { usualDriverId: 'choi' }),
  ]);

  expect(unplaced).toEqual([]);
});

test('a client that can be reached with a minute to spare is served', async () => {
  const { unplaced } = await plan([
    aStop('school', 19, { receiveUntil: '08:20' }),
  ]);

  expect(unplaced).toEqual([]);
});

test('a 26th stop for a single driver is left out because his list is full', async () => {
  const { unplaced } = await plan(manyStops(26), { drivers: [KIM] });

  expect(unplaced.map(({ reason }) => reason)).toEqual(['map.vansFull']);
});

test('a client that closes before the vans leave is told so, though they are full', async () => {
  const closed = aStop('bakery', 10, { receiveUntil: '07:00' });

  const { unplaced } = await plan([...manyStops(25), closed], {
    drivers: [KIM],
  });

  expect(unplaced).toEqual([{ id: 'bakery', reason: 'map.hoursMissed' }]);
});

test.each([
  ['has no location', { id: 'mart' }, 'map.noLocation'],
  [
    'closes before anyone can get there',
    aStop('mart', 30, { receiveUntil: '08:15' }),
    'map.hoursMissed',
  ],
  [
    'opens after the working day',
    aStop('mart', 10, { receiveFrom: '21:00', receiveUntil: '22:00' }),
    'map.dayTooLong',
  ],
])('a client that %s is left out with that reason', async (_, stop, reason) => {
  expect((await plan([stop])).unplaced).toEqual([{ id: 'mart', reason }]);
});
