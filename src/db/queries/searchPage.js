import { matching } from './search.js';
import { patternOf, wordsOf } from './searchPatterns.js';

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
  const found = await matching(db, table, terms);
  const idsWhere = async (rest, params) => {
    const rows = await db.all(
      `SELECT id FROM ${table} WHERE deleted = 0 AND ${where} AND ${found.sql} ${rest}`,
      [...found.params, ...params],
    );
    return rows.map(row => row.id);
  };

  const end = offset + limit;
  const text = wordsOf(terms?.text ?? '').join('');
  const favoured = new Set(
    firstIds.length > 0
      ? await idsWhere('AND id IN (SELECT value FROM json_each(?))', [
          JSON.stringify(firstIds),
        ])
      : [],
  );
  const others = text
    ? await idsWhere(
        'ORDER BY searchKey NOT GLOB ?, instr(searchKey, ?) = 0, name, id LIMIT ?',
        [`${patternOf(text)}*`, text, end],
      )
    : await idsWhere('ORDER BY name, id LIMIT ?', [end]);

  const leading = firstIds.filter(id => favoured.has(id));
  return [...new Set([...leading, ...others])].slice(offset, end);
}
