import { encodeShape } from '@dalguji/core/routing/shape.js';
import { routeColor } from './routeColor.js';
import { routeScene } from './routeScene.js';

const START = { lat: 36, lng: 127 };

const aStop = (id, lat, state = 'pending') => ({ id, lat, lng: 127, state });
const leg = (...lats) => lats.map(lat => [lat, 127]);

const sceneOf = (...routes) => routeScene(routes, key => key);
const latsOf = ({ lines }) =>
  lines.map(({ points }) => [...new Set(points.map(({ lat }) => lat))]);

const shape = encodeShape([leg(36, 36.01), leg(36.01, 36.02)]);

test('the line up to the last delivered stop is set apart from the rest', () => {
  const stops = [aStop('a', 36.01, 'done'), aStop('b', 36.02, 'next')];

  expect(latsOf(sceneOf({ shape, stops }))).toEqual([
    [36, 36.01],
    [36.01, 36.02],
  ]);
});

test('a stop delivered out of turn leaves the line to the others ahead', () => {
  const stops = [aStop('a', 36.01, 'next'), aStop('b', 36.02, 'done')];

  expect(latsOf(sceneOf({ shape, stops }))).toEqual([[36, 36.01, 36.02]]);
});

test('an approximate route is a dashed line from stop to stop', () => {
  const { lines } = sceneOf({ start: START, stops: [aStop('a', 36.01)] });

  expect(lines).toMatchObject([
    { dashed: true, points: [START, { lat: 36.01 }] },
  ]);
});

test('a stop with no location is not drawn', () => {
  expect(sceneOf({ stops: [aStop('a', null)] }).markers).toEqual([]);
});

test('two orders for one door stand side by side', () => {
  const { markers } = sceneOf({
    stops: [aStop('a', 36.01), aStop('b', 36.01)],
  });

  expect(markers.map(({ shift }) => shift)).toEqual([0, 1]);
});

test("with several routes each one's stops take its colour", () => {
  const { markers } = sceneOf(
    { stops: [aStop('a', 36.01)] },
    { stops: [aStop('b', 36.02)] },
  );

  expect(markers.map(({ color }) => color)).toEqual([
    routeColor(0),
    routeColor(1),
  ]);
});
