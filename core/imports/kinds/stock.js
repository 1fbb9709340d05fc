import { openingLotId } from '../../books/opening.js';
import { unitPrice } from '../../fields.js';
import { isZero } from '../../sheets/numbers.js';
import { productOf } from '../identify.js';
import { qtyOf } from '../quantity.js';
import {
  COST_WORDS,
  joined,
  PRICE_WORDS,
  PRODUCT_FIELDS,
  PRODUCT_WORDS,
  QUANTITY_WORDS,
  SELLING_WORDS,
  words,
} from '../words.js';
import { defineKind } from './defineKind.js';
import { optionalWon } from './values.js';

function readLine(line) {
  if (isZero(line.cells.qty)) {
    return null;
  }
  const { product } = productOf(line);
  const qty = qtyOf(line, product);
  const unitCost = optionalWon(line, 'unitCost', unitPrice) ?? product.buyPrice;
  if (line.sheet.openedIds.has(openingLotId(product.id))) {
    throw line.problem(
      'qty',
      'imports.alreadyOpened',
      {},
      { name: product.name },
    );
  }
  line.claim('row', product.id);
  return { product, qty, unitCost };
}

export const stock = defineKind({
  fields: {
    ...PRODUCT_WORDS,
    qty: [
      [
        ...joined('재고 현재고 실재고 실사재고 기말재고 기초재고', '_ 수량 량'),
        ...words(
          '실사수량 기초수량 stock onhand stockonhand openingstock stockqty',
        ),
      ],
      QUANTITY_WORDS,
    ],
    unitCost: [[...COST_WORDS, ...words('재고단가 평균단가')], PRICE_WORDS],
  },
  lookAlikes: [...SELLING_WORDS, ...joined('입고 출고 안전재고', '수량')],
  needs: [PRODUCT_FIELDS, ['qty']],
  subject: PRODUCT_FIELDS,
  optional: ['spec', 'barcode'],
  hasPrices: true,
  readLine,
  recordsOf: values =>
    values.map(({ product, qty, unitCost }) => ({
      productId: product.id,
      qty,
      unitCost,
    })),
});
