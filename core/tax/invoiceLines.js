import { sumOf } from '../amounts.js';

/** Both the printed form and Hometax's sheet have room for four items. */
export const MAX_ITEMS = 4;

/** One line for each product and price, without those that cancel out. */
export function mergeLines(lines) {
  const merged = new Map();
  for (const { name, spec = null, unitPrice, taxType, ...line } of lines) {
    const key = [name, spec, unitPrice, taxType].join('\n');
    const before = merged.get(key) ?? { qty: 0, supply: 0, vat: 0 };
    merged.set(key, {
      name,
      spec,
      unitPrice,
      taxType,
      qty: before.qty + line.qty,
      supply: before.supply + line.supply,
      vat: before.vat + line.vat,
    });
  }
  const all = [...merged.values()];
  const standing = all.filter(
    ({ qty, supply, vat }) => qty !== 0 || supply !== 0 || vat !== 0,
  );
  // Even an invoice for nothing has to name an item.
  return standing.length > 0 ? standing : all;
}

export const negateLines = lines =>
  lines.map(line => ({
    ...line,
    qty: -line.qty,
    supply: -line.supply,
    vat: -line.vat,
  }));

/** The lines and totals of an invoice that covers these lines of documents. */
export function invoiceAmounts(documentLines) {
  const lines = mergeLines(documentLines);
  return {
    lines,
    supplyTotal: sumOf(lines, 'supply'),
    vatTotal: sumOf(lines, 'vat'),
  };
}

function partOf(taxType, lines) {
  const supply = sumOf(lines, 'supply');
  const vat = sumOf(lines, 'vat');
  const items =
    lines.length <= MAX_ITEMS
      ? lines
      : [{ name: lines[0].name, others: lines.length - 1, supply, vat }];
  return { taxType, items, supply, vat };
}

/**
 * What an invoice is in law: a 세금계산서 for its taxable goods and a 계산서 for
 * its exempt ones. More than four items become one, which counts the `others`.
 */
export const partsOf = invoice =>
  ['taxable', 'exempt']
    .map(taxType =>
      partOf(
        taxType,
        invoice.lines.filter(line => line.taxType === taxType),
      ),
    )
    .filter(part => part.items.length > 0);
