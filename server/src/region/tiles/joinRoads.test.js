import { joinRoads } from './joinRoads.js';

const piece = (name, ...lngs) => ({
  properties: { layer: 'roads', kind: 'minor', name },
  geometry: { type: 'LineString', coordinates: lngs.map(lng => [lng, 37]) },
});

test('pieces of one road become one line, in whatever order they come', () => {
  const pieces = [
    piece('시장로', 2, 3),
    piece('시장로', 1, 2),
    piece('시장로', 3, 4),
  ];

  expect(joinRoads(pieces)).toEqual([piece('시장로', 1, 2, 3, 4)]);
});

test('a road ends where its name changes', () => {
  const pieces = [piece('서문로', 1, 2), piece('시장로', 2, 3)];

  expect(joinRoads(pieces)).toEqual(pieces);
});

test('a ring road is drawn once', () => {
  expect(joinRoads([piece('순환로', 1, 2), piece('순환로', 2, 1)])).toEqual([
    piece('순환로', 1, 2, 1),
  ]);
});
