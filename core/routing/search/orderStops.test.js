import fc from 'fast-check';
import {
  alongOneRoad,
  anyProblem,
  drive,
  ordersOf,
  SEEDED,
  stopsOf,
} from '../../../test/roads/searchProblems.js';
import { seededRandom } from '../seededRandom.js';
import { drivingSeconds } from './drivingSeconds.js';
import { orderStops } from './orderStops.js';

const forAny = (problems, check) =>
  fc.assert(fc.property(problems, check), SEEDED);

test('no other order of the stops drives less', () => {
  forAny(anyProblem(7), ({ seconds }) => {
    const all = ordersOf(stopsOf({ seconds })).map(stops =>
      drivingSeconds(seconds, stops),
    );

    expect(drivingSeconds(seconds, orderStops({ seconds }))).toBe(
      Math.min(...all),
    );
  });
});

test('25 stops on a one-way ring road are served in a single lap', () => {
  const marks = [
    0,
    ...seededRandom(1).shuffled([...Array(25).keys()].map(mark => mark + 1)),
  ];
  const seconds = marks.map(from => marks.map(to => (to - from + 26) % 26));

  expect(drivingSeconds(seconds, orderStops({ seconds }))).toBe(26);
});

test('asking twice gives the same order', () => {
  forAny(anyProblem(12), problem => {
    expect(orderStops(problem, { effort: 0.1 })).toEqual(
      orderStops(problem, { effort: 0.1 }),
    );
  });
});

test('every stop is served once, whatever its hours', () => {
  forAny(anyProblem(25), problem => {
    const stops = orderStops(problem, { effort: 0.05 });

    expect(stops.toSorted((a, b) => a - b)).toEqual(stopsOf(problem));
  });
});

test('nobody is late when some order keeps all receiving hours', () => {
  forAny(anyProblem(6), given => {
    const problem = { ...given, seconds: alongOneRoad(...given.seconds[0]) };
    const isOnTime = stops => drive(problem, stops).late.length === 0;

    expect(isOnTime(orderStops(problem))).toBe(
      ordersOf(stopsOf(problem)).some(isOnTime),
    );
  });
});

test('a far client that closes early is served first', () => {
  const problem = {
    seconds: alongOneRoad(0, 100, 200, 900),
    windows: { 3: [0, 1000] },
    serviceSeconds: 300,
  };

  expect(orderStops(problem)[0]).toBe(3);
});

test('the van serves the others rather than wait at a door that opens late', () => {
  const problem = {
    seconds: alongOneRoad(0, 100, 300, 200),
    windows: { 2: [7200, 9000] },
    serviceSeconds: 300,
    finishWeight: 0.5,
  };

  expect(orderStops(problem).at(-1)).toBe(2);
});

test('a stop that cannot be on time makes no other stop late', () => {
  const problem = {
    seconds: alongOneRoad(0, -600, 500),
    windows: { 1: [0, 300], 2: [0, 600] },
    serviceSeconds: 300,
  };

  expect(drive(problem, orderStops(problem)).late).toEqual([1]);
});

test('a stop that is only just missed is not left until last', () => {
  const problem = {
    seconds: alongOneRoad(0, 100, 200, 600),
    windows: { 3: [0, 540] },
    serviceSeconds: 300,
  };

  expect(orderStops(problem)[0]).toBe(3);
});
