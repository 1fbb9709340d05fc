import fc from 'fast-check';
import {
  alongOneRoad,
  anyProblem,
  drive,
  SEEDED,
  stopsOf,
} from '../../../test/roads/searchProblems.js';
import { shareStops } from './shareStops.js';

const rising = stops => stops.toSorted((a, b) => a - b);
const sharesOf = problem => shareStops(problem).routes.map(rising);

const anyFleet = fc.record({
  vans: fc.integer({ min: 1, max: 4 }),
  maxStopsPerVan: fc.integer({ min: 1, max: 8 }),
  shiftSeconds: fc.integer({ min: 1000, max: 8000 }),
});

function forAnyPlan(check) {
  const property = fc.property(anyProblem(20), anyFleet, (stops, fleet) => {
    const problem = { ...stops, ...fleet };
    check(problem, shareStops(problem, { effort: 0.05 }));
  });
  fc.assert(property, SEEDED);
}

test('every stop is on one van or listed as left out', () => {
  forAnyPlan((problem, { routes, unplaced }) => {
    expect(rising([...routes.flat(), ...unplaced])).toEqual(stopsOf(problem));
  });
});

test('no van is late anywhere', () => {
  forAnyPlan((problem, { routes }) => {
    expect(routes.flatMap(stops => drive(problem, stops).late)).toEqual([]);
  });
});

test('every van is back by the end of the shift', () => {
  forAnyPlan((problem, { routes }) => {
    const last = Math.max(...routes.map(stops => drive(problem, stops).backAt));

    expect(last).toBeLessThanOrEqual(problem.shiftSeconds);
  });
});

test('no van takes more stops than a list holds', () => {
  forAnyPlan((problem, { routes }) => {
    const most = Math.max(...routes.map(stops => stops.length));

    expect(most).toBeLessThanOrEqual(problem.maxStopsPerVan);
  });
});

test('each side of town gets a van of its own', () => {
  const seconds = alongOneRoad(0, -500, 500, -600, 600);

  expect(sharesOf({ seconds, vans: 2, maxStopsPerVan: 2 }).sort()).toEqual([
    [1, 3],
    [2, 4],
  ]);
});

test('clients keep their usual drivers, even next door to each other', () => {
  const seconds = alongOneRoad(0, 900, 901);

  expect(sharesOf({ seconds, vans: 2, usualVans: { 1: 1, 2: 0 } })).toEqual([
    [2],
    [1],
  ]);
});

test('a client goes to another driver when the usual one is full', () => {
  const problem = {
    seconds: alongOneRoad(0, 100, 200),
    vans: 2,
    maxStopsPerVan: 1,
    usualVans: { 1: 0, 2: 0 },
  };

  expect(shareStops(problem).unplaced).toEqual([]);
});

test('a fair share keeps one van from taking everything', () => {
  const seconds = alongOneRoad(0, 100, 200, 300, 400);

  expect(sharesOf({ seconds, vans: 2, fairShare: 2 }).sort()).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test('a driver keeps his usual clients beyond his fair share', () => {
  const problem = {
    seconds: alongOneRoad(0, 100, 200),
    vans: 2,
    fairShare: 1,
    usualVans: { 1: 1, 2: 1 },
  };

  expect(sharesOf(problem)).toEqual([[], [1, 2]]);
});
