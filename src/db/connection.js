import { Problem } from '@dalguji/core/Problem.js';
import pLimit from 'p-limit';

const bindable = value =>
  typeof value === 'boolean' ? Number(value) : (value ?? null);

/**
 * Gives one SQLite connection to one piece of work at a time, so that no reader
 * sees the middle of a transaction. The work gets `execute(sql, params)`.
 */
export function shareConnection(handle) {
  const oneAtATime = pLimit(1);
  let isOpen = true;

  // Work that outlives its session, such as an upload, ends here.
  async function execute(sql, params = []) {
    if (!isOpen) {
      throw new Problem('sync.sessionOver');
    }
    return handle.execute(sql, params.map(bindable));
  }

  function close() {
    isOpen = false;
    return handle.close();
  }

  const inTurn = work => oneAtATime(() => work(execute));

  async function atomically(work) {
    await execute('BEGIN IMMEDIATE');
    try {
      const result = await work(execute);
      await execute('COMMIT');
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      await execute('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    execute: (sql, params) => inTurn(() => execute(sql, params)),
    read: inTurn,
    transaction: work => inTurn(() => atomically(work)),
    close: () => inTurn(close),
  };
}
