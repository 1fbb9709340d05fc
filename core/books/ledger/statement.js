import { sumOf } from '../../amounts.js';

const MONEY_KINDS = ['payment', 'refund', 'reversal'];

/**
 * Ledger entries as a statement's rows: goods in `billed`, money in `paid`, and
 * the balance after each. A return is billed negative, a reversal paid negative.
 */
export function statementOf(opening, entries) {
  let balance = opening;
  const rows = entries.map(entry => {
    const isMoney = MONEY_KINDS.includes(entry.kind);
    balance += entry.amount;
    return {
      ...entry,
      billed: isMoney ? null : entry.amount,
      paid: isMoney ? -entry.amount : null,
      balance,
    };
  });
  return {
    opening,
    rows,
    billed: sumOf(rows, 'billed'),
    paid: sumOf(rows, 'paid'),
    closing: balance,
  };
}
