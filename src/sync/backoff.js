const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 5 * 60 * 1000;

/**
 * How long to wait after this many failures in a row. The random part keeps the
 * phones that lost a server together from all coming back at one moment.
 */
export function backoffMs(failures, random = Math.random()) {
  const wait = Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);
  return wait * (1 - random / 4);
}
