import { building, find, line, shop } from '../../../test/roads/streets.js';

const lines = [
  line([
    [0, 0],
    [1000, 0],
  ]),
];

test('a known number is exact', async () => {
  const buildings = [building(11, [110, 20])];

  expect(await find('중앙로 11', { buildings })).toEqual({
    at: [110, 20],
    exact: true,
  });
});

test('a missing number lies between its neighbours on its own side, marked inexact', async () => {
  const buildings = [
    building(11, [110, 20]),
    building(14, [140, -20]),
    building(19, [190, 20]),
  ];

  expect(await find('중앙로 13', { buildings })).toEqual({
    at: [130, 20],
    exact: false,
  });
});

test('a missing branch number is placed at its main number', async () => {
  const buildings = [building(11, [110, 20])];

  expect(await find('중앙로 11-2', { buildings })).toEqual({
    at: [110, 20],
    exact: false,
  });
});

test('an underground arcade is not the building above it', async () => {
  const buildings = [building(11, [110, 20])];

  expect(await find('중앙로 지하 11', { buildings })).toMatchObject({
    exact: false,
  });
});

test('a number past the last known one is paced out along the road', async () => {
  const buildings = [building(11, [110, 20]), building(21, [210, 20])];

  const { at } = await find('중앙로 41', { buildings, lines });

  expect(at[0]).toBeCloseTo(410, -1);
});

test('a lane with no known number is counted from the road it is named after', async () => {
  const lane = line(
    [
      [90, 400],
      [90, 0],
    ],
    { road: '중앙로9길' },
  );

  const { at } = await find('중앙로9길 12', { lines: [...lines, lane] });

  expect(at[1]).toBeCloseTo(120, -1);
});

test('one known number does not tell which way the road counts', async () => {
  const buildings = [building(91, [910, 20])];

  expect(await find('중앙로 111', { buildings, lines })).toBeNull();
});

test('a number far from every known one gets no answer', async () => {
  const buildings = [building(11, [110, 20]), building(21, [210, 20])];

  expect(await find('중앙로 95', { buildings, lines })).toBeNull();
});

test('a number beyond where the map ends gets no answer', async () => {
  const buildings = [building(81, [810, 20]), building(95, [950, 20])];

  expect(await find('중앙로 121', { buildings, lines })).toBeNull();
});

test('a shop that fits its neighbours is exact', async () => {
  const buildings = [building(11, [110, 20]), shop(45, [450, 15])];

  expect(await find('중앙로 45', { buildings, lines })).toEqual({
    at: [450, 15],
    exact: true,
  });
});

test('a shop mapped among quite different numbers is not believed', async () => {
  const buildings = [building(11, [110, 20]), shop(457, [120, 20])];

  expect(await find('중앙로 457', { buildings, lines })).toBeNull();
});

test('a shop mapped far from its road is not believed', async () => {
  expect(
    await find('중앙로 45', { buildings: [shop(45, [450, 600])], lines }),
  ).toBeNull();
});

test('a building with a mistyped number misleads no neighbour', async () => {
  const buildings = [91, 93, 95].map(main => building(main, [main * 10, 20]));
  buildings.push(building(7, [970, 20]));

  expect(await find('중앙로 5', { buildings, lines })).toBeNull();
});

test('a shop mapped beyond the higher numbers is put back before them', async () => {
  const buildings = [51, 55, 59].map(main => building(main, [main * 10, 20]));
  buildings.push(shop(31, [780, 20]));

  expect(await find('중앙로 31', { buildings, lines })).toEqual({
    at: [expect.closeTo(310, -1), 0],
    exact: false,
  });
});

test('shops of several numbers heaped on one spot do not outvote the one at its door', async () => {
  const heap = [31, 31, 31, 33, 35].map(main => shop(main, [560, 0]));
  const buildings = [...heap, shop(31, [310, 20])];

  expect(await find('중앙로 31', { buildings, lines })).toEqual({
    at: [310, 20],
    exact: true,
  });
});

describe('a building far back from its road', () => {
  const row = [63, 73, 81].map(main => building(main, [main * 10, 20]));

  test('is exact if it stands behind its own stretch', async () => {
    const buildings = [...row, building(92, [920, -220])];

    expect(await find('중앙로 92', { buildings, lines })).toEqual({
      at: [920, -220],
      exact: true,
    });
  });

  test('is not believed if it stands behind quite other numbers', async () => {
    const buildings = [...row, building(92, [350, -220])];

    expect(await find('중앙로 92', { buildings, lines })).toEqual({
      at: [expect.closeTo(920, -1), 0],
      exact: false,
    });
  });
});

test('a drawn building wins over the shops that share its number', async () => {
  const buildings = [
    shop(11, [150, 20]),
    shop(11, [150, 25]),
    building(11, [110, 20]),
  ];

  expect((await find('중앙로 11', { buildings, lines })).at).toEqual([110, 20]);
});

test("the government's entrance wins over OpenStreetMap's building", async () => {
  const entries = {
    buildings: [building(11, [110, 60])],
    official: [building(11, [105, 10])],
  };

  expect((await find('중앙로 11', entries)).at).toEqual([105, 10]);
});
