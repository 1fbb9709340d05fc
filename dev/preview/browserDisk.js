import { clear, createStore, del, get, set } from 'idb-keyval';

/** One phone's storage, in IndexedDB, apart from every other phone's. */
export function createBrowserDisk(phoneName) {
  const store = createStore(`dalguji-phone-${phoneName}`, 'disk');
  return {
    read: name => get(name, store),
    write: (name, content) => set(name, content, store),
    remove: name => del(name, store),
    erase: () => clear(store),
  };
}
