import { createFakePrinter } from '../../test/fakePrinter.js';

/** The preview's printer: the tests' fake, which the side panel can watch. */
export function createStandInPrinter() {
  const listeners = new Set();
  const printer = createFakePrinter({
    onPrint: () => listeners.forEach(listener => listener()),
  });
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  return { ...printer, subscribe };
}
