import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import supertest from 'supertest';
import { createApp } from '../../server/src/app.js';
import { RATES } from '../../server/src/limits.js';
import { createLogger } from '../../server/src/logger.js';
import { aDatabase } from '../postgres.js';

export const BUSINESS_DETAILS = {
  name: '한빛식자재',
  regNo: '1168200276',
  representative: '한대표',
  address: '가람시 중구 시장로 12',
};

// Every test calls from one address, so a rate counts only where a test sets it.
const NO_RATES = Object.fromEntries(
  Object.keys(RATES).map(name => [name, { points: 1e6, duration: 1 }]),
);

export const anEmail = () => `${randomUUID()}@example.com`;

/** The real time, plus however far a test has moved it on. */
function createClock() {
  let aheadMs = 0;
  return {
    now: () => new Date(Date.now() + aheadMs),
    advance(ms) {
      aheadMs += ms;
    },
  };
}

/** Signs people up as the app does: by mailed code, then create or join. */
function createSignUps(url, mails) {
  function as(person) {
    const agent = supertest.agent(url);
    return person ? agent.auth(person.token, { type: 'bearer' }) : agent;
  }

  function call(person, endpoint) {
    const [method, path] = endpoint.split(' ');
    return as(person)[method.toLowerCase()](path);
  }

  async function requestCode(email) {
    await as().post('/auth/code').send({ email }).expect(200);
    return mails.findLast(({ to }) => to === email).text.match(/\d{6}/)[0];
  }

  async function signIn(email = anEmail()) {
    const code = await requestCode(email);
    const reply = await as()
      .post('/auth/verify')
      .send({ email, code })
      .expect(200);
    return { ...reply.body, email };
  }

  async function enter(path, fields) {
    const newcomer = await signIn();
    const reply = await as(newcomer).post(path).send(fields).expect(201);
    return { ...reply.body, email: newcomer.email };
  }

  const anOwner = details =>
    enter('/business', { ...BUSINESS_DETAILS, ...details });

  async function anInvite(owner, fields = { role: 'driver' }) {
    const reply = await as(owner).post('/invites').send(fields).expect(201);
    return reply.body;
  }

  async function anEmployee(owner, role, displayName = '김기사') {
    const { code } = await anInvite(owner, { role });
    return enter('/join', { code, displayName });
  }

  async function aTeam() {
    const owner = await anOwner();
    const clerk = await anEmployee(owner, 'office', '이사무');
    const driver = await anEmployee(owner, 'driver');
    return { owner, clerk, driver };
  }

  return {
    as,
    call,
    requestCode,
    signIn,
    anOwner,
    anInvite,
    anEmployee,
    aTeam,
  };
}

/** Every route under a router, as 'POST /join'. */
const endpointsOf = router =>
  router.stack.flatMap(({ route, handle }) => {
    if (route) {
      return Object.keys(route.methods).map(
        method => `${method.toUpperCase()} ${route.path}`,
      );
    }
    return handle.stack ? endpointsOf(handle) : [];
  });

/**
 * The real app on a loopback port, with its mail and log kept for the test to
 * read. Unless handed a store, it gets a PostgreSQL database of its own.
 */
export async function startServer({ store, rates, ...others } = {}) {
  const database = store ? null : await aDatabase();
  const mails = [];
  const logLines = [];
  const deps = {
    store: store ?? database.store,
    mailer: { send: async mail => mails.push(mail) },
    clock: createClock(),
    logger: createLogger('info', { write: line => logLines.push(line) }),
    secret: 'a secret that only tests ever use',
    rates: { ...NO_RATES, ...rates },
    ...others,
  };
  const app = createApp(deps);
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  async function stop() {
    listener.close();
    listener.closeAllConnections();
    await database?.drop();
  }

  const signUps = createSignUps(url, mails);
  return {
    ...deps,
    ...signUps,
    endpoints: () => endpointsOf(app.router),
    url,
    database,
    mails,
    logLines,
    stop,
  };
}
