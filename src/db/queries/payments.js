import { requireRow } from '@dalguji/core/actions/rows.js';
import { UNSETTLED } from '@dalguji/core/books/ledger/settle.js';
import { reversalIdOf } from '@dalguji/core/books/payments.js';

/** A client's unpaid bills and unused advances, with their documents' numbers. */
export const unsettledEntries = (db, { clientId, direction }) =>
  db.all(
    `SELECT l.*, d.number, d.provisionalNumber
     FROM ledger l LEFT JOIN documents d ON d.id = l.docId
     WHERE l.clientId = ? AND l.direction = ? AND l.state IN (?, ?)`,
    [clientId, direction, ...UNSETTLED],
  );

const billsPaidBy = (db, paymentId) =>
  db.all(
    `SELECT
       l.id, l.kind, l.docId, l.date, l.amount - l.paid AS "left",
       d.number, d.provisionalNumber, sum(a.amount) AS gets
     FROM allocations a
     JOIN ledger l ON l.id = a.ledgerId AND l.kind <> 'reversal'
     LEFT JOIN documents d ON d.id = l.docId
     WHERE a.paymentId = ?
     GROUP BY l.id HAVING gets > 0
     ORDER BY l.date, l.at, l.id`,
    [paymentId],
  );

export async function paymentDetail(db, { paymentId }) {
  const payment = await requireRow(db.store, 'payments', paymentId);
  const entry = await db.store.get('ledger', paymentId);
  return {
    payment,
    client: await db.store.get('clients', payment.clientId),
    author: await db.store.get('users', payment.userId),
    bills: await billsPaidBy(db, paymentId),
    advance: entry ? Math.max(0, entry.paid - entry.amount) : 0,
    reversal: await db.store.get('payments', reversalIdOf(paymentId)),
  };
}
