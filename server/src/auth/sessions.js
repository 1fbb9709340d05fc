import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS, timeIn, timeNow } from '../durations.js';
import { HttpProblem } from '../http/HttpProblem.js';

const IDLE_DAYS = 90;
const NEWCOMER_MS = 3 * HOUR_MS;

const hashOf = token => createHash('sha256').update(token).digest('hex');

/**
 * Makes a token stand for one user of one business or, when `user` is null, for
 * a newcomer who has proved an e-mail and has yet to create or join a business.
 */
export const saveSession = ({ store, clock }, { token, email, user }) =>
  store.sessions.save({
    tokenHash: hashOf(token),
    email,
    businessId: user?.businessId ?? null,
    userId: user?.id ?? null,
    expiresAt: timeIn(clock, user ? IDLE_DAYS * DAY_MS : NEWCOMER_MS),
  });

export async function openSession(deps, { email, user }) {
  const token = randomBytes(32).toString('base64url');
  await saveSession(deps, { token, email, user });
  return token;
}

/** The user that an account or a session names, as the database has them now. */
async function userOf(store, { businessId, userId }) {
  const user = userId && (await store.findUser(businessId, userId));
  return user ? { ...user, businessId } : null;
}

export async function userWithEmail(store, email) {
  const account = await store.accounts.find(email);
  return account && userOf(store, account);
}

/** `{token, email, user}` while the token is good, and a 401 after. */
export async function resumeSession({ store, clock }, token) {
  const session = token && (await store.sessions.find(hashOf(token)));
  if (!session || session.expiresAt <= timeNow(clock)) {
    throw new HttpProblem(401, 'signIn.signedOut');
  }
  // Extending once a day spares every other request a write.
  const isDue = session.expiresAt < timeIn(clock, (IDLE_DAYS - 1) * DAY_MS);
  if (session.userId && isDue) {
    const expiresAt = timeIn(clock, IDLE_DAYS * DAY_MS);
    await store.sessions.extend(session.tokenHash, expiresAt);
  }
  return { token, email: session.email, user: await userOf(store, session) };
}

export const endSession = (store, token) =>
  store.sessions.removeWhere({ tokenHash: hashOf(token) });
