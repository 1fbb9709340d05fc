import { aBusiness } from '../../test/builders.js';
import { businessOf, confirmationFields } from './business.js';

async function aLocatedBusiness() {
  const business = await aBusiness();
  const { address } = business.details;
  await business.perform('locateBusiness', { address, lat: 37.5, lng: 127 });
  return business;
}

test('a new phone number leaves the business where it is on the map', async () => {
  const { store, details, perform } = await aLocatedBusiness();

  await perform('saveBusiness', { ...details, phone: '02-555-0100' });

  expect(await businessOf(store)).toMatchObject({
    phone: '02-555-0100',
    lat: 37.5,
  });
});

test('a business that moves loses its old place on the map', async () => {
  const { store, details, perform } = await aLocatedBusiness();

  await perform('saveBusiness', {
    ...details,
    address: '가람시 북구 새터로 3',
  });

  expect(await businessOf(store)).toMatchObject({ lat: null, lng: null });
});

test('a place found for a former address is ignored', async () => {
  const { store, perform } = await aBusiness();

  await perform('locateBusiness', { address: '옛 주소', lat: 37.5, lng: 127 });

  expect((await businessOf(store)).lat).toBeNull();
});

test('saving the details keeps the words on the receipt', async () => {
  const { store, details, perform } = await aBusiness();
  await perform('setReceiptText', { receiptFooter: '감사합니다' });

  await perform('saveBusiness', details);

  expect((await businessOf(store)).receiptFooter).toBe('감사합니다');
});

test('a registration number with a wrong check digit is refused', async () => {
  const { details, perform } = await aBusiness();

  await expect(
    perform('saveBusiness', { ...details, regNo: '123-45-67890' }),
  ).rejects.toThrow('common.badRegNo');
});

test.each([
  ['한빛식자재', true],
  [' 한빛 식자재 ', true],
  ['한빛', false],
  ['', false],
])('typing "%s" confirms for 한빛식자재: %s', (confirmation, confirms) => {
  const fields = confirmationFields({ name: '한빛식자재' });

  expect(fields.safeParse({ confirmation }).success).toBe(confirms);
});
