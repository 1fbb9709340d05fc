import { createFakePrinter } from '../../test/fakePrinter.js';

const QUIET_MS = 100;

/** The preview's printer: the tests' fake, which the side panel can watch. */
export function createStandInPrinter() {
  const listeners = new Set();
  let timer;
  // A job arrives in hundreds of chunks, and is worth drawing only once they stop.
  function onPrint() {
    clearTimeout(timer);
    timer = setTimeout(
      () => listeners.forEach(listener => listener()),
      QUIET_MS,
    );
  }
  const printer = createFakePrinter({ onPrint });
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  return { ...printer, subscribe };
}
