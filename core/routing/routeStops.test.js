import { aStop, AT_EIGHT, idsOf } from '../../test/roads/requests.js';
import { clockOf } from '../days.js';
import { routeStops } from './routeStops.js';
import { straightLines } from './straightLines.js';

const route = (stops, options) =>
  routeStops(straightLines, { ...AT_EIGHT, stops, ...options });
const clocksOf = ({ stops }) => stops.map(({ eta }) => eta && clockOf(eta));

const near = aStop('near', 10);
const far = aStop('far', 30);

test('a route that ends anywhere takes the near stop first', async () => {
  expect(idsOf(await route([far, near]))).toEqual(['near', 'far']);
});

test('arrival times allow five minutes at each door', async () => {
  expect(clocksOf(await route([near, far]))).toEqual(['08:10', '08:35']);
});

test('the time saved is counted against the order that was picked', async () => {
  expect((await route([far, near])).savedSeconds).toBe(20 * 60);
});

test('returning to the start adds the way back', async () => {
  const { seconds, finishAt } = await route([far], { returnToStart: true });

  expect([seconds, clockOf(finishAt)]).toEqual([60 * 60, '09:05']);
});

test('a route with an end of its own finishes on the way there', async () => {
  const stops = [aStop('south', -20), near];

  expect(idsOf(await route(stops, { end: far }))).toEqual(['south', 'near']);
});

test('a client that opens later is timed for its opening', async () => {
  const stops = [aStop('cafe', 10, { receiveFrom: '09:30' })];

  expect(clocksOf(await route(stops))).toEqual(['09:30']);
});

test('a stop that will be late says so', async () => {
  const { stops } = await route([
    aStop('school', 30, { receiveUntil: '08:20' }),
  ]);

  expect(stops[0].warning).toBe('late');
});

test('arriving in the closing minute is not late', async () => {
  const { stops } = await route([
    aStop('school', 20.5, { receiveUntil: '08:20' }),
  ]);

  expect(stops[0].warning).toBeNull();
});

test('a stop with no location goes last, flagged and untimed', async () => {
  const { stops } = await route([{ id: 'new', lat: null, lng: null }, near]);

  expect(stops[1]).toEqual({ id: 'new', eta: null, warning: 'noLocation' });
});

test('an order set by hand is only timed', async () => {
  const timed = await route([far, { id: 'new' }, near], { keepOrder: true });

  expect(clocksOf(timed)).toEqual(['08:30', null, '08:55']);
});
