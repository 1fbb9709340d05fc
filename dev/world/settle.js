const QUIET_MS = 300;
const LIMIT_MS = 5000;

/** Runs in the page: resolves once nothing in it has changed for a moment. */
function untilQuiet({ quietMs, limitMs }) {
  return new Promise(resolve => {
    let timer = setTimeout(finish, quietMs);
    const observer = new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(finish, quietMs);
    });

    function finish() {
      observer.disconnect();
      resolve();
    }

    setTimeout(finish, limitMs);
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
  });
}

/** Waits until the app, and then any web view in it, has stopped changing. */
export async function settle(page) {
  const times = { quietMs: QUIET_MS, limitMs: LIMIT_MS };
  await page.evaluate(untilQuiet, times);
  for (const webView of page.mainFrame().childFrames()) {
    await webView.waitForLoadState();
    await webView.evaluate(untilQuiet, times);
  }
}
