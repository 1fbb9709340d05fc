/**
 * Runs `query(reader)` now and after every change, until the function that it
 * returns is called. Changes that come while it waits its turn share one run.
 */
export function watchQuery(db, query, { onData, onError }) {
  let watching = true;
  let queued = false;

  async function run() {
    queued = true;
    try {
      const data = await db.read(reader => {
        queued = false;
        return watching ? query(reader) : undefined;
      });
      if (watching) {
        onData(data);
      }
    } catch (error) {
      if (watching) {
        onError(error);
      }
    }
  }

  const unsubscribe = db.subscribe(cause => {
    if (cause !== 'progress' && !queued) {
      run();
    }
  });
  run();

  return () => {
    watching = false;
    unsubscribe();
  };
}
