import { createFakeStore } from '../../dev/fake/store.js';
import { aSharedServer, outcomeOf } from './sharedServer.js';
import { anEmail } from './startServer.js';
import { aTradingBusiness } from './trade.js';

const foundIn = (text, secrets) =>
  secrets.filter(secret => new RegExp(`(?<!\\w)${secret}(?!\\w)`).test(text));

describe('on a working server', () => {
  const server = aSharedServer();

  test('the database holds neither a code nor a token', async () => {
    const { token } = await server.signIn();
    const code = await server.requestCode(anEmail());

    const { knex } = server.database;
    const stored = JSON.stringify([
      await knex('sign_in_codes'),
      await knex('sessions'),
    ]);

    expect(foundIn(stored, [token, code])).toEqual([]);
  });

  test("the log holds no token, code, e-mail or client's name", async () => {
    const { owner, client } = await aTradingBusiness(server);
    const code = await server.requestCode(owner.email);
    await server
      .as(owner)
      .get(`/files/${owner.token}`)
      .query({ email: owner.email });

    expect(
      foundIn(server.logLines.join(''), [
        owner.token,
        owner.email,
        code,
        client.name,
      ]),
    ).toEqual([]);
  });

  test('the log says who called which route, and how it went', async () => {
    const owner = await server.anOwner();

    await server.as(owner).get('/backups/unknown');

    expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
      method: 'GET',
      route: '/backups/:id',
      status: 404,
      userId: owner.user.id,
    });
  });
});

describe('when the mail server refuses a message', () => {
  const server = aSharedServer({
    store: createFakeStore(),
    mailer: {
      async send({ to }) {
        throw Object.assign(new Error(`550 No such user ${to}`), {
          code: 'EENVELOPE',
        });
      },
    },
  });
  const ask = email => server.as().post('/auth/code').send({ email });

  test('the user hears that no code is coming', async () => {
    expect(outcomeOf(await ask(anEmail()))).toBe('503 signIn.mailFailed');
  });

  test('the log has the kind of failure without the address', async () => {
    const email = anEmail();

    await ask(email);

    expect(foundIn(server.logLines.join(''), ['EENVELOPE', email])).toEqual([
      'EENVELOPE',
    ]);
  });
});
