import { Problem } from '@dalguji/core/Problem.js';
import { aPhoneBusiness } from '../../test/phone.js';
import { locateAddresses } from './locateAddresses.js';

const HOUR_MS = 60 * 60 * 1000;
const DOOR = { lat: 36.42, lng: 127.7, exact: true };

/** A phone whose server knows every number on 시장로, and nothing else. */
async function aPhone({ role, place = DOOR } = {}) {
  const business = await aPhoneBusiness({ role });
  const asked = [];
  const api = {
    async post(_path, { addresses }) {
      asked.push(...addresses);
      return {
        data: {
          places: addresses.map(address =>
            address.includes('시장로') ? place : null,
          ),
        },
      };
    },
  };
  return {
    ...business,
    locate: (through = api) =>
      locateAddresses({ db: business.db, api: through }),
    timesAsked: address => asked.filter(other => other === address).length,
  };
}

afterEach(() => jest.restoreAllMocks());

test('a new client gets the coordinates of its address', async () => {
  const { add, store, locate } = await aPhone();
  const { id } = await add('clients', { address: '시장로 3' });

  await locate();

  expect(await store.get('clients', id)).toMatchObject({
    lat: 36.42,
    lng: 127.7,
    located: 'exact',
  });
});

test('a place worked out from its neighbours is marked as near', async () => {
  const { add, store, locate } = await aPhone({
    place: { ...DOOR, exact: false },
  });
  const { id } = await add('clients', { address: '시장로 3' });

  await locate();

  expect((await store.get('clients', id)).located).toBe('near');
});

test('the business gets the coordinates of its address', async () => {
  const { details, store, locate } = await aPhone();
  await store.update('business', [
    { id: details.id, address: '시장로 12', lat: null, lng: null },
  ]);

  await locate();

  expect((await store.get('business', details.id)).lat).toBe(36.42);
});

test('an import of more clients than one request holds is located in one go', async () => {
  const { add, store, locate } = await aPhone();
  for (let number = 1; number <= 201; number += 1) {
    await add('clients', { address: `시장로 ${number}` });
  }

  await locate();

  expect(await store.find('clients', { lat: null })).toEqual([]);
});

test('an unknown address is not asked about after every sync', async () => {
  const { add, locate, timesAsked } = await aPhone();
  await add('clients', { address: '없는로 1' });

  await locate();
  await locate();

  expect(timesAsked('없는로 1')).toBe(1);
});

test('an unknown address is tried again some hours later', async () => {
  const { add, locate, timesAsked } = await aPhone();
  await add('clients', { address: '없는로 1' });
  await locate();

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 7 * HOUR_MS);
  await locate();

  expect(timesAsked('없는로 1')).toBe(2);
});

test('a corrected address is tried at once', async () => {
  const { add, store, locate } = await aPhone();
  const { id } = await add('clients', { address: '시정로 3' });
  await locate();

  await store.update('clients', [{ id, address: '시장로 3' }]);
  await locate();

  expect((await store.get('clients', id)).lat).toBe(36.42);
});

test('a look-up that did not get through is repeated after the next sync', async () => {
  const { add, store, locate } = await aPhone();
  const { id } = await add('clients', { address: '시장로 3' });
  await locate({
    post: () => Promise.reject(new Problem('common.offline')),
  }).catch(() => {});

  await locate();

  expect((await store.get('clients', id)).lat).toBe(36.42);
});

test("a driver's phone leaves locating to the office", async () => {
  const { add, locate, timesAsked } = await aPhone({ role: 'driver' });
  await add('clients', { address: '시장로 3' });

  await locate();

  expect(timesAsked('시장로 3')).toBe(0);
});
