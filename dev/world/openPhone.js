import { eventually, PATIENCE_MS } from './eventually.js';
import { appCalls, deviceCalls } from './remoteCalls.js';
import { settle } from './settle.js';
import { touch } from './touch.js';

const START_MS = 90_000;

// The smallest phone in use, and a common one.
const viewportOf = width => ({ width, height: width < 360 ? 640 : 844 });

let phoneCount = 0;

/** One phone: a browser context with the app in it, signed in `as` a test login. */
export async function openPhone(
  { newPage, url, errors },
  { as = 'owner', language = 'en', width = 390, scale = 1 } = {},
) {
  const page = await newPage({
    viewport: viewportOf(width),
    deviceScaleFactor: scale,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(PATIENCE_MS);
  page.setDefaultNavigationTimeout(START_MS);

  const phone = { ...touch(page), ...appCalls(page), ...deviceCalls(page) };

  async function start(load) {
    const errorsBefore = errors.length;
    async function hasStarted() {
      if (errors.length > errorsBefore) {
        throw errors[errorsBefore];
      }
      return ['ready', 'signedOut'].includes(await phone.status());
    }
    await load();
    await eventually('the app to start', hasStarted, START_MS);
  }

  phoneCount += 1;
  const query = { phone: phoneCount, language, login: as ?? '' };
  await start(() =>
    page.goto(`${url}/phone.html?${new URLSearchParams(query)}`),
  );

  return {
    ...phone,
    page,
    close: () => page.close(),
    resize: to => page.setViewportSize(viewportOf(to)),
    settle: () => settle(page),
    reach: name =>
      eventually(name, async () => (await phone.route()).name === name),
    restart: () => start(phone.restart),

    async reload() {
      await settle(page);
      await phone.flush();
      await start(() => page.reload());
    },

    async screenshot(path) {
      await settle(page);
      await page.screenshot({ path, animations: 'disabled' });
    },
  };
}
