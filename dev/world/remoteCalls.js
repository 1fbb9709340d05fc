/* global remote */
// Each function handed to `run` is run in the page, on dev/preview/remote.js.

/** Reaches into the running app: its navigation, database, sync and strings. */
export function appCalls(page) {
  const run = (work, ...args) => page.evaluate(work, args);

  return {
    status: () => run(() => window.remote?.status()),
    screenNames: () => run(() => remote.screenNames()),
    route: () => run(() => remote.route()),
    navigate: (...to) => run(args => remote.navigate(...args), ...to),
    restart: () => run(() => remote.restart()),
    perform: (...action) => run(args => remote.perform(...args), ...action),
    query: (...query) => run(args => remote.app.db.all(...args), ...query),
    first: (...query) => run(args => remote.app.db.first(...args), ...query),
    sync: () => run(() => remote.app.sync.syncNow()),
    t: (...key) => run(args => remote.i18n.t(...args), ...key),
  };
}

/** Works the device's switches and reads what has left the app. */
export function deviceCalls(page) {
  const run = (work, ...args) => page.evaluate(work, args);
  const plain = ({ name, bytes }) => ({ name, bytes: new Uint8Array(bytes) });

  return {
    flush: () => run(() => remote.flush()),
    setOnline: online => run(args => remote.setOnline(...args), online),
    moveTo: ({ lat, lng }) =>
      run(args => remote.switches.position.set(...args), { lat, lng }),
    setPermission: (...answer) =>
      run(args => remote.setPermission(...args), ...answer),
    offerFiles: files =>
      run(args => remote.offerFiles(...args), files.map(plain)),
    setPrinter: switches => run(args => remote.printer.set(...args), switches),
    opened: () => run(() => remote.opened.get()),

    async printed() {
      const jobs = await run(() => remote.printer.jobs());
      return jobs.map(bytes => Buffer.from(bytes));
    },

    async shared() {
      const items = await run(() => remote.shared.get());
      return items.map(item =>
        item.bytes ? { ...item, bytes: Buffer.from(item.bytes) } : item,
      );
    },
  };
}
