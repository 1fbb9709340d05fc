import { aShop } from '../../test/shop.js';

let shop;
beforeEach(async () => {
  shop = await aShop();
});

test('a draft touches neither stock nor the ledger', async () => {
  await shop.draft({ qty: 3 });

  expect(await shop.lots()).toEqual([]);
  expect(await shop.balance()).toBe(0);
});

test('a draft is gone once it is posted', async () => {
  const { id } = await shop.draft({});

  await shop.sell({}, { draftId: id });

  expect((await shop.store.get('documents', id)).deleted).toBe(true);
});

test('a draft posted on two phones makes two sales and a flag', async () => {
  const { id } = await shop.draft({});

  await shop.sell({}, { draftId: id });
  await shop.sell({}, { draftId: id });

  expect(await shop.balance()).toBe(2000);
  expect(await shop.flags()).toEqual(['documents.draftUsedTwice']);
});

test('a posted sale cannot be overwritten as a draft', async () => {
  const { id } = await shop.sell({});

  await expect(shop.draft({}, { id })).rejects.toThrow('documents.notADraft');
});

test('a draft that one phone has posted is not brought back by another', async () => {
  const { id } = await shop.draft({});
  await shop.sell({}, { draftId: id });

  await expect(shop.draft({}, { id })).rejects.toThrow('documents.draftGone');
});
