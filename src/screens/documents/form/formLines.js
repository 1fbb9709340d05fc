// A form's lines. Beside the price on the line, each remembers the client's
// `usualPrice` and its `source`, to show where the price came from.
import { ONE, sumOf } from '@dalguji/core/amounts.js';
import { DIRECTION_OF } from '@dalguji/core/books/kinds.js';
import { nameWithSize } from '@dalguji/core/nameWithSize.js';

export const priceKindOf = kind =>
  DIRECTION_OF[kind] === 'payable' ? 'buy' : 'sell';

export const lineOf = product => ({
  productId: product.id,
  name: nameWithSize(product),
  unit: product.unit,
  taxType: product.taxType,
  qty: ONE,
  unitPrice: product.unitPrice,
  usualPrice: product.unitPrice,
  source: product.source,
});

export const withChange = (lines, index, change) =>
  lines.map((line, at) => (at === index ? { ...line, ...change } : line));

/** A product that is picked or scanned again counts up. */
export function withProduct(lines, product) {
  const index = lines.findIndex(line => line.productId === product.id);
  return index < 0
    ? [...lines, lineOf(product)]
    : withChange(lines, index, { qty: lines[index].qty + ONE });
}

const hasOwnPrice = line => line.unitPrice !== line.usualPrice;

/** Whether a price may have a digit too many or too few. */
export const isFarFromUsual = ({ unitPrice, usualPrice }) =>
  unitPrice > 0 &&
  usualPrice > 0 &&
  (unitPrice > 3 * usualPrice || usualPrice > 3 * unitPrice);

/** The lines at the prices of `products`, one for each. A price that was typed in stays. */
export const repriced = (lines, products) =>
  lines.map((line, index) => {
    const { unitPrice, source } = products[index];
    return {
      ...line,
      unitPrice: hasOwnPrice(line) ? line.unitPrice : unitPrice,
      usualPrice: unitPrice,
      source,
      keep: false,
    };
  });

export function priceSourceOf(line) {
  if (!hasOwnPrice(line)) {
    return line.source;
  }
  return line.keep ? 'kept' : 'changed';
}

/** How much of a product the lines want beyond what is on hand. */
export function shortOf(lines, productId, onHand = {}) {
  const wanted = sumOf(
    lines.filter(line => line.productId === productId),
    'qty',
  );
  return Math.max(0, wanted - Math.max(0, onHand[productId] ?? wanted));
}
