import { createSqlJsDatabase } from '../../dev/sqlJsDatabase.js';

function createSwitch(isOn, { tellsAtOnce }) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      if (tellsAtOnce) {
        listener(isOn);
      }
      return () => listeners.delete(listener);
    },
    set(value) {
      isOn = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/** Just the parts of a device that the session and sync use. */
export function aBareDevice({ apiUrl, online = true } = {}) {
  const secrets = new Map();
  const reported = [];
  return {
    config: { apiUrl },
    database: createSqlJsDatabase(),
    keychain: {
      get: async key => secrets.get(key) ?? null,
      set: async (key, value) => secrets.set(key, value),
      remove: async key => secrets.delete(key),
    },
    network: createSwitch(online, { tellsAtOnce: true }),
    appState: createSwitch(true, { tellsAtOnce: false }),
    crashes: { reported, report: error => reported.push(error) },
  };
}

/** Resolves once the Redux store's state passes the test. */
export const until = (store, passes) =>
  new Promise(resolve => {
    const check = () => {
      if (passes(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(check);
    check();
  });
