import { EVERYTHING, findStrictest, hasId } from './search.js';
import { namesBeginningLike, wordsOf } from './searchPatterns.js';

/**
 * Conditions that sort a reading's rows into groups, best first: names that begin
 * with the text, names that have a lone syllable as it stands (무 before 문), the rest.
 */
function ranksOf({ pattern }, text) {
  if (!pattern) {
    return [EVERYTHING];
  }
  const begins = {
    sql: 'name >= ? AND name < ? AND searchKey GLOB ?',
    params: [...namesBeginningLike(text), `${pattern}*`],
  };
  const asItStands = { sql: 'instr(name, ?)', params: [text] };
  return text.length === 1
    ? [begins, asItStands, EVERYTHING]
    : [begins, EVERYTHING];
}

/**
 * The ids on one page of the products or clients that `terms` finds and `where`
 * allows. Those of `firstIds` lead, in that order. Each rank is a walk along the
 * name index that stops as soon as the page is full.
 */
export async function searchPage(
  db,
  table,
  { where, terms, firstIds = [], limit, offset = 0 },
) {
  const end = offset + limit;
  const text = wordsOf(terms?.text ?? '').join('');

  async function idsOf(rank, reading, count) {
    const rows = await db.all(
      `SELECT id FROM ${table}
       WHERE ${rank.sql} AND ${reading.sql} AND deleted = 0 AND ${where}
       ORDER BY name, id LIMIT ?`,
      [...rank.params, ...reading.params, count],
    );
    return rows.map(row => row.id);
  }

  async function favoured(reading) {
    const ids = await idsOf(hasId(table, firstIds), reading, firstIds.length);
    return firstIds.filter(id => ids.includes(id));
  }

  async function pageOf(reading) {
    const page = new Set(firstIds.length > 0 ? await favoured(reading) : []);
    for (const rank of ranksOf(reading, text)) {
      const ids = page.size < end ? await idsOf(rank, reading, end) : [];
      ids.forEach(id => page.add(id));
    }
    return [...page];
  }

  const { ids } = await findStrictest(db, { table, terms }, pageOf);
  return ids.slice(offset, end);
}
