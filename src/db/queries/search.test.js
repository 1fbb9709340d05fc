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
      aClient({ name: '바다횟집', type: 'customer' }),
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
  ['a syllable and then initials', '달ㅂㅂㅅ'],
  ['initials and then syllables', 'ㄷㅂ분식'],
  ['initials that the keyboard has joined', 'ㄷㅂㅄ'],
  ['a vowel half made on a 천지인 keypad', '달빛ㅂㆍ'],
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

const KEY_PRESSES = 'ㄷ 다 달 닯 달ㅂ 달비 달빛 달빛ㅂ 달빛부 달빛분시'.split(
  ' ',
);

test.each(KEY_PRESSES)(
  '달빛분식 stays listed at the key press %s',
  async text => {
    expect(await clientsFor(text)).toContain('달빛분식');
  },
);

test.each(KEY_PRESSES)(
  '달빛분식 stays listed for a slow typist at %s',
  async text => {
    expect(await clientsFor(text, true)).toContain('달빛분식');
  },
);

test('a syllable that is in no name finds nothing', async () => {
  expect(await clientsFor('둘', true)).toEqual([]);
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

test.each(['*', '?', '[', '[a-z]'])('%s is no wildcard', async text => {
  expect(await productsFor(text)).toEqual([]);
});

test('names that begin with an initial come first', async () => {
  expect(await clientsFor('ㅅ')).toEqual(['소나무식당', '달빛분식']);
});

test('names that begin with the text come first', async () => {
  expect(await productsFor('무')).toEqual(['무 20kg', '단무지 1kg']);
});

async function listedAmong(names, text) {
  const business = await aPhoneBusiness();
  const clients = names.map(name => aClient({ name }));
  await business.perform('saveClients', { clients });
  return namesOf(
    await findClients(business.db, { terms: { text }, limit: 10 }),
  );
}

test.each([
  ['a half-typed word', '달비', '달빛분식', '가람달빛'],
  ['a capital letter', 'gs', 'GS25', 'Big GS'],
  ['a small letter', 'GS', 'gs마트', 'Big GS'],
  ['a digit', '7', '7번가', '27번가'],
  ['a bracket', '(주', '(주)한빛', '(가람)(주)'],
])('a name that begins with %s comes first', async (_, text, first, other) => {
  expect(await listedAmong([other, first], text)).toEqual([first, other]);
});

test('a lone syllable is listed before those that it may become', async () => {
  expect(await listedAmong(['가문식당', '나무식당'], '무')).toEqual([
    '나무식당',
    '가문식당',
  ]);
});

test('an archived name does not hide one that is still being typed', async () => {
  const business = await aPhoneBusiness();
  const clients = ['달비상회', '달빛분식'].map(name => aClient({ name }));
  await business.perform('saveClients', { clients });
  await business.perform('archiveClient', {
    id: clients[0].id,
    archived: true,
  });

  const found = await findClients(business.db, {
    terms: { text: '달비' },
    limit: 10,
  });

  expect(namesOf(found)).toEqual(['달빛분식']);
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

test('a search that finds very many products lists them all', async () => {
  const business = await aPhoneBusiness();
  const many = Array.from({ length: 120 }, (_, n) =>
    aProduct({ name: `쌀 ${n}호` }),
  );
  await business.perform('saveProducts', { products: many });

  expect(
    await findProducts(business.db, { terms: { text: '쌀' }, limit: 200 }),
  ).toHaveLength(120);
});
