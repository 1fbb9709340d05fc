import { previewOf, problemsOf, recordsOf } from '../../../test/sheets.js';
import { openingLotId } from '../../books/opening.js';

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

  test('with only its value costs that much by the unit', () => {
    const rows = [
      ['품목', '재고수량', '재고금액'],
      ['쌀 20kg', 40, 2_000_000],
    ];

    expect(recordsOf('stock', rows)).toMatchObject([{ unitCost: 50_000 }]);
  });
});
