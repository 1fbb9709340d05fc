import { dayOf } from '@dalguji/core/days.js';
import { TEAM } from '../demo/team.js';
import { spreadAddresses } from '../town/addresses.js';
import { eventually } from './eventually.js';
import { localClient } from './localClient.js';
import { openPhone } from './openPhone.js';
import { pushAction } from './pushAction.js';
import { clockAheadBy, moveDateAhead } from './worldClock.js';

async function signEveryoneIn(dev) {
  const users = {};
  for (const login of Object.keys(TEAM)) {
    const { data } = await dev.post(`/logins/${login}`);
    users[login] = { ...data.user, token: data.token };
  }
  return users;
}

/**
 * The real server on a database of its own, with the made-up town and a business:
 * the demo wholesaler, or only its people. Phones are opened on it in the host's
 * Chromium, and whatever they throw is collected in `errors`.
 */
export async function openWorld(host, { demo = false } = {}) {
  const { name, url, aheadMs } = await host.createWorld({ demo });
  const { now } = clockAheadBy(aheadMs);
  const dev = localClient(`${url}/dev`);
  const users = await signEveryoneIn(dev);
  const errors = [];
  const warnings = new Set();
  const pages = [];

  async function newPage(options) {
    const page = await host.browser.newPage(options);
    pages.push(page);
    page.on('pageerror', error => errors.push(error));
    page.on('console', message => {
      // Chromium's own notes, such as of a failed request, have no arguments.
      if (message.type() === 'error' && message.args().length > 0) {
        warnings.add(message.text());
      }
    });
    await page.addInitScript(moveDateAhead, aheadMs);
    return page;
  }

  const apiAs = login =>
    localClient(`${url}/api`, {
      headers: { Authorization: `Bearer ${users[login].token}` },
    });

  const codeFor = email =>
    eventually(`a mail to ${email}`, async () => {
      const { data: mails } = await dev.get('/mails');
      return mails.find(mail => mail.to === email)?.subject.match(/\d{6}/)[0];
    });

  return {
    url,
    users,
    errors,
    warnings,
    now,
    today: dayOf(now()),
    places: spreadAddresses(200),
    apiAs,
    codeFor,
    newPage,
    perform: (op, payload, { as = 'owner', at = now().toISOString() } = {}) =>
      pushAction(apiAs(as), { op, payload, at }),
    setFaults: faults => dev.patch('/faults', faults),
    openPhone: options => openPhone({ newPage, url, errors }, options),
    async close() {
      await Promise.all(pages.map(page => page.close()));
      await host.removeWorld(name);
    },
  };
}
