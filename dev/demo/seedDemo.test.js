import { timeAt } from '@dalguji/core/days.js';
import { createFakeStore } from '../fake/store.js';
import { seedDemo } from './seedDemo.js';

// The least convenient moment: just after midnight, on a Sunday that begins a month.
const TODAY = '2027-08-01';
const NOW = timeAt(TODAY, '00:05');

let find;

beforeAll(async () => {
  const store = createFakeStore();
  await seedDemo({ store, clock: { now: () => new Date(NOW) } });
  const [id] = await store.businessIds();
  find = (...query) =>
    store.readBusiness(id, business => business.store.find(...query));
}, 240_000);

test('two vans are on the road and one has yet to leave', async () => {
  const lists = await find('deliveryLists', { date: TODAY });

  expect(lists.map(list => list.state)).toEqual([
    'inProgress',
    'inProgress',
    'planned',
  ]);
});

test("some of today's orders still wait for a driver", async () => {
  const waiting = { deliveryDate: TODAY, state: 'confirmed' };

  expect(await find('orders', waiting)).not.toEqual([]);
});

test('nothing was sold in the future', async () => {
  expect(await find('documents', { at: { gt: NOW } })).toEqual([]);
});

test('the wholesaler never sold stock that it did not have', async () => {
  expect(await find('lots', { negative: true })).toEqual([]);
});
