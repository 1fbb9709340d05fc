/** A value that a test or the preview's panel sets and a stand-in follows. */
export function createSwitch(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
