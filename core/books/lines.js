import { z } from 'zod';
import { amountOf, fromQty, sumOf, vatOn } from '../amounts.js';
import * as field from '../fields.js';

export const lineFields = z.object({
  productId: field.id,
  qty: field.qty,
  unitPrice: field.unitPrice,
  taxType: field.taxType,
});

// A quantity and a price can each be within bounds and their product absurd.
export const isBelievable = lines =>
  lines.reduce((sum, line) => sum + fromQty(line.qty) * line.unitPrice, 0) <=
  field.MAX_AMOUNT;

/** The rule for a document's lines, each of which follows `line`. */
export const linesOf = line =>
  field.listOf(line).refine(isBelievable, 'documents.totalTooLarge');

export function priceLine(line) {
  const supply = amountOf(line.qty, line.unitPrice);
  return { ...line, supply, vat: vatOn(supply, line.taxType) };
}

export function totalsOf(lines) {
  const supplyTotal = sumOf(lines, 'supply');
  const vatTotal = sumOf(lines, 'vat');
  return { lines, supplyTotal, vatTotal, total: supplyTotal + vatTotal };
}

/** Each line is rounded to the won by itself, and the totals only add them up. */
export const priceLines = lines => totalsOf(lines.map(priceLine));
