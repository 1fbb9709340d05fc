import { dayOf } from '@dalguji/core/days.js';
import { Problem } from '@dalguji/core/Problem.js';
import { newId } from '../../src/db/newId.js';

/** What a simulated user works from: his own phone's data, however stale, and its clock. */
export function deskOf(phone, chance) {
  const date = dayOf(phone.clock.now());

  async function some(collection, where, most) {
    // Users' ids are random, so their order would differ between runs of one seed.
    const orderBy = collection === 'users' ? ['displayName'] : ['id'];
    const found = await phone.db.store.find(collection, where, { orderBy });
    const rows = chance.some(found, most);
    if (rows.length === 0) {
      throw new Problem('common.notFound');
    }
    return rows;
  }

  const any = async (collection, where) =>
    (await some(collection, where, 1))[0];

  const aPayment = () => ({
    method: chance.pick(['cash', 'transfer', 'card']),
    amount: chance.between(1, 30_000),
  });

  const priced = line => ({
    ...line,
    unitPrice: chance.pick([1100, 1100, chance.between(1, 3000)]),
    taxType: chance.pick(['taxable', 'taxable', 'exempt']),
  });

  async function someLines() {
    const products = await some('products', { deleted: false }, 3);
    return products.map(({ id }) => ({
      productId: id,
      qty: chance.between(1, 9000),
    }));
  }

  const aDocument = async () => ({
    id: newId(),
    clientId: (await any('clients', { deleted: false })).id,
    date,
    provisionalNumber: await phone.db.nextProvisionalNumber(date),
    lines: (await someLines()).map(priced),
    payment: chance.happens(0.4) ? aPayment() : null,
  });

  return {
    phone,
    chance,
    date,
    some,
    any,
    aPayment,
    priced,
    someLines,
    aDocument,
  };
}
