import { metersBetween } from '@dalguji/core/routing/metersBetween.js';
import { decodeShape } from '@dalguji/core/routing/shape.js';
import { spreadAddresses, WHOLESALER } from '../../../dev/town/addresses.js';
import { openTownRoads } from '../../../dev/town/openTownRoads.js';
import { NORTH_BANK, SOUTH_BANK, toLatLng } from '../../../dev/town/plan.js';
import { pointOn, streets } from '../../../dev/town/streets.js';
import { AT_EIGHT, idsOf } from '../../../test/roads/requests.js';
import { startServer } from '../../../test/server/startServer.js';

let server;
let team;

beforeAll(async () => {
  server = await startServer({ roads: await openTownRoads() });
  team = await server.aTeam();
});

afterAll(() => Promise.all([server.stop(), server.roads.close()]));

const post = (path, body, user = team.clerk) =>
  server.as(user).post(path).send(body);
const fromShop = { ...AT_EIGHT, start: WHOLESALER };
const route = async request =>
  (await post('/route', { ...fromShop, ...request })).body;

const stopAt = (id, cell) => ({ id, ...toLatLng(cell) });
const stopsInTown = count =>
  spreadAddresses(count).map((place, index) => ({
    id: `stop${index}`,
    ...place,
  }));

describe('POST /route', () => {
  test('a stop just across the river comes after one on the way to the bridge', async () => {
    const start = toLatLng({ x: 10, y: NORTH_BANK });
    const stops = [
      stopAt('across', { x: 10, y: SOUTH_BANK }),
      stopAt('byBridge', { x: 15.5, y: NORTH_BANK }),
    ];

    expect(idsOf(await route({ start, stops }))).toEqual([
      'byBridge',
      'across',
    ]);
  });

  test('a one-way street is not driven backwards', async () => {
    const lane = streets.find(({ oneWay }) => oneWay);
    const [first, second] = [1.3, 1.7].map(along =>
      stopAt('door', pointOn(lane, along)),
    );

    const forwards = await route({ start: first, stops: [second] });
    const backwards = await route({ start: second, stops: [first] });

    expect(backwards.meters).toBeGreaterThan(5 * forwards.meters);
  });

  test('the road line of a round trip ends where it began', async () => {
    const { shape } = await route({
      stops: stopsInTown(3),
      returnToStart: true,
    });

    expect(metersBetween(decodeShape(shape).at(-1), WHOLESALER)).toBeLessThan(
      50,
    );
  });

  test('a second order for the same door adds no driving', async () => {
    const [stop] = stopsInTown(1);

    const once = await route({ stops: [stop] });
    const twice = await route({ stops: [stop, { ...stop, id: 'again' }] });

    expect(twice.meters).toBe(once.meters);
  });

  test('a stop outside the map goes last, flagged', async () => {
    const { stops } = await route({
      stops: [{ id: 'busan', lat: 35.18, lng: 129.07 }, ...stopsInTown(2)],
    });

    expect(stops[2]).toEqual({ id: 'busan', eta: null, warning: 'offMap' });
  });

  test('with no departure time the van leaves now', async () => {
    const { stops } = await route({
      departAt: undefined,
      stops: [{ id: 'shop', ...WHOLESALER }],
    });

    expect(
      Math.abs(Date.parse(stops[0].eta) - server.clock.now()),
    ).toBeLessThan(60_000);
  });

  test('a driver may ask for a route', async () => {
    const { body } = await post(
      '/route',
      { ...fromShop, stops: stopsInTown(2) },
      team.driver,
    );

    expect(body.approximate).toBe(false);
  });

  test.each([
    [
      'a start outside the map',
      { start: { lat: 35.18, lng: 129.07 } },
      'map.startOffMap',
    ],
    ['no start', { start: null }, 'map.noStart'],
    ['a 26th stop', { stops: stopsInTown(26) }, 'map.tooManyStops'],
    [
      'one stop listed twice',
      { stops: [{ id: 'a' }, { id: 'a' }] },
      'common.invalid',
    ],
    [
      'a latitude that is not on Earth',
      { stops: [{ id: 'a', lat: 127.7, lng: 36.4 }] },
      'common.invalid',
    ],
  ])('%s is refused', async (_, fault, code) => {
    const { error } = await route({ stops: stopsInTown(2), ...fault });

    expect(error.code).toBe(code);
  });
});

describe('POST /plan', () => {
  const day = count => ({
    ...fromShop,
    drivers: [{ id: 'kim' }, { id: 'park' }],
    stops: stopsInTown(count),
  });

  test('every order of the day is on one list', async () => {
    const { body } = await post('/plan', day(30));

    expect(body.routes.flatMap(idsOf).sort()).toEqual(idsOf(day(30)).sort());
  });

  test('a 151st order is refused', async () => {
    const { body } = await post('/plan', day(151));

    expect(body.error.code).toBe('map.tooManyOrders');
  });

  test('plans beyond a short queue are turned away as busy', async () => {
    const plans = await Promise.allSettled(
      Array.from({ length: 6 }, () => server.roads.plan(day(1))),
    );

    expect(plans.map(({ reason }) => reason?.code).filter(Boolean)).toEqual([
      'map.busy',
    ]);
  });
});

describe('POST /geocode', () => {
  const shop = { lat: WHOLESALER.lat, lng: WHOLESALER.lng, exact: true };

  test('an address is answered with its coordinates', async () => {
    const { body } = await post('/geocode', {
      address: '가람시 중구 시장로12, 1층',
    });

    expect(body).toEqual(shop);
  });

  test('a batch is answered in order, with null for what is unknown', async () => {
    const { body } = await post('/geocode/batch', {
      addresses: ['가람시 없는로 1', WHOLESALER.address],
    });

    expect(body.places).toEqual([null, shop]);
  });

  test('a batch of more than 200 is refused', async () => {
    const { status } = await post('/geocode/batch', {
      addresses: Array(201).fill('시장로 1'),
    });

    expect(status).toBe(400);
  });
});
