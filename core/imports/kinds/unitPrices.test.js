import { problemsOf, recordsOf } from '../../../test/sheets.js';

const TAKING_VAT_OFF = { fixes: { vat: 'takeVatOff' } };
const HEADER = ['품명', '판매가'];
const SAUCE = ['간장', 1100];

describe.each([
  ['its header', [['품명', '판매가(VAT 포함)'], SAUCE]],
  ['the title', [['단가표 (부가세 포함)'], HEADER, SAUCE]],
  ['a remark', [HEADER, SAUCE, ['※ 부가세가 포함된 금액입니다.']]],
  [
    'a Y in its row',
    [
      [...HEADER, '부가세포함여부'],
      [...SAUCE, 'Y'],
    ],
  ],
])('a price that includes VAT according to %s', (_, rows) => {
  test('is asked about', () => {
    expect(Object.values(problemsOf(rows, { kind: 'products' }))).toEqual([
      'imports.saysWithVat',
    ]);
  });

  test('can have the VAT taken off', () => {
    expect(recordsOf('products', rows, TAKING_VAT_OFF)).toMatchObject([
      { sellPrice: 1000 },
    ]);
  });
});

test.each(['부가세 별도', 'VAT 미포함', '부가세가 포함되지 않은 금액'])(
  'the title "%s" asks nothing',
  title => {
    expect(recordsOf('products', [[title], HEADER, SAUCE])).toMatchObject([
      { sellPrice: 1100 },
    ]);
  },
);

test('VAT comes off only the price that is marked', () => {
  const rows = [
    ['품명', '입고단가', '출고단가', '출고단가 VAT포함여부'],
    ['간장', 880, 1100, '포함'],
  ];

  expect(recordsOf('products', rows, TAKING_VAT_OFF)).toMatchObject([
    { buyPrice: 880, sellPrice: 1000 },
  ]);
});

test('no VAT comes off an exempt product', () => {
  const rows = [
    ['품명', '판매가(VAT 포함)', '과세구분'],
    ['배추', 1100, '면세'],
  ];

  expect(recordsOf('products', rows, TAKING_VAT_OFF)).toMatchObject([
    { sellPrice: 1100 },
  ]);
});

test.each([
  ['박스', '떡국떡'],
  ['100g', '목살'],
  ['g', '목살'],
])('a price by the %s is not taken for that of one %s', (unit, product) => {
  const rows = [
    ['거래처', '품명', '단위', '단가'],
    ['A1', product, unit, 1700],
  ];

  expect(problemsOf(rows, { kind: 'prices' })).toEqual({
    2: 'imports.otherUnit',
  });
});
