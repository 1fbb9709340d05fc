import { Problem } from '@dalguji/core/Problem.js';

const bindable = value =>
  typeof value === 'boolean' ? Number(value) : (value ?? null);

/**
 * Gives one SQLite connection to one piece of work at a time, so that no reader
 * sees the middle of a transaction. The work gets `execute(sql, params)`.
 */
export function shareConnection(handle) {
  let lastInLine = Promise.resolve();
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

  function inTurn(work) {
    const result = lastInLine.then(() => work(execute));
    lastInLine = result.catch(() => {});
    return result;
  }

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
