import { Problem } from '../Problem.js';
import { priceLine } from './lines.js';

function deduct(left, returned) {
  left.qty += returned.qty;
  left.supply += returned.supply;
  left.vat += returned.vat;
}

/** The original's lines, less what its returns have already taken back. */
export function returnableLines(original, returns) {
  const lines = original.lines.map(line => ({ ...line }));
  for (const returned of returns.flatMap(document => document.lines)) {
    deduct(lines[returned.originalLineNo - 1], returned);
  }
  return lines;
}

/** A line that comes back at the price it names: the same figures, negative. */
export const priceLooseReturn = line => priceLine({ ...line, qty: -line.qty });

// However the parts round, together they never refund more than was charged,
// and the last of them refunds all that is left.
function priceAgainst(left, { qty, originalLineNo, scrapped }) {
  const line = priceLooseReturn({ ...left, qty, originalLineNo, scrapped });
  const refundOf = name =>
    0 - (qty === left.qty ? left[name] : Math.min(-line[name], left[name]));
  return { ...line, supply: refundOf('supply'), vat: refundOf('vat') };
}

/** Lines that come back at their original's prices, never more than is left on it. */
export function priceReturn(returnable, lines) {
  const lefts = returnable.map(line => ({ ...line }));
  return lines.map(line => {
    const left = lefts[line.originalLineNo - 1];
    if (left?.productId !== line.productId) {
      throw new Problem('documents.notOnOriginal');
    }
    if (line.qty > left.qty) {
      throw new Problem('documents.returnsTooMuch', {
        name: left.name,
        left: left.qty,
      });
    }
    const priced = priceAgainst(left, line);
    deduct(left, priced);
    return priced;
  });
}
