import { createSecretKey, randomBytes } from 'node:crypto';
import jwt from 'jsonwebtoken';

// Handed a string, the library would first try to parse it as a certificate.
const keyOf = secret => createSecretKey(secret, 'utf8');

/** A JWT with `userId`, `businessId` and `role`, which are null for a newcomer. */
export function signToken(secret, user) {
  const claims = {
    userId: user?.id ?? null,
    businessId: user?.businessId ?? null,
    role: user?.role ?? null,
  };
  const jwtid = randomBytes(32).toString('base64url');
  return jwt.sign(claims, keyOf(secret), { jwtid, noTimestamp: true });
}

/** What a token says, or null if this server did not sign it. */
export function claimsIn(secret, token) {
  try {
    return jwt.verify(token, keyOf(secret), { algorithms: ['HS256'] });
  } catch {
    return null;
  }
}
