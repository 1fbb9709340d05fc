import { sumOf } from '../../amounts.js';

const MONEY_KINDS = ['payment', 'refund', 'reversal'];

function columnOf({ kind }) {
  if (kind === 'adjustment') {
    return 'adjusted';
  }
  return MONEY_KINDS.includes(kind) ? 'paid' : 'billed';
}

/**
 * Ledger entries as a statement's rows: goods in `billed`, money in `paid`, the
 * rest in `adjusted`, and the balance after each. A return is billed negative, a
 * reversal paid negative.
 */
export function statementOf(opening, entries) {
  let balance = opening;
  const rows = entries.map(entry => {
    const column = columnOf(entry);
    balance += entry.amount;
    return {
      ...entry,
      billed: column === 'billed' ? entry.amount : null,
      paid: column === 'paid' ? -entry.amount : null,
      adjusted: column === 'adjusted' ? entry.amount : null,
      balance,
    };
  });
  return {
    opening,
    rows,
    billed: sumOf(rows, 'billed'),
    paid: sumOf(rows, 'paid'),
    adjusted: sumOf(rows, 'adjusted'),
    closing: balance,
  };
}
