import { EVERYTHING, matching } from './search.js';

/**
 * A WHERE condition, as {sql, params, isFew}, for the rows whose `column` names a
 * client that the search finds. A few clients' rows are quickest found by
 * client, and many clients' by walking the list in its own order.
 */
export async function clientCondition(db, column, terms) {
  if (!terms?.text) {
    return EVERYTHING;
  }
  const { sql, params, isFew } = await matching(db, 'clients', terms, 'found');
  const clients = `SELECT id FROM clients found WHERE ${sql}`;
  return {
    sql: isFew
      ? `${column} IN (${clients})`
      : `EXISTS (${clients} AND found.id = ${column})`,
    params,
    isFew,
  };
}
