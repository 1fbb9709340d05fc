import { aBusiness, anId } from '../../test/builders.js';

test('explaining a client’s name for a product again replaces the first answer', async () => {
  const { perform, store } = await aBusiness();
  const alias = { clientId: anId(), alias: '햅쌀', productId: anId() };
  const corrected = { ...alias, productId: anId() };

  await perform('rememberSheets', { aliases: [alias] });
  await perform('rememberSheets', { aliases: [corrected] });

  expect(await store.find('productAliases')).toMatchObject([corrected]);
});

test('one header can have a layout for each kind of import', async () => {
  const { perform, store } = await aBusiness();
  const layoutFor = kind => ({
    kind,
    header: '무엇|얼마',
    columns: { product: 0 },
  });

  await perform('rememberSheets', { layouts: [layoutFor('orders')] });
  await perform('rememberSheets', { layouts: [layoutFor('stock')] });

  expect(await store.find('sheetLayouts')).toHaveLength(2);
});
