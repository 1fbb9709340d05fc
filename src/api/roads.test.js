import { Problem } from '@dalguji/core/Problem.js';
import {
  aStop,
  AT_EIGHT,
  idsOf,
  manyStops,
} from '../../test/roads/requests.js';
import { optimiseRoute, planDay } from './roads.js';

const failingWith = code => ({ post: () => Promise.reject(new Problem(code)) });

const stops = [aStop('far', 30), aStop('near', 10)];

test("the server's route is used when there is one", async () => {
  const byRoad = { stops: [], approximate: false };
  const api = { post: async () => ({ data: byRoad }) };

  expect(await optimiseRoute(api, { ...AT_EIGHT, stops })).toBe(byRoad);
});

test.each([
  'common.offline',
  'common.serverError',
  'map.routingOff',
  'map.startOffMap',
])(
  'after %s the phone orders the stops itself and calls it approximate',
  async code => {
    const route = await optimiseRoute(failingWith(code), {
      ...AT_EIGHT,
      stops,
    });

    expect([idsOf(route), route.approximate]).toEqual([['near', 'far'], true]);
  },
);

test('an estimate tells when the start is why there are no roads', async () => {
  const route = await optimiseRoute(failingWith('map.startOffMap'), {
    ...AT_EIGHT,
    stops,
  });

  expect(route.startOffMap).toBe(true);
});

test('a day can be planned offline', async () => {
  const drivers = [{ id: 'kim' }, { id: 'park' }];

  const { routes } = await planDay(failingWith('common.offline'), {
    ...AT_EIGHT,
    drivers,
    stops,
  });

  expect(routes.map(idsOf).sort()).toEqual([['far'], ['near']]);
});

test('a 26th stop is refused, even offline', async () => {
  const route = optimiseRoute(failingWith('common.offline'), {
    ...AT_EIGHT,
    stops: manyStops(26),
  });

  await expect(route).rejects.toThrow('map.tooManyStops');
});
