// Collections and payables: the same lists, on one side of the ledger or the other.
import { AGES } from '@dalguji/core/books/ledger/aging.js';
import { clientCondition } from './clientCondition.js';

const BALANCE_COLUMNS = { receivable: 'b.receivable', payable: 'b.payable' };

/** A column for each age, that adds up `amount`. Today is the first parameter. */
const sumsByAge = amount =>
  AGES.map(
    ({ name, from, to }) =>
      `total(${amount}) FILTER (
        WHERE max(0, julianday(?1) - julianday(date)) BETWEEN ${from} AND ${to}
      ) AS ${name}`,
  );

/** All that is owed, by age, and the advances beside it. */
export function agingTotals(db, { direction, today }) {
  const balance = BALANCE_COLUMNS[direction];
  return db.first(
    `SELECT
       ${sumsByAge('owed')}, total(owed) AS owed,
       (SELECT count(*) FROM balances b WHERE ${balance} > 0) AS clients,
       (SELECT total(-${balance}) FROM balances b WHERE ${balance} < 0) AS advances
     FROM dayDebts WHERE direction = ?2`,
    [today, direction],
  );
}

const UNPAID =
  "l.direction = ?2 AND l.state IN ('open', 'partial') AND l.amount > 0";

const TAB_FILTERS = {
  all: 'true',
  overdue: `EXISTS (
    SELECT 1 FROM ledger l WHERE l.clientId = b.clientId AND ${UNPAID} AND l.dueDate < ?1
  )`,
  overLimit: 'b.receivable > b.creditLimit',
};

/** Clients with a balance, the largest debt first and advances last. */
export async function accountList(db, args) {
  const { direction, tab, terms, today, limit, offset } = args;
  const balance = BALANCE_COLUMNS[direction];
  const client = await clientCondition(db, 'b.clientId', terms);
  return db.all(
    `SELECT
       page.*, ${sumsByAge('l.amount - l.paid')},
       count(l.id) AS openCount,
       max(0, julianday(?1) - julianday(min(l.date))) AS oldestDays,
       total(l.amount - l.paid) FILTER (WHERE l.dueDate < ?1) AS overdue
     FROM (
       SELECT
         c.id, c.name, c.phone, ${balance} AS balance,
         ?2 = 'receivable' AND ${TAB_FILTERS.overLimit} AS overLimit
       FROM balances b CROSS JOIN clients c ON c.id = b.clientId
       WHERE ${balance} <> 0 AND ${TAB_FILTERS[tab]} AND ${client.sql}
       ORDER BY ${balance} DESC, b.clientId DESC LIMIT ? OFFSET ?
     ) page
     LEFT JOIN ledger l ON l.clientId = page.id AND ${UNPAID}
     GROUP BY page.id ORDER BY balance DESC, page.id DESC`,
    [today, direction, ...client.params, limit, offset],
  );
}

/** Payments, refunds and reversals, newest first. */
export async function paymentList(db, args) {
  const { direction, from, to, terms, limit, offset } = args;
  const client = await clientCondition(db, 'p.clientId', terms);
  return db.all(
    `SELECT
       p.*, c.name AS clientName,
       EXISTS (SELECT 1 FROM payments WHERE id = p.id || ':reversal') AS reversed
     FROM payments p CROSS JOIN clients c ON c.id = p.clientId
     WHERE p.direction = ? AND p.date BETWEEN ? AND ? AND ${client.sql}
     ORDER BY p.date DESC, p.at DESC LIMIT ? OFFSET ?`,
    [direction, from, to, ...client.params, limit, offset],
  );
}
