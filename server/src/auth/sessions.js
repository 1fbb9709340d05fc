import { createHash } from 'node:crypto';
import { DAY_MS, HOUR_MS, timeIn, timeNow } from '../durations.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { claimsIn, signToken } from './tokens.js';

const IDLE_DAYS = 90;
const NEWCOMER_MS = 3 * HOUR_MS;

const hashOf = token => createHash('sha256').update(token).digest('hex');

/**
 * Gives a token for one user of one business or, when `user` is null, for a
 * newcomer who has proved an e-mail and has yet to create or join a business.
 * It works for as long as its session is stored, so it can be ended at once.
 */
export async function openSession({ store, clock, secret }, { email, user }) {
  const token = signToken(secret, user);
  await store.sessions.add({
    tokenHash: hashOf(token),
    email,
    businessId: user?.businessId ?? null,
    userId: user?.id ?? null,
    expiresAt: timeIn(clock, user ? IDLE_DAYS * DAY_MS : NEWCOMER_MS),
  });
  return token;
}

export async function userWithEmail(store, email) {
  const { businessId, userId } = (await store.accounts.find(email)) ?? {};
  const user = userId && (await store.findUser(businessId, userId));
  return user ? { businessId, ...user } : null;
}

// A phone erases its copy on hearing that the business was deleted. So that is
// said only of a recorded deletion, never because a database turns out empty.
async function refusalOf(store, claims) {
  const wasDeleted =
    claims?.businessId && (await store.deletions.has(claims.businessId));
  return new HttpProblem(
    401,
    wasDeleted ? 'signIn.businessDeleted' : 'signIn.signedOut',
  );
}

/** `{token, email, user}` while the token is good, and a 401 after. */
export async function resumeSession({ store, clock, secret }, token) {
  const claims = claimsIn(secret, token);
  const session = claims && (await store.findSession(hashOf(token)));
  if (!session || session.expiresAt <= timeNow(clock)) {
    throw await refusalOf(store, claims);
  }
  // Extending once a day spares every other request a write.
  const isDue = session.expiresAt < timeIn(clock, (IDLE_DAYS - 1) * DAY_MS);
  if (session.user && isDue) {
    const expiresAt = timeIn(clock, IDLE_DAYS * DAY_MS);
    await store.sessions.extend(session.tokenHash, expiresAt);
  }
  const { email, businessId, user } = session;
  return { token, email, user: user && { businessId, ...user } };
}

export const endSession = (store, token) =>
  store.sessions.removeWhere({ tokenHash: hashOf(token) });

export const endOtherSessions = (store, { email, token }) =>
  store.sessions.removeOthers(email, hashOf(token));
