import { aClient, aProduct } from '../../../test/builders.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { findClients } from './clients.js';
import { findProducts } from './products.js';

const namesOf = rows => rows.map(row => row.name);

let db;
let products;

beforeAll(async () => {
  const business = await aPhoneBusiness();
  db = business.db;
  products = [
    aProduct({ name: '단무지 1kg' }),
    aProduct({ name: '무 20kg' }),
    aProduct({ name: '식용유 18L', code: 'OL-018', barcode: '8801234567893' }),
    aProduct({ name: 'Orange juice 100%' }),
  ];
  await business.perform('saveProducts', { products });
  await business.perform('saveClients', {
    clients: [
      aClient({ name: '달빛분식', type: 'customer', phone: '010-2345-6789' }),
      aClient({ name: '소나무식당', type: 'both' }),
      aClient({ name: '가람유통', type: 'supplier' }),
    ],
  });
});

const clientsFor = async (text, typos = false) =>
  namesOf(await findClients(db, { terms: { text, typos }, limit: 10 }));
const productsFor = async (text, typos = false) =>
  namesOf(await findProducts(db, { terms: { text, typos }, limit: 10 }));

test.each([
  ['part of its name', '빛분'],
  ['its initial consonants', 'ㄷㅂㅂㅅ'],
  ['its words in another order', '분식 달빛'],
  ['the end of its phone number', '6789'],
  ['its phone number without hyphens', '01023456789'],
  ['its name as a Mac spells it', '달빛'.normalize('NFD')],
])('a client is found by %s', async (_, text) => {
  expect(await clientsFor(text)).toEqual(['달빛분식']);
});

test.each([
  ['its code in another case', 'ol018'],
  ['part of its barcode', '4567893'],
])('a product is found by %s', async (_, text) => {
  expect(await productsFor(text)).toEqual(['식용유 18L']);
});

test('a client stays in the list at every key press of its name', async () => {
  for (const text of [
    'ㄷ',
    '다',
    '달',
    '닯',
    '달비',
    '달빛',
    '달빛ㅂ',
    '달빛부',
    '달빛분',
    '달빛분시',
  ]) {
    expect([text, await clientsFor(text)]).toEqual([
      text,
      expect.arrayContaining(['달빛분식']),
    ]);
  }
});

test.each(['달빚분식', '달빛븐식', '딜빛분식'])(
  'after a pause, the slip %s finds 달빛분식',
  async text => {
    expect(await clientsFor(text, true)).toEqual(['달빛분식']);
  },
);

test('a slip in an English name is forgiven too', async () => {
  expect(await productsFor('oramge', true)).toEqual(['Orange juice 100%']);
});

test('a barcode with one wrong digit finds nothing', async () => {
  expect(await productsFor('8801234567894', true)).toEqual([]);
});

test('a name that is like no other finds nothing', async () => {
  expect(await clientsFor('행복마트', true)).toEqual([]);
});

test('a percent sign is looked for like any letter', async () => {
  expect(await productsFor('%')).toEqual(['Orange juice 100%']);
});

test('names that begin with the text come first', async () => {
  expect(await productsFor('무')).toEqual(['무 20kg', '단무지 1kg']);
});

test('suggested products lead the list and are not repeated', async () => {
  const rows = await findProducts(db, {
    firstIds: [products[2].id, products[1].id],
    limit: 10,
  });
  expect(namesOf(rows)).toEqual([
    '식용유 18L',
    '무 20kg',
    'Orange juice 100%',
    '단무지 1kg',
  ]);
});

test('a client that both buys and supplies is among the suppliers', async () => {
  const rows = await findClients(db, { filter: 'supplier', limit: 10 });
  expect(namesOf(rows)).toEqual(['가람유통', '소나무식당']);
});
