import { keyValues } from './keyValues.js';
import { migrations } from './migrations/index.js';
import { newId } from './newId.js';
import { openConnection } from './openConnection.js';
import { perform } from './perform.js';
import { nextProvisionalNumber } from './provisionalNumber.js';
import { createReader } from './reader.js';

export const dbNameOf = user => `dalguji-${user.businessId}-${user.id}`;

/**
 * Opens a user's own database. Subscribers hear what caused each change:
 * 'action' (done on this phone), 'pull', 'local' (a phone-only table), or
 * 'progress' (sync got further, with nothing new for screens).
 */
export async function openDb({ database, clock }, user) {
  const connection = await openConnection(database, dbNameOf(user), migrations);
  const listeners = new Set();

  const db = {
    ...createReader(connection.execute, user),

    /** Runs several reads with no write in between. */
    read: work =>
      connection.read(execute => work(createReader(execute, db.user))),

    async perform(op, payload = {}) {
      const at = clock.now().toISOString();
      const result = await connection.transaction(execute =>
        perform(execute, db.user, { id: newId(), op, payload, at }),
      );
      db.announce('action');
      return result;
    },

    nextProvisionalNumber: day =>
      connection.transaction(execute => nextProvisionalNumber(execute, day)),

    drafts: keyValues(connection.execute, 'drafts'),

    /** Writes to a table that is not synced. */
    async run(sql, params) {
      await connection.execute(sql, params);
      db.announce('local');
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    announce: cause => listeners.forEach(listener => listener(cause)),
    transaction: connection.transaction,
    close: connection.close,
  };
  return db;
}
