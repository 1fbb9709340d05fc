import { matching } from './search.js';
import { wordsOf } from './searchPatterns.js';

const BY_NAME = 'name, id LIMIT ?';

/**
 * The ids on one page of the products or clients that `terms` finds and `where`
 * allows. Those of `firstIds` lead, in that order; then names that begin with
 * the text; then the rest by name. Only the name index is read to choose them.
 */
export async function searchPage(
  db,
  table,
  { where, terms, firstIds = [], limit, offset = 0 },
) {
  const end = offset + limit;
  const text = wordsOf(terms?.text ?? '').join('');
  const found = await matching(db, table, terms);
  const isFound = `deleted = 0 AND ${where} AND ${found.sql}`;

  async function idsWhere(sql, params) {
    const rows = await db.all(`SELECT id FROM ${table} WHERE ${sql}`, params);
    return rows.map(row => row.id);
  }

  async function favoured() {
    const ids = await idsWhere(
      `id IN (SELECT value FROM json_each(?)) AND ${isFound}`,
      [JSON.stringify(firstIds), ...found.params],
    );
    return firstIds.filter(id => ids.includes(id));
  }

  // This walks the index in its own order, and stops as soon as the page is full.
  const beginning = await idsWhere(
    `searchKey GLOB ? AND ${isFound} ORDER BY ${BY_NAME}`,
    [`${found.pattern ?? ''}*`, ...found.params, end],
  );
  const rest = () =>
    idsWhere(`${isFound} ORDER BY instr(searchKey, ?) = 0, ${BY_NAME}`, [
      ...found.params,
      text,
      end,
    ]);

  const ids = new Set([
    ...(firstIds.length > 0 ? await favoured() : []),
    ...beginning,
    ...(beginning.length < end ? await rest() : []),
  ]);
  return [...ids].slice(offset, end);
}
