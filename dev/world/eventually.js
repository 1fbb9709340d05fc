import { setTimeout as sleep } from 'node:timers/promises';

export const PATIENCE_MS = 20_000;

/** Asks until `find` gives something, and fails with what it was waiting for. */
export async function eventually(what, find, patienceMs = PATIENCE_MS) {
  const deadline = Date.now() + patienceMs;
  while (Date.now() < deadline) {
    const found = await find();
    if (found) {
      return found;
    }
    await sleep(100);
  }
  throw new Error(`Waited in vain for ${what}.`);
}
