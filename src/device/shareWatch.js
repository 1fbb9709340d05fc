const FIX_TIMEOUT_MS = 10_000;

/**
 * The device's `location`, on a single native watch that runs only while someone
 * listens. `startWatch(onPosition)` starts it and gives the function that stops it.
 */
export function shareWatch(startWatch) {
  const listeners = new Set();
  let stopWatch = null;
  let latest = null;

  function report(position) {
    latest = position;
    listeners.forEach(listener => listener(position));
  }

  function leave(listener) {
    if (listeners.delete(listener) && listeners.size === 0) {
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
    stopWatch ??= startWatch(report);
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
