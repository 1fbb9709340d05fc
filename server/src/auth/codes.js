import { createHmac, randomInt } from 'node:crypto';
import { Problem } from '@dalguji/core/Problem.js';
import {
  CODE_ATTEMPTS,
  CODE_LENGTH,
  CODE_MINUTES,
} from '@dalguji/core/team/signIn.js';
import { MINUTE_MS, timeIn, timeNow } from '../durations.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { codeMail } from '../mail/codeMail.js';

const drawCode = () =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

// A million codes can be hashed in a second, so the hash needs a key that is
// not in the database.
const hashOf = (secret, email, code) =>
  createHmac('sha256', secret).update(`${email}:${code}`).digest('hex');

/** Mails a new code, which replaces any earlier one. It never looks for an account. */
export async function sendCode(deps, { email, language, ip }) {
  const { store, mailer, clock, logger, secret, spend } = deps;
  await spend('codesPerIp', ip);
  await spend('codesPerEmail', email);
  await spend('dailyCodesPerEmail', email);

  const code = drawCode();
  await store.codes.save({
    email,
    codeHash: hashOf(secret, email, code),
    attempts: 0,
    expiresAt: timeIn(clock, CODE_MINUTES * MINUTE_MS),
  });
  try {
    await mailer.send(codeMail({ email, language, code }));
  } catch (error) {
    logger.error({ err: error }, 'mail not sent');
    throw new HttpProblem(503, 'signIn.mailFailed');
  }
}

/** Uses up the e-mail's code, or says why this is not it. */
export async function redeemCode(deps, { email, code, ip }) {
  const { store, clock, secret, spend } = deps;
  await spend('guessesPerIp', ip);

  // Counting comes before comparing, so that parallel guesses gain nothing.
  const sent = await store.codes.countAttempt(email);
  if (!sent || sent.expiresAt <= timeNow(clock)) {
    throw new Problem('signIn.codeExpired');
  }
  const attemptsLeft = CODE_ATTEMPTS - sent.attempts;
  const isRight =
    attemptsLeft >= 0 &&
    (await store.codes.take(email, hashOf(secret, email, code)));
  if (!isRight) {
    throw attemptsLeft > 0
      ? new Problem('signIn.codeWrong', { count: attemptsLeft })
      : new Problem('signIn.codeUsedUp');
  }
}
