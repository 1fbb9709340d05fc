import { seededRandom } from '@dalguji/core/routing/seededRandom.js';

/** Every choice of one run, so that its seed plays it again. */
export function createChance(seed) {
  const { fraction, below, shuffled } = seededRandom(seed);
  const pick = items => items[below(items.length)];
  return {
    pick,
    below,
    between: (least, most) => least + below(most - least + 1),
    happens: likelihood => fraction() < likelihood,
    some: (items, most) => shuffled(items).slice(0, 1 + below(most)),
    /** One of the [weight, value] pairs' values. */
    weighted: pairs =>
      pick(pairs.flatMap(([weight, value]) => Array(weight).fill(value))),
  };
}
