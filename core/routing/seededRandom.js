// Park and Miller's generator: its products stay exact in a double on any engine.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Random choices that repeat for the same seed, a whole number. */
export function seededRandom(seed) {
  let state = ((seed * MULTIPLIER) % (MODULUS - 1)) + 1;

  /** Above 0 and below 1. */
  function fraction() {
    // The remainder, written out because % is slow on numbers this large.
    const product = state * MULTIPLIER;
    state = product - MODULUS * Math.floor(product / MODULUS);
    return state / MODULUS;
  }

  /** A whole number from 0 to `count` - 1. */
  const below = count => Math.floor(fraction() * count);

  function shuffled(items) {
    const result = [...items];
    for (let last = result.length - 1; last > 0; last -= 1) {
      const other = below(last + 1);
      const item = result[last];
      result[last] = result[other];
      result[other] = item;
    }
    return result;
  }

  return { fraction, below, shuffled };
}
