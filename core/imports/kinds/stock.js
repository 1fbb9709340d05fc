import { ONE } from '../../amounts.js';
import { openingLotId } from '../../books/opening.js';
import { amount } from '../../fields.js';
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
  withVat,
  words,
} from '../words.js';
import { defineKind } from './defineKind.js';
import { optionalPrice } from './unitPrices.js';
import { optionalWon } from './values.js';

/** A stock report often gives what the goods are worth in place of their unit cost. */
function unitCostOf(line, product, qty) {
  if (line.has('unitCost') || isZero(line.cells.stockValue)) {
    return optionalPrice(line, 'unitCost', product);
  }
  const value = optionalWon(line, 'stockValue', amount);
  return value && Math.round((value * ONE) / qty);
}

function readLine(line) {
  if (isZero(line.cells.qty)) {
    return null;
  }
  const { product } = productOf(line);
  const qty = qtyOf(line, product);
  const unitCost = unitCostOf(line, product, qty) ?? product.buyPrice;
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
    unitCost: [
      [...COST_WORDS, ...words('재고단가 평균단가')],
      PRICE_WORDS,
      withVat([...COST_WORDS, ...PRICE_WORDS]),
    ],
    stockValue: [
      words('재고금액 현재고금액 기말재고금액 평가금액 재고평가액 stockvalue'),
    ],
  },
  lookAlikes: [...SELLING_WORDS, ...joined('입고 출고 안전재고', '수량')],
  needs: [PRODUCT_FIELDS, ['qty']],
  subject: PRODUCT_FIELDS,
  optional: ['spec', 'barcode'],
  readLine,
  recordsOf: values =>
    values.map(({ product, qty, unitCost }) => ({
      productId: product.id,
      qty,
      unitCost,
    })),
});
