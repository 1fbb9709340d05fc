import { ONE, toQty } from '../amounts.js';
import { MAX_QTY } from '../fields.js';
import { Problem } from '../Problem.js';
import { readNumber } from '../sheets/numbers.js';
import { inUnitOf, unitFor, unitOfHeader } from '../sheets/units.js';

function inThousandths(amount) {
  const qty = toQty(amount);
  if (amount <= 0) {
    throw new Problem('imports.notPositive');
  }
  if (qty > MAX_QTY) {
    throw new Problem('imports.qtyTooLarge');
  }
  if (qty === 0 || Math.abs(qty - amount * ONE) > 1e-3) {
    throw new Problem('imports.tooPrecise');
  }
  return qty;
}

/** A line's quantity, in thousandths of the product's own unit. */
export function qtyOf(line, product) {
  const title = line.titleOf('qty');
  const unitText = line.cells.unit?.text;

  return line.read('qty', { type: 'qty', unit: product.unit }, cell => {
    if (cell.isMerged) {
      throw new Problem('imports.mergedQty');
    }
    const key = `qty:${cell.text}|${unitText}|${title}|${product.unit}`;
    return line.once(key, () => {
      const { number, unit } = readNumber(cell, line.sheet);
      const writtenUnit =
        unit || unitFor(product, unitText) || unitOfHeader(title);
      return inThousandths(inUnitOf(product, number, writtenUnit));
    });
  });
}
