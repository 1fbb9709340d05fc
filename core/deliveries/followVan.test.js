import { clockOf, timeAt } from '../days.js';
import { followVan } from './followVan.js';

const DAY = '2027-01-08';
const at = clock => timeAt(DAY, clock);

// Each is ten minutes by road from the one before, and 3 min 36 s as the phone estimates.
const PLANNED = ['08:10', '08:25', '08:40'].map((clock, index) => ({
  stopId: `stop${index + 1}`,
  seq: index + 1,
  result: 'pending',
  lat: 37.51 + index / 100,
  lng: 127,
  eta: at(clock),
  warning: null,
  driveSeconds: 600,
}));

const doneAt = clock => ({ result: 'done', arrivedAt: at(clock) });

/** A round that was planned for 08:00 and left then. `stops` adds to its three stops. */
const aRound = ({ stops = [], ...fields } = {}) => ({
  date: DAY,
  state: 'inProgress',
  startLat: 37.5,
  startLng: 127,
  departAt: at('08:00'),
  timedAt: at('08:00'),
  stops: PLANNED.map((stop, index) => ({ ...stop, ...stops[index] })),
  ...fields,
});

const pendingAt = (clock, list, options) =>
  followVan(list, { now: at(clock), ...options }).stops.filter(
    stop => stop.result === 'pending',
  );

const clocksAt = (...seen) =>
  pendingAt(...seen).map(({ eta }) => eta && clockOf(eta));

test('a list keeps its planned times until it is due to leave', () => {
  const list = aRound({ state: 'planned' });

  expect(clocksAt('07:00', list)).toEqual(['08:10', '08:25', '08:40']);
});

test('a van that is still loading after its time is counted as leaving now', () => {
  const list = aRound({ state: 'planned' });

  expect(clocksAt('08:30', list)).toEqual(['08:40', '08:55', '09:10']);
});

test('a van that leaves an hour early is an hour early everywhere', () => {
  const list = aRound({ timedAt: at('07:00') });

  expect(clocksAt('07:01', list)).toEqual(['07:10', '07:25', '07:40']);
});

test('the rest is counted from when the last stop was finished', () => {
  const list = aRound({ stops: [doneAt('08:45')] });

  expect(clocksAt('08:46', list)).toEqual(['08:55', '09:10']);
});

test('a van held up on the road is never due in the past', () => {
  expect(clocksAt('08:30', aRound())).toEqual(['08:30', '08:45', '09:00']);
});

test('a round that is rerouted after a break is counted from then', () => {
  const list = aRound({ timedAt: at('09:00'), stops: [doneAt('08:15')] });

  expect(clocksAt('09:00', list)).toEqual(['09:10', '09:25']);
});

test('an early van still waits for a client to open', () => {
  const stops = [{}, { receiveFrom: '08:00' }];
  const list = aRound({ timedAt: at('07:00'), stops });

  expect(clocksAt('07:00', list)).toEqual(['07:10', '08:00', '08:15']);
});

test('a delay warns of the receiving hours that will now be missed', () => {
  const stops = [doneAt('08:45'), { receiveUntil: '08:30' }];

  expect(pendingAt('08:45', aRound({ stops }))[0].warning).toBe('late');
});

test('leaving early lifts the warning of a stop that was planned late', () => {
  const stops = [{ receiveUntil: '08:00', warning: 'late' }];
  const list = aRound({ timedAt: at('07:00'), stops });

  expect(pendingAt('07:00', list)[0].warning).toBeNull();
});

test('the way back to a skipped stop is estimated from where the van is', () => {
  const list = aRound({ stops: [{}, {}, doneAt('08:30')] });

  expect(clocksAt('08:30', list)).toEqual(['08:37', '08:52']);
});

test('the drive past a cancelled stop is estimated', () => {
  const [first, , third] = PLANNED;
  const list = { ...aRound(), stops: [first, third] };

  expect(clocksAt('08:00', list)).toEqual(['08:10', '08:22']);
});

test('a stop that the driver takes out of turn comes first', () => {
  const clocks = clocksAt('08:00', aRound(), { nextStopId: 'stop3' });

  expect(clocks).toEqual(['08:23', '08:38', '08:10']);
});

test('a drive that an older app saved without its length is estimated', () => {
  const list = aRound({ stops: [{ driveSeconds: null }] });

  expect(clocksAt('08:00', list)[0]).toBe('08:03');
});

test('a stop off the map keeps its warning and gets no time', () => {
  const offMap = { eta: null, warning: 'offMap' };
  const list = aRound({ stops: [{}, {}, offMap] });

  expect(pendingAt('08:30', list)[2]).toMatchObject(offMap);
});

test.each(['planned', 'inProgress'])(
  'a list left %s on an earlier day promises no time',
  state => {
    const now = timeAt('2027-01-09', '08:00');

    const { stops } = followVan(aRound({ state }), { now });

    expect(stops.map(stop => stop.eta)).toEqual([null, null, null]);
  },
);
