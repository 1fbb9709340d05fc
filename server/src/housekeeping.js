import { setTimeout as sleep } from 'node:timers/promises';
import { makeDailyBackup } from './backups/backups.js';
import { MINUTE_MS, timeNow } from './durations.js';

const ROUND_MS = 10 * MINUTE_MS;

/** Clears out what has expired, and backs up each business that has no backup today. */
export async function keepHouse(deps, signal) {
  const { store, clock, logger } = deps;
  await store.removeExpired(timeNow(clock));
  for (const businessId of await store.businessIds()) {
    if (signal?.aborted) {
      return;
    }
    await makeDailyBackup(deps, businessId).catch(error =>
      logger.error({ err: error, businessId }, 'daily backup failed'),
    );
  }
}

/** Keeps house now and every ten minutes. Gives a function that stops it. */
export function startHousekeeping(deps) {
  const controller = new AbortController();
  const { signal } = controller;

  async function run() {
    while (!signal.aborted) {
      await keepHouse(deps, signal).catch(error =>
        deps.logger.error({ err: error }, 'housekeeping failed'),
      );
      // Stopping rejects the sleep, and the loop then ends.
      await sleep(ROUND_MS, null, { signal }).catch(() => {});
    }
  }

  const running = run();
  return function stop() {
    controller.abort();
    return running;
  };
}
