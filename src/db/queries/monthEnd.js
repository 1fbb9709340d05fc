// A month's sales that are on no invoice yet, and its returns of no known sale.
import { monthRange, timeAt } from '@dalguji/core/days.js';

const AWAITS_INVOICE = `d.kind IN ('sale', 'saleReturn') AND d.date BETWEEN ? AND ?
  AND d.status = 'posted' AND d.taxInvoiceId IS NULL AND d.originalId IS NULL`;

// A sale's returns follow it onto the invoice.
const TOTAL_AFTER_RETURNS = `d.total + (SELECT total(r.total) FROM documents r
  WHERE r.originalId = d.id AND r.status = 'posted')`;

// By its payments, since a correction moves them and a reversal cancels one.
const IS_PAID_BY_CARD = `(SELECT total(p.amount) FROM payments p
  WHERE p.docId = d.id AND p.method = 'card') > 0`;

const OF_CLIENTS_NOT_LEFT_OUT = `
  FROM documents d INDEXED BY documentsByDate CROSS JOIN clients c ON c.id = d.clientId
  WHERE ${AWAITS_INVOICE} AND c.id NOT IN (SELECT value FROM json_each(?))`;

function paramsOf({ month, leftOutIds }) {
  const { from, to } = monthRange(month);
  return [from, to, JSON.stringify(leftOutIds)];
}

/** A page of the clients that have any, by name: all, or `onlyWithoutRegNo`. */
export function clientsToInvoice(
  db,
  { month, onlyWithoutRegNo, limit, offset },
) {
  const { from, to } = monthRange(month);
  return db.all(
    `SELECT c.id, c.name, c.regNo, count(*) AS saleCount, sum(${TOTAL_AFTER_RETURNS}) AS total,
       count(*) FILTER (WHERE ${IS_PAID_BY_CARD}) AS cardCount
     FROM clients c INDEXED BY clientsByName
       CROSS JOIN documents d INDEXED BY documentsByClient ON d.clientId = c.id
     WHERE ${AWAITS_INVOICE} ${onlyWithoutRegNo ? 'AND c.regNo IS NULL' : ''}
     GROUP BY c.name, c.id ORDER BY c.name, c.id LIMIT ? OFFSET ?`,
    [from, to, limit, offset],
  );
}

/** What would be issued, and how many clients cannot be for want of a number. */
export const monthEndTotals = (db, choice) =>
  db.first(
    `SELECT count(DISTINCT c.id) FILTER (WHERE c.regNo IS NULL) AS withoutRegNo,
       count(DISTINCT c.id) FILTER (WHERE c.regNo IS NOT NULL) AS clientCount,
       count(c.regNo) AS saleCount,
       total(${TOTAL_AFTER_RETURNS}) FILTER (WHERE c.regNo IS NOT NULL) AS total
     ${OF_CLIENTS_NOT_LEFT_OUT}`,
    paramsOf(choice),
  );

/** The ids of the documents to issue, one list for each client. */
export async function documentsToInvoice(db, choice) {
  const clients = await db.all(
    `SELECT json_group_array(d.id) AS docIds
     ${OF_CLIENTS_NOT_LEFT_OUT} AND c.regNo IS NOT NULL
     GROUP BY c.id ORDER BY c.name`,
    paramsOf(choice),
  );
  return clients.map(client => JSON.parse(client.docIds));
}

/** Whether a month has sales to invoice, and none of its invoices was issued from its last day on. */
export async function awaitsMonthEnd(db, { month }) {
  const { from, to } = monthRange(month);
  const issued = await db.first(
    `SELECT 1 FROM taxInvoices
     WHERE date BETWEEN ? AND ? AND issuedAt >= ? AND amendsId IS NULL LIMIT 1`,
    [from, to, timeAt(to, '00:00')],
  );
  if (issued) {
    return false;
  }
  const sale = await db.first(
    `SELECT 1 ${OF_CLIENTS_NOT_LEFT_OUT} AND c.regNo IS NOT NULL LIMIT 1`,
    paramsOf({ month, leftOutIds: [] }),
  );
  return Boolean(sale);
}
