import { previewOf, problemsOf, recordsOf } from '../../../test/sheets.js';
import { openingEntryId, openingLotId } from '../../books/opening.js';

describe('a price list', () => {
  test('sets only the prices that it fills in', () => {
    const rows = [
      ['거래처', '품목', '최종단가', '판매단가'],
      ['솔밭식당', '목살', 900],
      [null, '대파', null, 2000],
    ];

    expect(recordsOf('prices', rows)).toEqual([
      { clientId: 'A1', productId: 'PORK', finalUnitPrice: 900 },
      { clientId: 'A1', productId: '3-4', sellingUnitPrice: 2000 },
    ]);
  });

  test('with no client column asks whose it is', () => {
    const { files } = previewOf(
      [
        ['품목', '단가'],
        ['목살', 900],
      ],
      { kind: 'prices' },
    );

    expect(files[0].questions).toEqual([{ field: 'client', value: null }]);
  });

  test('cannot price one product twice for a client', () => {
    const rows = [
      ['거래처', '품목', '단가'],
      ['A1', '목살', 900],
      ['A1', 'PORK', 950],
    ];

    expect(problemsOf(rows, { kind: 'prices' })).toEqual({
      3: 'imports.twice',
    });
  });
});

describe('opening stock', () => {
  const HEADER = ['품목', '현재고', '원가'];

  test('has a quantity and a cost', () => {
    expect(recordsOf('stock', [HEADER, ['목살', '12.5kg', '9,800']])).toEqual([
      { productId: 'PORK', qty: 12_500, unitCost: 9800 },
    ]);
  });

  test('with no cost is valued at the buy price', () => {
    expect(recordsOf('stock', [HEADER, ['쌀 20kg', 3]])).toMatchObject([
      { unitCost: 48_000 },
    ]);
  });

  test('of nothing is neither saved nor an error', () => {
    expect(
      previewOf([HEADER, ['목살', 0, 9800]], { kind: 'stock' }),
    ).toMatchObject({ ready: [], toFix: [] });
  });

  test('is entered once for a product', () => {
    const catalog = { openedIds: [openingLotId('PORK')] };

    expect(
      problemsOf([HEADER, ['목살', 1, 9800]], { kind: 'stock', catalog }),
    ).toEqual({ 2: 'imports.alreadyOpened' });
  });
});

describe('an opening balance', () => {
  test('can run both ways for one client', () => {
    expect(
      recordsOf('balances', [
        ['거래처', '미수금', '미지급금'],
        ['A3', 5000, 2000],
      ]),
    ).toEqual([
      { clientId: 'A3', direction: 'receivable', amount: 5000 },
      { clientId: 'A3', direction: 'payable', amount: 2000 },
    ]);
  });

  test('is owed by a customer and to a supplier', () => {
    const records = recordsOf('balances', [
      ['거래처', '잔액'],
      ['A1', 5000],
      ['S1', 2000],
    ]);

    expect(records.map(record => record.direction)).toEqual([
      'receivable',
      'payable',
    ]);
  });

  test('of a client who is both is asked about', () => {
    expect(
      problemsOf(
        [
          ['거래처', '잔액'],
          ['A3', 5000],
        ],
        { kind: 'balances' },
      ),
    ).toEqual({ 2: 'imports.directionUnclear' });
  });

  test('keeps the day since which it has been owed', () => {
    expect(
      recordsOf('balances', [
        ['거래처', '미수금', '기준일'],
        ['A1', 5000, '2026.10.31'],
      ]),
    ).toMatchObject([{ date: '2026-10-31' }]);
  });

  test('is entered once for a client', () => {
    const catalog = { openedIds: [openingEntryId('A1', 'receivable')] };

    expect(
      problemsOf(
        [
          ['거래처', '미수금'],
          ['A1', 5000],
        ],
        { kind: 'balances', catalog },
      ),
    ).toEqual({ 2: 'imports.alreadyOpened' });
  });
});

test.each([
  [
    'its title',
    [
      ['미수금 현황', '(단위: 천원)'],
      ['거래처', '미수금'],
    ],
    undefined,
  ],
  [
    'its header',
    [['거래처', '미수금(천원)']],
    { headerRow: 1, columns: { client: 0, receivable: 1 } },
  ],
])('a balance is in thousands of won if %s says so', (_, top, layout) => {
  expect(
    recordsOf('balances', [...top, ['솔밭식당', 1200]], { layout }),
  ).toMatchObject([{ amount: 1_200_000 }]);
});
