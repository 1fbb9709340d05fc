import { anId } from '../../../test/builders.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { aShop } from '../../../test/shop.js';
import { halfEntered, halfEnteredKey } from './halfEntered.js';

let shop;
beforeEach(async () => {
  shop = await aShop(await aPhoneBusiness());
});

const keepSale = ({ id = anId(), ...values } = {}) =>
  shop.db.drafts.set(halfEnteredKey('documents', id), {
    id,
    kind: 'sale',
    ...values,
  });

const openSale = params =>
  halfEntered(shop.db, 'documents', { kind: 'sale', ...params });

test('a new sale takes up the latest half-entered one', async () => {
  await keepSale({ clientId: 'first' });
  await keepSale({ clientId: 'second' });

  expect(await openSale()).toMatchObject({ clientId: 'second' });
});

test('a sale opened for one client does not take up another’s', async () => {
  await keepSale({ clientId: 'first' });

  expect(await openSale({ clientId: 'second' })).toBeNull();
});

test('a sale does not take up a purchase', async () => {
  await keepSale({ kind: 'purchase' });

  expect(await openSale()).toBeNull();
});

test('a sale that was saved just before the kill is not offered again', async () => {
  const { id } = await shop.sell({});
  await keepSale({ id });

  expect(await openSale()).toBeNull();
});
