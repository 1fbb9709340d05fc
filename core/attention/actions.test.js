import { aBusiness, anId, aProduct, TODAY } from '../../test/builders.js';
import { timeAt } from '../days.js';

async function withEntry(fields) {
  const business = await aBusiness();
  const { id } = await business.add('attention', {
    kind: 'refused',
    state: 'open',
    op: 'saveProducts',
    payload: { products: [aProduct()] },
    userId: business.driver.id,
    ...fields,
  });
  return {
    ...business,
    apply: options => business.perform('applyAttention', { id }, options),
    dismiss: options =>
      business.perform('dismissAttention', { ids: [id] }, options),
    entry: () => business.store.get('attention', id),
  };
}

test('the owner can apply what its author had no right to do', async () => {
  const { store, owner, apply, entry } = await withEntry();

  await apply();

  expect(await store.find('products')).toHaveLength(1);
  expect(await entry()).toMatchObject({
    state: 'applied',
    resolvedBy: owner.id,
  });
});

test('applying an entry again changes nothing', async () => {
  const { store, perform, apply } = await withEntry();
  await apply();
  const [product] = await store.find('products');
  await perform('saveProducts', { products: [{ ...product, sellPrice: 5 }] });

  await apply();

  expect(await store.find('products')).toMatchObject([{ sellPrice: 5 }]);
});

test('a dismissed entry cannot be applied', async () => {
  const { apply, dismiss } = await withEntry();
  await dismiss();

  await expect(apply()).rejects.toThrow('sync.cannotApply');
});

test('an employee’s try at changing a role can never be applied', async () => {
  const { apply } = await withEntry({ op: 'setRole' });

  await expect(apply()).rejects.toThrow('sync.cannotApply');
});

test('a clerk can neither apply nor dismiss refused work', async () => {
  const { clerk, apply, dismiss } = await withEntry();

  await expect(apply({ as: clerk })).rejects.toThrow('common.notAllowed');
  await expect(dismiss({ as: clerk })).rejects.toThrow('common.notAllowed');
});

test('a clerk can mark a flag as seen', async () => {
  const { clerk, dismiss, entry } = await withEntry({ kind: 'flagged' });

  await dismiss({ as: clerk });

  expect(await entry()).toMatchObject({
    state: 'dismissed',
    resolvedBy: clerk.id,
  });
});

test('an entry that needs its author’s earlier one says to apply that first', async () => {
  const { add, driver, apply } = await withEntry({
    op: 'adjustStock',
    payload: { id: anId(), productId: anId(), qty: 1000, reason: '실사' },
    at: timeAt(TODAY, '08:10'),
  });
  await add('attention', {
    kind: 'refused',
    state: 'open',
    op: 'saveProducts',
    userId: driver.id,
    at: timeAt(TODAY, '08:00'),
  });

  await expect(apply()).rejects.toThrow('sync.applyEarlierFirst');
});
