import { aPhoneBusiness } from '../../../test/phone.js';
import { freeProductCode, scannedProductId } from './products.js';

test('a scan names a product only by its whole barcode', async () => {
  const { db, add } = await aPhoneBusiness();
  const { id } = await add('products', { barcode: '8801234567893' });

  expect(await scannedProductId(db, { code: '8801234567893' })).toBe(id);
  expect(await scannedProductId(db, { code: '88012345' })).toBeNull();
});

test('a UPC saved on Android is found when an iPhone reads it with a zero in front', async () => {
  const { db, add } = await aPhoneBusiness();
  const { id } = await add('products', { barcode: '036000291452' });

  expect(await scannedProductId(db, { code: '0036000291452' })).toBe(id);
});

test('a scan puts no archived product on a line', async () => {
  const { db, add } = await aPhoneBusiness();
  await add('products', { barcode: '880', archived: true });

  expect(await scannedProductId(db, { code: '880' })).toBeNull();
});

test('the code offered for a new product follows the highest short number', async () => {
  const { db, add } = await aPhoneBusiness();
  for (const code of ['1007', 'RC-020', '8801234567893']) {
    await add('products', { code });
  }

  expect(await freeProductCode(db)).toBe('1008');
});
