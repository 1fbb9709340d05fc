// The one search for products and clients. Each has a search key (core/searchKey.js)
// that holds its name, the name's initial consonants, and its codes.
import { idsOfNearNames } from './nearNames.js';
import { wordsOf } from './searchPatterns.js';
import { readingsOf } from './searchReadings.js';

const MANY = 100;

export const EVERYTHING = { sql: 'true', params: [] };

export const hasId = (alias, ids) => ({
  sql: `${alias}.id IN (SELECT value FROM json_each(?))`,
  params: [JSON.stringify(ids)],
});

/**
 * Tries `findIds(reading)` on `terms` ({text, typos} from useSearch) as typed, as
 * still being typed, and as mistyped. Gives the first {reading, ids} that has any.
 */
export async function findStrictest(
  db,
  { table, alias = table, terms },
  findIds,
) {
  const words = wordsOf(terms?.text ?? '');
  const readings = words.length > 0 ? readingsOf(alias, words) : [EVERYTHING];
  for (const reading of readings) {
    const ids = await findIds(reading);
    if (ids.length > 0) {
      return { reading, ids };
    }
  }
  if (!terms?.typos) {
    return { ids: [] };
  }
  const near = hasId(alias, await idsOfNearNames(db, table, words.join('')));
  return { reading: near, ids: await findIds(near) };
}

/**
 * A WHERE condition, as {sql, params, isFew}, for the rows of 'products' or 'clients'
 * that `terms` finds. A few are named outright, which spares the caller a second
 * pass over every name.
 */
export async function matching(db, table, terms, alias) {
  if (!terms?.text) {
    return EVERYTHING;
  }
  async function firstIds({ sql, params }) {
    const rows = await db.all(
      `SELECT id FROM ${table} ${alias} WHERE deleted = 0 AND ${sql} LIMIT ${MANY}`,
      params,
    );
    return rows.map(row => row.id);
  }
  const search = { table, alias, terms };
  const { reading, ids } = await findStrictest(db, search, firstIds);
  return ids.length < MANY ? { ...hasId(alias, ids), isFew: true } : reading;
}
