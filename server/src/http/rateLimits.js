import { createHash } from 'node:crypto';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { HttpProblem } from './HttpProblem.js';

/**
 * Gives `spend(rate, key)`, which counts one use of a rate from limits.js by an
 * e-mail, IP address or id, and refuses the request once that rate is used up.
 */
export function createRateLimits(store, rates) {
  const limiters = new Map(
    Object.entries(rates).map(([name, { perProcess, ...rate }]) => [
      name,
      perProcess
        ? new RateLimiterMemory(rate)
        : store.createRateLimiter({ ...rate, keyPrefix: name }),
    ]),
  );

  return async function spend(name, key) {
    const hashedKey = createHash('sha256').update(String(key)).digest('hex');
    try {
      await limiters.get(name).consume(hashedKey);
    } catch (refusal) {
      // The limiter rejects with an Error only when its store fails.
      if (refusal.msBeforeNext === undefined) {
        throw refusal;
      }
      const seconds = Math.ceil(refusal.msBeforeNext / 1000);
      throw new HttpProblem(429, 'signIn.tooOften', {
        seconds,
        minutes: Math.ceil(seconds / 60),
      });
    }
  };
}
