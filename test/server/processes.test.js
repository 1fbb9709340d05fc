// Two apps with a pool each stand for two processes: they share only the database.
import { connectToPostgres } from '../../server/src/store/connect.js';
import { createPostgresStore } from '../../server/src/store/index.js';
import { RATES } from '../../server/src/limits.js';
import { outcomeOf } from './sharedServer.js';
import { anEmail, startServer } from './startServer.js';

const { codesPerEmail, joinsPerEmail } = RATES;
const rates = { codesPerEmail, joinsPerEmail };

let first;
let second;
let secondPool;

beforeAll(async () => {
  first = await startServer({ rates });
  secondPool = connectToPostgres(first.database.url);
  second = await startServer({ rates, store: createPostgresStore(secondPool) });
});

afterAll(async () => {
  await second.stop();
  await secondPool.destroy();
  await first.stop();
});

/** Sends `count` requests at once, to each process in turn, and counts the outcomes. */
async function race(count, request) {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, n) => request(n % 2 ? first : second)),
  );
  const counts = {};
  for (const outcome of replies.map(outcomeOf)) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

test('a code sent by one process is good at the other', async () => {
  const email = anEmail();
  const code = await first.requestCode(email);

  const reply = await second.as().post('/auth/verify').send({ email, code });

  expect(outcomeOf(reply)).toBe('200');
});

test('forty guesses at once still get only five attempts', async () => {
  const email = anEmail();
  const code =
    (await first.requestCode(email)) === '000000' ? '000001' : '000000';

  const counts = await race(40, server =>
    server.as().post('/auth/verify').send({ email, code }),
  );

  expect(counts).toEqual({
    '400 signIn.codeWrong': 4,
    '400 signIn.codeUsedUp': 36,
  });
});

test('an e-mail gets five codes in ten minutes from all processes together', async () => {
  const email = anEmail();

  const counts = await race(20, server =>
    server.as().post('/auth/code').send({ email }),
  );

  expect(counts).toEqual({ 200: 5, '429 signIn.tooOften': 15 });
});

test('a newcomer may try ten invitations an hour at all processes together', async () => {
  const newcomer = await first.signIn();
  const guess = { code: 'AAAA-AAAA', displayName: '아무개' };

  const counts = await race(20, server =>
    server.as(newcomer).post('/join').send(guess),
  );

  expect(counts).toEqual({
    '400 signIn.inviteUnknown': 10,
    '429 signIn.tooOften': 10,
  });
});
