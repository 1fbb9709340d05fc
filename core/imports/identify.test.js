import {
  CATALOG,
  dateCell,
  listed,
  ORDER_HEADER,
  previewOf,
} from '../../test/sheets.js';
import { nearestMatches } from './nearest.js';
import { newAliases } from './preview.js';

const DAY = '2027-01-08';

function outcomeOf(type, cells, options) {
  const row = {
    거래처: 'A1',
    품목코드: 'PORK',
    수량: 1,
    납품일: DAY,
    ...cells,
  };
  const [{ value, problem }] = previewOf(
    [Object.keys(row), Object.values(row)],
    options,
  ).files[0].rows;
  return problem?.code ?? value[type].code;
}

const withProduct = (...product) => ({
  catalog: { products: [...CATALOG.products, listed(...product)] },
});

test.each([
  ['a1 ', 'A1'],
  [70, '0070'],
  ['별빛분식', 'A2'],
  ['솔밭식당'.normalize('NFD'), 'A1'],
  ['㈜한들마트', 'A3'],
  ['주식회사 한들마트', 'A3'],
  ['cafe lumiere', '0070'],
  ['고향집(A6)', 'A6'],
  ['[A2] 별빛 분식', 'A2'],
  ['A1 별빛 분식', 'imports.unknownClient'],
  ['솔밭', 'imports.unknownClient'],
  ['고향집', 'imports.ambiguousClient'],
  ['가람농산', 'imports.closedClient'],
])('the client %s is %s', (text, outcome) => {
  expect(outcomeOf('client', { 거래처: text })).toBe(outcome);
});

test('a code tells two clients of one name apart', () => {
  expect(outcomeOf('client', { 거래처: '고향집', 거래처코드: 'A6' })).toBe(
    'A6',
  );
});

test('a code and a name of different clients are a conflict', () => {
  expect(outcomeOf('client', { 거래처: '솔밭식당', 거래처코드: 'A2' })).toBe(
    'imports.clientConflict',
  );
});

test.each([
  ['rice–20', 'RICE-20'],
  ['RICE20', 'RICE-20'],
  ['쌀20KG', 'RICE-20'],
  [8800000000015, 'SOY-18'],
  [450, '00450'],
  [dateCell('2027-03-04'), '3-4'],
  ['03월 04일', '3-4'],
  [34, 'imports.unknownProduct'],
  ['RICE-2O', 'imports.unknownProduct'],
  ['8.8E+12', 'imports.digitsLost'],
  [dateCell('2027-05-06'), 'imports.becameDate'],
  [{ t: 'e', v: 0x2a }, 'imports.errorCell'],
])('the product %j is %s', (cell, outcome) => {
  expect(outcomeOf('product', { 품목코드: cell })).toBe(outcome);
});

test('the number 450 is ambiguous when both 450 and 00450 are codes', () => {
  expect(
    outcomeOf('product', { 품목코드: 450 }, withProduct('450', '두부')),
  ).toBe('imports.ambiguousProduct');
});

test('a name and its size in two columns find the product', () => {
  expect(
    outcomeOf('product', { 품목코드: null, 품명: '쌀', 규격: '20kg' }),
  ).toBe('RICE-20');
});

test('the right name in another size is not taken', () => {
  expect(
    outcomeOf('product', { 품목코드: null, 품명: '떡국떡', 규격: '3kg' }),
  ).toBe('imports.productConflict');
});

test('a client’s own number that happens to be one of ours is not taken', () => {
  expect(outcomeOf('product', { 품목코드: 450, 품명: '고추장' })).toBe(
    'imports.productConflict',
  );
});

test('a barcode finds the product beside a code that is the client’s own', () => {
  expect(
    outcomeOf('product', { 품목코드: 'X-9', 바코드: '8800000000015' }),
  ).toBe('SOY-18');
});

describe('a client’s own name for a product', () => {
  const rows = [
    ORDER_HEADER,
    ['A1', '햅쌀', 1, DAY],
    ['A1', '햅쌀', 2, '2027-01-09'],
    ['A2', '햅쌀', 1, DAY],
  ];
  const explained = () =>
    previewOf(rows, {
      fixes: { [previewOf(rows).toFix[0].problem.fix.key]: 'RICE-20' },
    });

  test('is explained once for all of that client’s rows', () => {
    expect(explained().ready.map(row => row.number)).toEqual([2, 3]);
  });

  test('is remembered for that client alone', () => {
    const { toFix } = previewOf(rows, {
      catalog: { aliases: newAliases(explained()) },
    });

    expect(toFix.map(row => row.number)).toEqual([4]);
  });
});

test('what #N/A meant on one row is not remembered', () => {
  const rows = [ORDER_HEADER, ['A1', '#N/A', 1, DAY]];
  const fixes = { [previewOf(rows).toFix[0].problem.fix.key]: 'PORK' };

  expect(newAliases(previewOf(rows, { fixes }))).toEqual([]);
});

test.each([
  ['products', 'RICE-2O', 'RICE-20'],
  ['products', '콩기름', 'SOY-18'],
  ['clients', '솔밧식당', 'A1'],
  ['products', '고추장', undefined],
])('the nearest of the %s to %s is %s', (collection, text, code) => {
  const { catalog } = previewOf([ORDER_HEADER]);

  expect(nearestMatches(catalog[collection], text)[0]?.code).toBe(code);
});

test('a chain’s name is as near to one of its branches as to the other', () => {
  const clients = [
    listed('B1', '김밥나라 시청점'),
    listed('B2', '김밥나라 서울역점'),
  ];
  const { catalog } = previewOf([ORDER_HEADER], { catalog: { clients } });

  expect(nearestMatches(catalog.clients, '김밥나라')).toEqual(clients);
});
