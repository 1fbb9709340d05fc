import {
  dateCell,
  previewOf,
  problemsOf,
  recordsOf,
} from '../../../test/sheets.js';

describe('a product list', () => {
  const problemsIn = rows => problemsOf(rows, { kind: 'products' });

  test('gives every field of a new product', () => {
    const rows = [
      [
        '품목코드',
        '품명',
        '규격',
        '단위',
        '바코드',
        '매입단가',
        '판매단가',
        '과세구분',
        '안전재고',
      ],
      ['T-1', '두부', '3kg', '판', 8800000000022, '4,500원', 5500, '면세', 5],
    ];

    expect(recordsOf('products', rows)).toEqual([
      {
        id: 'new',
        code: 'T-1',
        name: '두부',
        spec: '3kg',
        unit: '판',
        barcode: '8800000000022',
        buyPrice: 4500,
        sellPrice: 5500,
        taxType: 'exempt',
        reorderLevel: 5000,
      },
    ]);
  });

  test('updates by code and keeps what it does not mention', () => {
    expect(
      recordsOf('products', [
        ['코드', '판매가'],
        ['RICE-20', 56_000],
      ]),
    ).toMatchObject([
      { id: 'RICE-20', name: '쌀 20kg', buyPrice: 48_000, sellPrice: 56_000 },
    ]);
  });

  test('does not double or rename a product whose zeros Excel dropped', () => {
    expect(
      recordsOf('products', [
        ['코드', '품명'],
        [450, '떡국떡'],
      ]),
    ).toMatchObject([{ id: '00450', code: '00450' }]);
  });

  test('with no codes knows products by name and numbers the new ones', () => {
    const records = recordsOf('products', [['품명'], ['대파'], ['쪽파']]);

    expect(records.map(record => record.code)).toEqual(['3-4', 'P0001']);
  });

  test('reads a Y under 면세여부 as exempt', () => {
    expect(
      recordsOf('products', [
        ['품명', '면세여부'],
        ['쪽파', 'Y'],
      ]),
    ).toMatchObject([{ taxType: 'exempt' }]);
  });

  test('keeps a row whose category is a header word', () => {
    const rows = [
      ['구분', '품명', '판매가'],
      ['상품', '간장', 1000],
    ];

    expect(recordsOf('products', rows)).toMatchObject([{ name: '간장' }]);
  });

  test('does not make a product of a heading', () => {
    const rows = [
      ['품명', '단위', '판매가'],
      ['채소류'],
      ['쪽파', '단', 3000],
      ['부추', '단', 2500],
    ];

    expect(problemsIn(rows)).toEqual({ 2: 'imports.onlyAName' });
  });

  test('cannot give one code twice', () => {
    expect(
      problemsIn([
        ['코드', '품명'],
        ['T-1', '두부'],
        ['t-1', '순두부'],
      ]),
    ).toEqual({ 3: 'imports.twice' });
  });

  test('does not save a code that Excel made a date of', () => {
    expect(
      problemsIn([
        ['코드', '품명'],
        [dateCell('2027-05-06'), '두부'],
      ]),
    ).toEqual({ 2: 'imports.becameDate' });
  });

  test('names no product after a ditto mark', () => {
    const rows = [
      ['품명', '규격'],
      ['간장', '1L'],
      ['〃', '15L'],
    ];

    expect(recordsOf('products', rows)[1]).toMatchObject({
      name: '간장',
      spec: '15L',
    });
  });

  test.each(['8801234567893.0', '8,801,234,567,893', '8 801234 567893'])(
    'keeps only the digits of the barcode %s',
    barcode => {
      const rows = [
        ['품명', '바코드'],
        ['간장', barcode],
      ];

      expect(recordsOf('products', rows)[0].barcode).toBe('8801234567893');
    },
  );

  test.each(['2.면세', '면세(0%)'])('reads the tax type %s', taxType => {
    const rows = [
      ['품명', '과세구분'],
      ['배추', taxType],
    ];

    expect(recordsOf('products', rows)[0].taxType).toBe('exempt');
  });

  test('asks once about a word that several rows have', () => {
    const rows = [
      ['품명', '과세구분'],
      ['배추', 'B'],
      ['무', 'B'],
    ];
    const { key } = previewOf(rows, { kind: 'products' }).toFix[0].problem.fix;

    expect(
      recordsOf('products', rows, { fixes: { [key]: 'exempt' } }),
    ).toHaveLength(2);
  });

  test.each([
    ['사용여부', 'NO'],
    ['상태', '단종'],
  ])('holds back a product whose %s is %s', (title, mark) => {
    const rows = [
      ['품명', title],
      ['간장', mark],
    ];

    expect(problemsIn(rows)).toEqual({ 2: 'imports.saysRetired' });
  });

  test('may be printed twice across the page', () => {
    const rows = [
      ['품명', '단가', '품명', '단가'],
      ['간장', 5000, '된장', 6000],
    ];

    expect(recordsOf('products', rows)[1]).toMatchObject({
      name: '된장',
      sellPrice: 6000,
    });
  });
});
