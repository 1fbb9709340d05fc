// The shortest round trip for one van, by iterated local search.
//
// One-way streets make a stretch of stops cost more backwards than forwards, so
// the improving move keeps directions: it swaps two neighbouring stretches.
// When no swap helps, the trip is shaken and improved again, and the result is
// kept unless it is longer. Several such runs start from different trips.
import { seededRandom } from '../seededRandom.js';
import { Loop } from './Loop.js';
import { nearestFirst } from './nearestFirst.js';

const RUNS = 36;
const SHAKES_PER_PLACE = 1.5;

// Rounding can make a swap of equal legs look like a gain, again and again.
const LEAST_GAIN = 1e-6;

function nearestNeighbourOrder(neighbours) {
  const places = [0];
  while (places.length < neighbours.length) {
    const here = places[places.length - 1];
    places.push(neighbours[here].find(place => !places.includes(place)));
  }
  return places.slice(1);
}

/**
 * Looks for three legs, the first leaving `a`, whose stretches are better swapped.
 * New legs are tried shortest first, and only while the change so far is a gain.
 */
function findSwap(loop, neighbours, a) {
  const { seconds, next, previous } = loop;
  for (let i = 0; i < neighbours[a].length; i += 1) {
    const afterB = neighbours[a][i];
    const firstGain = seconds[a][next[a]] - seconds[a][afterB];
    if (firstGain <= 0) {
      break;
    }
    const b = previous[afterB];
    for (let j = 0; j < neighbours[b].length; j += 1) {
      const afterC = neighbours[b][j];
      const secondGain = firstGain + seconds[b][afterB] - seconds[b][afterC];
      if (secondGain <= 0) {
        break;
      }
      const c = previous[afterC];
      const gain = secondGain + seconds[c][afterC] - seconds[c][next[a]];
      if (
        gain > LEAST_GAIN &&
        loop.legsBetween(a, b) < loop.legsBetween(a, c)
      ) {
        return { b, c };
      }
    }
  }
  return null;
}

/** Swaps stretches until none helps, looking only where the trip has changed. */
function improve(loop, neighbours, changed) {
  while (changed.length > 0) {
    const a = changed.pop();
    const swap = findSwap(loop, neighbours, a);
    if (swap) {
      loop.swapStretches(a, swap.b, swap.c);
      changed.push(a, swap.b, swap.c);
    }
  }
  return loop;
}

/** A change that no single swap undoes: a stretch backwards, or its thirds backwards. */
function disordered(stretch, random) {
  if (random.fraction() < 0.4) {
    return stretch.reverse();
  }
  const last = stretch.splice(2 + random.below(stretch.length - 2));
  const middle = stretch.splice(1 + random.below(stretch.length - 1));
  return last.concat(middle, stretch);
}

/** A copy of the loop with one stretch disordered and then improved. */
function shake(loop, neighbours, random) {
  const before = random.below(neighbours.length);
  const stretch = loop.stretchAfter(
    before,
    3 + random.below(neighbours.length - 3),
  );
  const after = loop.next[stretch[stretch.length - 1]];
  const places = [before].concat(disordered(stretch, random), [after]);

  const shaken = new Loop(loop);
  shaken.reorder(places);
  const changed = places.filter(at => shaken.next[at] !== loop.next[at]);
  return improve(shaken, neighbours, changed);
}

function searchFrom(stops, { seconds, neighbours, random }) {
  let best = Loop.inOrder(seconds);
  best.reorder([0, ...stops, 0]);
  improve(best, neighbours, [0, ...stops]);
  const shakes = stops.length < 3 ? 0 : SHAKES_PER_PLACE * stops.length;
  for (let count = 0; count < shakes; count += 1) {
    const loop = shake(best, neighbours, random);
    if (loop.driving <= best.driving) {
      best = loop;
    }
  }
  return best;
}

/**
 * Places 1 and up, in the order that drives least from place 0 and back.
 * `effort` scales the time spent.
 */
export function shortestOrder(seconds, { seed = 1, effort = 1 } = {}) {
  const random = seededRandom(seed);
  const neighbours = nearestFirst(seconds);
  const search = { seconds, neighbours, random };
  const stops = nearestNeighbourOrder(neighbours);

  let best = searchFrom(stops, search);
  for (let run = 1; run < RUNS * effort; run += 1) {
    const loop = searchFrom(random.shuffled(stops), search);
    if (loop.driving < best.driving) {
      best = loop;
    }
  }
  return best.stretchAfter(0, stops.length);
}
