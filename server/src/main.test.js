import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import supertest from 'supertest';
import { anEmptyDatabase } from '../../test/postgres.js';

let database;
let mailServer;
let children;

/** An SMTP server that emits 'mail' with a function to call when it may answer. */
async function startMailServer() {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, _session, accept) =>
      server.emit('mail', await simpleParser(stream), () => accept()),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

function launch(settings) {
  const env = {
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://127.0.0.1:${mailServer.server.address().port}`,
    MAIL_FROM: 'no-reply@example.com',
    SECRET: 'a secret that only tests ever use',
    PORT: '0',
    REGION_DIR: 'no-region',
    ...settings,
  };
  const child = spawn(process.execPath, ['server/src/main.js'], { env });
  children.push(child);
  return child;
}

async function start() {
  const child = launch();
  const exited = once(child, 'exit');
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();

  async function logged(message) {
    const entry = JSON.parse((await lines.next()).value);
    return entry.msg === message ? entry : logged(message);
  }

  const { port } = await logged('listening');
  return { child, exited, logged, api: supertest(`http://127.0.0.1:${port}`) };
}

/** Asks for a code and waits for its mail. The reply waits for `finish()`. */
async function askForCode(api) {
  const reply = Promise.resolve(
    api.post('/auth/code').send({ email: 'kim@example.com' }),
  );
  const [mail, accept] = await once(mailServer, 'mail');
  function finish() {
    accept();
    return reply;
  }
  return { mail, finish };
}

beforeEach(async () => {
  database = await anEmptyDatabase();
  mailServer = await startMailServer();
  children = [];
});

afterEach(async () => {
  children.forEach(child => child.kill('SIGKILL'));
  await new Promise(resolve => mailServer.close(resolve));
  await database.drop();
});

test('with no secret the server says so and does not start', async () => {
  const child = launch({ SECRET: '' });

  const [said, [exitCode]] = await Promise.all([
    text(child.stderr),
    once(child, 'exit'),
  ]);

  expect([exitCode, said]).toEqual([
    1,
    expect.stringMatching(/^SECRET is missing/),
  ]);
});

test('two processes that start together on an empty database both come up', async () => {
  const servers = await Promise.all([start(), start()]);

  const replies = await Promise.all(
    servers.map(({ api }) => api.get('/health')),
  );

  expect(replies.map(reply => reply.body.status)).toEqual(['ok', 'ok']);
});

test('the code that arrives over SMTP signs its reader in', async () => {
  const { api } = await start();
  const { mail, finish } = await askForCode(api);
  await finish();

  const [code] = mail.subject.match(/\d{6}/);
  const reply = await api
    .post('/auth/verify')
    .send({ email: mail.to.text, code });

  expect(reply.status).toBe(200);
});

test('a signal that arrives twice does not cut the stop short', async () => {
  const { api, child, logged } = await start();
  const { finish } = await askForCode(api);
  child.kill('SIGINT');
  await logged('stopping');

  child.kill('SIGINT');

  expect((await finish()).status).toBe(200);
});

test('told to stop, the server answers the request under way and then exits', async () => {
  const { api, child, exited, logged } = await start();
  const { finish } = await askForCode(api);

  child.kill('SIGTERM');
  await logged('stopping');
  const reply = await finish();

  const [exitCode] = await exited;
  expect([reply.status, exitCode]).toEqual([200, 0]);
});
