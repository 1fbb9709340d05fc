import { problemsOf, recordsOf } from '../../../test/sheets.js';
import { openingEntryId } from '../../books/opening.js';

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
  ])('is in thousands of won if %s says so', (_, top, layout) => {
    expect(
      recordsOf('balances', [...top, ['솔밭식당', 1200]], { layout }),
    ).toMatchObject([{ amount: 1_200_000 }]);
  });

  test('runs the way that the ledger’s title says', () => {
    const rows = [['계정과목: 외상매입금'], ['거래처', '잔액'], ['A3', 5000]];

    expect(recordsOf('balances', rows)).toMatchObject([
      { direction: 'payable' },
    ]);
  });

  test('of a customer in a ledger of payables is asked about', () => {
    const rows = [['계정과목: 외상매입금'], ['거래처', '잔액'], ['A1', 5000]];

    expect(problemsOf(rows, { kind: 'balances' })).toEqual({
      3: 'imports.directionUnclear',
    });
  });

  test.each(['₩ -', '₩0', '0원', '0.00E+00'])('of %s is nothing', nothing => {
    const rows = [
      ['거래처', '미수금', '미지급금'],
      ['A3', 5000, nothing],
    ];

    expect(recordsOf('balances', rows)).toMatchObject([{ amount: 5000 }]);
  });
});
