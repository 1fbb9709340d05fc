import { statementOf } from '@dalguji/core/books/ledger/statement.js';

const OF_ACCOUNT =
  "l.clientId = ? AND l.direction = ? AND l.state <> 'cancelled'";

/**
 * One side of a client's account over a period (거래처원장). A balance brought into
 * the app during the period is carried forward too: it is no sale or purchase.
 */
export async function clientStatement(db, { clientId, direction, from, to }) {
  const { opening } = await db.first(
    `SELECT coalesce(sum(amount), 0) AS opening FROM ledger l
     WHERE ${OF_ACCOUNT} AND l.date <= ? AND (l.date < ? OR l.kind = 'opening')`,
    [clientId, direction, to, from],
  );
  const entries = await db.all(
    `SELECT
       l.id, l.kind, l.docId, l.date, l.amount, d.number, d.provisionalNumber,
       d.lines ->> '$[0].name' AS firstItem,
       json_array_length(d.lines) AS lineCount, p.method,
       l.reason, u.displayName AS adjusterName
     FROM ledger l
     LEFT JOIN documents d ON d.id = l.id
     LEFT JOIN payments p ON p.id = l.id
     LEFT JOIN users u ON u.id = l.adjustedBy
     WHERE ${OF_ACCOUNT} AND l.date BETWEEN ? AND ? AND l.kind <> 'opening'
     ORDER BY l.date, l.at, l.id`,
    [clientId, direction, from, to],
  );
  const client = await db.store.get('clients', clientId);
  return { client, direction, from, to, ...statementOf(opening, entries) };
}

/** The statement with each document's `lines`. */
export async function withLines(db, statement) {
  const ids = statement.rows.map(row => row.id);
  const documents = await db.store.getMany('documents', ids);
  const rows = statement.rows.map(row => ({
    ...row,
    lines: documents.get(row.id)?.lines,
  }));
  return { ...statement, rows };
}
