import { requireRow } from '@dalguji/core/actions/rows.js';
import { sumOf } from '@dalguji/core/amounts.js';
import { returnableLines } from '@dalguji/core/books/returnLines.js';
import { returnsOf } from '@dalguji/core/books/returns.js';

export const NEWEST_FIRST = 'date DESC, at DESC';

/**
 * What a list shows of each document. `page` selects the ids, so that only the
 * rows on the page are joined and have their lines read.
 */
export const documentRows = (db, page, params) =>
  db.all(
    `SELECT
       d.id, d.kind, d.status, d.number, d.provisionalNumber, d.date, d.at,
       d.supplyTotal, d.vatTotal, d.total, c.name AS clientName,
       d.lines ->> '$[0].name' AS firstItem,
       json_array_length(d.lines) AS lineCount,
       iif(l.state IN ('open', 'partial'), l.amount - l.paid, 0) AS unpaid
     FROM documents d
     LEFT JOIN clients c ON c.id = d.clientId
     LEFT JOIN ledger l ON l.id = d.id
     WHERE d.id IN (${page})
     ORDER BY d.date DESC, d.at DESC, d.number DESC`,
    params,
  );

export const clientDocuments = (db, { clientId, kind, limit, offset }) =>
  documentRows(
    db,
    `SELECT id FROM documents INDEXED BY documentsByClient
     WHERE clientId = ? AND kind = ? AND status = 'posted'
     ORDER BY ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
    [clientId, kind, limit, offset],
  );

// A cost is an estimate for as long as some of the goods come from a negative lot.
async function costOf(db, docId) {
  const draws = await db.all(
    `SELECT -sum(m.value) AS cost, sum(m.qty) AS qty, l.negative
     FROM moves m JOIN lots l ON l.id = m.lotId
     WHERE m.refId = ? GROUP BY l.id`,
    [docId],
  );
  return {
    amount: sumOf(draws, 'cost'),
    estimated: draws.some(draw => draw.negative && draw.qty < 0),
  };
}

export async function documentDetail(db, { docId }) {
  const document = await requireRow(db.store, 'documents', docId);
  return {
    document,
    entry: await db.store.get('ledger', docId),
    author: await db.store.get('users', document.createdBy),
    cost: await costOf(db, docId),
    related: await documentRows(
      db,
      'SELECT id FROM documents WHERE originalId = ? UNION ALL VALUES (?), (?)',
      [docId, document.originalId, document.correctionId],
    ),
  };
}

/** A document with its lines as far as they can still be returned, or null. */
export async function returnableDocument({ store }, { originalId }) {
  const original = originalId ? await store.get('documents', originalId) : null;
  if (!original) {
    return null;
  }
  const returns = await returnsOf(store, originalId);
  return { ...original, lines: returnableLines(original, returns) };
}
