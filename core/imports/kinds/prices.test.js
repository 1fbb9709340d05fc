import { previewOf, problemsOf, recordsOf } from '../../../test/sheets.js';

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

  test('does not give goods away for a price that was exported as 0', () => {
    const rows = [
      ['거래처', '품목', '최종단가', '판매단가'],
      ['A1', '목살', 0, 900],
      ['A1', '대파', 0, 0],
    ];

    expect(recordsOf('prices', rows)).toEqual([
      { clientId: 'A1', productId: 'PORK', sellingUnitPrice: 900 },
    ]);
  });

  test('may have a column for each client beside the list price', () => {
    const rows = [
      ['품명', '판매가', '솔밭식당', '별빛 분식'],
      ['목살', 1000, 900, 950],
      ['대파', 3000],
    ];

    expect(recordsOf('prices', rows)).toEqual([
      { clientId: 'A1', productId: 'PORK', finalUnitPrice: 900 },
      { clientId: 'A2', productId: 'PORK', finalUnitPrice: 950 },
    ]);
  });
});
