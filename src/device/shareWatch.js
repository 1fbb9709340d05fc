const FIX_TIMEOUT_MS = 10_000;
const RESTART_MS = 8_000;

/**
 * The device's `location`, on a single native watch that runs only while someone
 * listens. `startWatch(onPosition, onError)` starts it and gives the function that
 * stops it.
 */
export function shareWatch(startWatch) {
  const listeners = new Set();
  let stopWatch = null;
  let latest = null;
  let restartTimer;

  function report(position) {
    clearTimeout(restartTimer);
    latest = position;
    listeners.forEach(listener => listener(position));
  }

  // On Android, a watch that began with location switched off stays dead after it
  // is switched on.
  function restartSoon() {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      stopWatch();
      stopWatch = startWatch(report, restartSoon);
    }, RESTART_MS);
  }

  function leave(listener) {
    if (listeners.delete(listener) && listeners.size === 0) {
      clearTimeout(restartTimer);
      stopWatch();
      stopWatch = null;
      latest = null;
    }
  }

  function watch(listener) {
    listeners.add(listener);
    if (latest) {
      listener(latest);
    }
    stopWatch ??= startWatch(report, restartSoon);
    return () => leave(listener);
  }

  function firstFix() {
    let stop;
    let timer;
    return new Promise((resolve, reject) => {
      stop = watch(resolve);
      timer = setTimeout(reject, FIX_TIMEOUT_MS, new Error('No GPS fix.'));
    }).finally(() => {
      clearTimeout(timer);
      stop();
    });
  }

  return { watch, current: async () => latest ?? firstFix() };
}
