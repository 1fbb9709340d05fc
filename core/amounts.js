/** One unit of a product. Quantities are whole thousandths, so sums are exact. */
export const ONE = 1000;

export const toQty = units => Math.round(units * ONE);

export const fromQty = qty => qty / ONE;

/**
 * amount × part / whole, rounded half away from zero. It works in BigInt
 * because the product can pass 2^53 long before the result does.
 */
export function shareOf(amount, part, whole) {
  const size = BigInt(Math.abs(amount)) * BigInt(Math.abs(part));
  const divisor = BigInt(Math.abs(whole));
  const rounded = Number((size + size + divisor) / (divisor + divisor));
  const isNegative = amount * part * whole < 0;
  return isNegative && rounded > 0 ? -rounded : rounded;
}

export const amountOf = (qty, unitPrice) => shareOf(unitPrice, qty, ONE);

export const vatOn = (supply, taxType) =>
  taxType === 'taxable' ? shareOf(supply, 1, 10) : 0;

export const sumOf = (rows, field) =>
  rows.reduce((sum, row) => sum + row[field], 0);

/** 1234567.5 as '1,234,567.5'. */
export function formatNumber(number) {
  const [whole, fraction] = String(number).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

export const formatQty = qty => formatNumber(fromQty(qty));
