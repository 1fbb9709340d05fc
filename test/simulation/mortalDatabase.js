import { createSqlJsDatabase } from '../../dev/sqlJsDatabase.js';

export class Killed extends Error {}

/**
 * A device's database whose app can be killed between any two statements.
 * Opening it again drops the transaction that was open, as SQLite's recovery does.
 */
export async function createMortalDatabase() {
  const file = await createSqlJsDatabase().open('phone');
  let statementsLeft = Infinity;

  async function execute(sql, params) {
    statementsLeft -= 1;
    if (statementsLeft < 0) {
      throw new Killed();
    }
    return file.execute(sql, params);
  }

  return {
    async open() {
      statementsLeft = Infinity;
      await file.execute('ROLLBACK').catch(() => {});
      return { execute, close: async () => {} };
    },
    killAfter(statements) {
      statementsLeft = statements;
    },
    /** Reads the file from outside the app, which may be dead. */
    inspect: file.execute,
    dispose: file.close,
  };
}
