import { redeemCode } from './codes.js';
import { openSession, userOf } from './sessions.js';

/** Trades a mailed code for a session. `user` is null for a newcomer. */
export async function signIn(deps, { email, code, ip }) {
  await redeemCode(deps, { email, code, ip });
  const account = await deps.store.accounts.find(email);
  const user = account && (await userOf(deps.store, account));
  return { token: await openSession(deps, { email, user }), email, user };
}
