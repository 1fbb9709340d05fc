import { queryOn, withConnection } from './query.js';

export const WRITE = 'begin';
export const SNAPSHOT = 'begin isolation level repeatable read read only';

/** As much of knex as the store uses, `trx(table)` and `trx.raw`, on one connection. */
function knexOn(knex, connection) {
  const trx = table => knex(table).connection(connection);
  trx.raw = (...args) => knex.raw(...args).connection(connection);
  return trx;
}

/**
 * Runs `work({query, trx})` in one transaction.
 * Knex's own transactions build a whole new knex each, which costs
 * more than several of an action's statements.
 */
export const inTransaction = (knex, begin, work) =>
  withConnection(knex, async connection => {
    const query = queryOn(connection);
    await query(begin);
    try {
      const result = await work({ query, trx: knexOn(knex, connection) });
      await query('commit');
      return result;
    } catch (error) {
      // This fails only on a connection that is gone, and its transaction with it.
      await query('rollback').catch(() => {});
      throw error;
    }
  });
