import { gzipSync } from 'node:zlib';
import { createFakeStore } from '../../dev/fake/store.js';
import { MAX_JSON_BYTES } from '../../server/src/limits.js';
import { aSharedServer, outcomeOf } from './sharedServer.js';
import { anEmail } from './startServer.js';
import { deactivate, pushAs } from './trade.js';

describe('a body', () => {
  const server = aSharedServer({ store: createFakeStore() });
  const push = async (body, headers = {}) =>
    server
      .as(await server.anOwner())
      .post('/sync/push')
      .type('json')
      .set(headers)
      .serialize(bytes => bytes)
      .send(body);

  const oversized = JSON.stringify({ rows: 'x'.repeat(MAX_JSON_BYTES) });

  test('over 8 MB is refused', async () => {
    expect(outcomeOf(await push(oversized))).toBe('413 common.requestTooLarge');
  });

  test('that unpacks to over 8 MB is refused', async () => {
    const reply = await push(gzipSync(oversized), {
      'Content-Encoding': 'gzip',
    });

    expect(outcomeOf(reply)).toBe('413 common.requestTooLarge');
  });

  test('over 16 KB is refused from someone who is not signed in', async () => {
    const reply = await server
      .as()
      .post('/auth/code')
      .send({ email: 'x'.repeat(17_000) });

    expect(outcomeOf(reply)).toBe('413 common.requestTooLarge');
  });

  test('nested 100,000 deep is refused', async () => {
    const reply = await push('['.repeat(100_000) + ']'.repeat(100_000));

    expect(outcomeOf(reply)).toBe('400 common.invalid');
  });

  test('that is not JSON is refused', async () => {
    expect(outcomeOf(await push('{"rows": ['))).toBe('400 common.invalid');
  });
});

describe('a phone that calls too often', () => {
  const rates = {
    requestsPerUser: { points: 2, duration: 600, perProcess: true },
  };
  const server = aSharedServer({ store: createFakeStore(), rates });
  const pull = async person =>
    outcomeOf(await server.as(person).get('/sync/pull'));

  test('is told to wait', async () => {
    const owner = await server.anOwner();
    await pull(owner);
    await pull(owner);

    expect(await pull(owner)).toBe('429 signIn.tooOften');
  });

  test('does not hold up a colleague', async () => {
    const { clerk, driver } = await server.aTeam();
    await pull(driver);
    await pull(driver);

    expect(await pull(clerk)).toBe('200');
  });
});

describe('a deactivated user', () => {
  const rates = { pushesPerDeactivatedUser: { points: 1, duration: 600 } };
  const server = aSharedServer({ store: createFakeStore(), rates });

  test('cannot go on filling Needs attention', async () => {
    const { owner, driver } = await server.aTeam();
    await deactivate(server, owner, driver);
    await pushAs(server, driver, 'saveWorkLog', {});

    const reply = await pushAs(server, driver, 'saveWorkLog', {});

    expect(outcomeOf(reply)).toBe('429 signIn.tooOften');
  });
});

describe('the limit on codes for one IP address', () => {
  const rates = { codesPerIp: { points: 1, duration: 600 } };
  const direct = aSharedServer({ store: createFakeStore(), rates });
  const proxied = aSharedServer({
    store: createFakeStore(),
    rates,
    trustProxy: 1,
  });

  const ask = (server, ip) =>
    server
      .as()
      .post('/auth/code')
      .set('X-Forwarded-For', ip)
      .send({ email: anEmail() });

  test('is not escaped by claiming another address', async () => {
    await ask(direct, '192.0.2.1');

    expect(outcomeOf(await ask(direct, '192.0.2.2'))).toBe(
      '429 signIn.tooOften',
    );
  });

  test('tells phones apart behind a trusted proxy', async () => {
    await ask(proxied, '192.0.2.1');

    expect(outcomeOf(await ask(proxied, '192.0.2.2'))).toBe('200');
  });

  test('says how long to wait', async () => {
    await ask(proxied, '192.0.2.3');

    const { body } = await ask(proxied, '192.0.2.3');

    expect(body.error.details.minutes).toBe(10);
  });
});
