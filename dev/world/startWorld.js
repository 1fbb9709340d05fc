import { dayOf } from '@dalguji/core/days.js';
import axios from 'axios';
import { launchChromium } from '../chromium.js';
import { TEAM } from '../demo/team.js';
import { forkServer } from '../forkServer.js';
import { spreadAddresses } from '../town/addresses.js';
import { eventually } from './eventually.js';
import { openPhone } from './openPhone.js';
import { pushAction } from './pushAction.js';
import { aheadMsForNewWorld, clockAheadBy } from './worldClock.js';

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
 * the demo wholesaler, or only its people. Phones are opened on it in Chromium,
 * and whatever they throw is collected in `errors`.
 */
export async function startWorld({ demo = false } = {}) {
  const aheadMs = aheadMsForNewWorld();
  const { now } = clockAheadBy(aheadMs);
  const server = await forkServer('dev/world/serve.js', [
    JSON.stringify({ demo, aheadMs }),
  ]);
  const browser = await launchChromium();
  const { url } = server;
  const dev = axios.create({ baseURL: `${url}/dev`, proxy: false });
  const users = await signEveryoneIn(dev);
  const errors = [];
  const warnings = new Set();

  const apiAs = login =>
    axios.create({
      baseURL: `${url}/api`,
      proxy: false,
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
    perform: (op, payload, { as = 'owner', at = now().toISOString() } = {}) =>
      pushAction(apiAs(as), { op, payload, at }),
    setFaults: faults => dev.patch('/faults', faults),
    openPhone: options =>
      openPhone({ browser, url, aheadMs, errors, warnings }, options),
    async close() {
      await browser.close();
      await server.stop();
    },
  };
}
