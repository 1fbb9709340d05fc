import { seededRandom } from '@dalguji/core/routing/seededRandom.js';

/** The demo's dice: the same throws every time. */
export function createChance(seed) {
  const random = seededRandom(seed);
  return {
    oneIn: count => random.below(count) === 0,
    between: (low, high) => low + random.below(high - low + 1),
    oneOf: items => items[random.below(items.length)],
    someOf: (items, count) => random.shuffled(items).slice(0, count),
  };
}
