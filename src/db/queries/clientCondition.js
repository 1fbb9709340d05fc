import { matching } from './search.js';

const FEW = 100;

/**
 * A WHERE condition, as {sql, params, isFew}, for the rows whose `column` names a
 * client that the search finds. A few clients' rows are quickest found by
 * client, and many clients' by walking the list in its own order.
 */
export async function clientCondition(db, column, terms) {
  if (!terms?.text) {
    return { sql: 'true', params: [], isFew: false };
  }
  const match = await matching(db, 'clients', terms, 'found');
  const clients = `SELECT id FROM clients found WHERE ${match.sql}`;
  const first = await db.all(`${clients} LIMIT ${FEW}`, match.params);
  if (first.length < FEW) {
    return {
      sql: `${column} IN (SELECT value FROM json_each(?))`,
      params: [JSON.stringify(first.map(client => client.id))],
      isFew: true,
    };
  }
  return {
    sql: `EXISTS (${clients} AND found.id = ${column})`,
    params: match.params,
    isFew: false,
  };
}
