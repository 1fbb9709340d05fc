import { pullAll } from './pull.js';
import { pushAll } from './push.js';

/**
 * Pushes, then pulls, until the phone and the server agree. A failed push throws
 * before any pull. The link is {db, api, clock, signal}.
 */
export async function syncOnce(link) {
  do {
    await pushAll(link);
  } while (!(await pullAll(link)));
}
