import { runAction } from '@dalguji/core/actions/runAction.js';
import { createMemoryStore } from '../dev/memoryStore.js';

export const TODAY = '2027-01-08';
const OPENING_TIME = Date.parse('2027-01-08T09:00:00+09:00');

let idCount = 0;

/** A fresh id that sorts after all earlier ones, as a phone's do. */
export function anId() {
  idCount += 1;
  return `01900000-0000-7000-8000-${String(idCount).padStart(12, '0')}`;
}

export const aProduct = fields => ({
  id: anId(),
  code: `P${idCount}`,
  name: '쌀 20kg',
  unit: '포',
  buyPrice: 1000,
  sellPrice: 1100,
  taxType: 'taxable',
  reorderLevel: 0,
  ...fields,
});

export const aClient = fields => ({
  id: anId(),
  name: '달빛분식',
  type: 'both',
  ...fields,
});

const aUser = fields => ({
  id: anId(),
  displayName: '김기사',
  role: 'driver',
  active: true,
  ...fields,
});

const anOrder = fields => ({
  id: anId(),
  deliveryDate: TODAY,
  lines: [],
  source: 'manual',
  state: 'confirmed',
  ...fields,
});

const anyRow = fields => ({ id: anId(), ...fields });

const BUILDERS = {
  products: aProduct,
  clients: aClient,
  users: aUser,
  orders: anOrder,
};

function createNumbering() {
  const counts = new Map();
  return async (series, day) => {
    const count = (counts.get(series + day) ?? 0) + 1;
    counts.set(series + day, count);
    return `${day.replaceAll('-', '')}-${String(count).padStart(3, '0')}`;
  };
}

/**
 * A business in memory with an owner, a clerk and a driver. `perform` runs an
 * action as the server would, by default as the owner and a second after the last.
 */
export async function aBusiness({ store = createMemoryStore() } = {}) {
  const nextNumber = createNumbering();
  let now = OPENING_TIME;

  async function add(collection, fields) {
    const row = (BUILDERS[collection] ?? anyRow)(fields);
    await store.insert(collection, [row]);
    return store.get(collection, row.id);
  }

  const details = await add('business', {
    name: '한빛식자재',
    regNo: '1168200276',
    representative: '한대표',
    address: '가람시 중구 시장로 12',
  });
  const owner = await add('users', { role: 'owner', displayName: '한대표' });
  const clerk = await add('users', { role: 'office', displayName: '이사무' });
  const driver = await add('users');

  function perform(op, payload, { as = owner, at } = {}) {
    now += 1000;
    return runAction(
      { store, user: as, nextNumber, keepsStock: true },
      { id: anId(), op, payload, at: at ?? new Date(now).toISOString() },
    );
  }

  const flags = async () =>
    (await store.find('attention')).map(row => row.code);

  return { store, details, owner, clerk, driver, add, perform, flags };
}
