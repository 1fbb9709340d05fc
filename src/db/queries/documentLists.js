// The lists of sales and of purchases. Each includes its returns.
import { RETURN_OF } from '@dalguji/core/books/kinds.js';
import { searchable } from '@dalguji/core/searchKey.js';
import { clientCondition } from './clientCondition.js';
import { documentRows, NEWEST_FIRST } from './documents.js';

const inPeriod = (kinds, { from, to }) => ({
  sql: `SELECT id FROM documents
    WHERE kind IN (${kinds.map(() => '?')}) AND date BETWEEN ? AND ?
      AND status <> 'draft'
    ORDER BY ${NEWEST_FIRST}`,
  params: [...kinds, from, to],
});

const TABS = {
  all: args => inPeriod([args.kind, RETURN_OF[args.kind]], args),
  returns: args => inPeriod([RETURN_OF[args.kind]], args),
  unpaid: ({ kind }) => ({
    sql: `SELECT id FROM ledger WHERE kind = ? AND state IN ('open', 'partial')
      ORDER BY ${NEWEST_FIRST}`,
    params: [kind],
  }),
  drafts: ({ kind }) => ({
    sql: `SELECT id FROM documents
      WHERE status = 'draft' AND deleted = 0 AND kind = ?
      ORDER BY ${NEWEST_FIRST}`,
    params: [kind],
  }),
};

// The provisional number is on the paper that a client holds, so it stays searchable.
function byNumber({ kind, terms }) {
  const start = searchable(terms.text).toUpperCase();
  const column = start.startsWith('P') ? 'provisionalNumber' : 'number';
  const number = `replace(${column}, '-', '')`;
  return {
    sql: `SELECT id FROM documents
      WHERE ${number} >= ? AND ${number} < ? AND +kind IN (?, ?)
      ORDER BY ${number} DESC`,
    params: [start, `${start}~`, kind, RETURN_OF[kind]],
  };
}

async function byClient(db, { kind, terms }) {
  const client = await clientCondition(db, 'clientId', terms);
  const index = client.isFew ? 'documentsByClient' : 'documentsByDate';
  return {
    sql: `SELECT id FROM documents INDEXED BY ${index}
      WHERE ${client.sql} AND kind IN (?, ?) AND deleted = 0
      ORDER BY ${NEWEST_FIRST}`,
    params: [...client.params, kind, RETURN_OF[kind]],
  };
}

async function bySearch(db, args) {
  const numbered = byNumber(args);
  const isNumber = await db.first(`${numbered.sql} LIMIT 1`, numbered.params);
  return isNumber ? numbered : byClient(db, args);
}

/** One tab of the list or, while searching, the matches of all time. */
export async function documentList(db, { limit, offset, ...args }) {
  const { sql, params } = args.terms?.text
    ? await bySearch(db, args)
    : TABS[args.tab](args);
  return documentRows(db, `${sql} LIMIT ? OFFSET ?`, [
    ...params,
    limit,
    offset,
  ]);
}

export const documentListTotals = (db, { kind, from, to }) =>
  db.first(
    `SELECT
       total(count) FILTER (WHERE kind = ?1) AS count,
       total(supply + vat) FILTER (WHERE kind = ?2) AS returns,
       total(supply + vat) AS total,
       (SELECT count(*) FROM documents
        WHERE status = 'draft' AND deleted = 0 AND kind = ?1) AS drafts
     FROM dayTotals WHERE date BETWEEN ?3 AND ?4 AND kind IN (?1, ?2)`,
    [kind, RETURN_OF[kind], from, to],
  );
