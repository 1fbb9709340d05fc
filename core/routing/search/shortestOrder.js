// The shortest round trip for one van, by iterated local search.
//
// One-way streets make a stretch of stops cost more backwards than forwards, so
// the improving move keeps directions: it swaps two neighbouring stretches.
// When no swap helps, the trip is shaken and improved again, and the result is
// kept unless it is longer. Several such runs start from different trips.
import { seededRandom } from '../seededRandom.js';
import { Loop } from './Loop.js';
import { nearestFirst } from './nearestFirst.js';

const RUNS = 16;
const SHAKES_PER_PLACE = 5;

function nearestNeighbourTrip(neighbours) {
  const places = [0];
  while (places.length < neighbours.length) {
    const here = places[places.length - 1];
    places.push(neighbours[here].find(place => !places.includes(place)));
  }
  return places;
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
      if (gain > 0 && loop.legsBetween(a, b) < loop.legsBetween(a, c)) {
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

/** A change that one swap cannot undo: a stretch is reversed or shuffled. */
function shake({ seconds, places }, random) {
  const first = random.below(places.length);
  const turned = places.slice(first).concat(places.slice(0, first));
  const stretch =
    random.fraction() < 0.5
      ? turned.splice(0, 2 + random.below(places.length - 1)).reverse()
      : random.shuffled(turned.splice(0, 4 + random.below(5)));
  return new Loop(seconds, stretch.concat(turned));
}

function searchFrom(start, neighbours, random) {
  let best = improve(start, neighbours, start.places.slice());
  const shakes = SHAKES_PER_PLACE * neighbours.length;
  for (let count = 0; count < shakes; count += 1) {
    const { next } = best;
    const loop = shake(best, random);
    const changed = loop.places.filter(at => loop.next[at] !== next[at]);
    if (improve(loop, neighbours, changed).driving <= best.driving) {
      best = loop;
    }
  }
  return best;
}

/**
 * Places 1 and up, in the order that drives least from place 0 and back.
 * `seconds[from][to]` are whole numbers; `effort` scales the time spent.
 */
export function shortestOrder(seconds, { seed = 1, effort = 1 } = {}) {
  const random = seededRandom(seed);
  const neighbours = nearestFirst(seconds);
  const run = places =>
    searchFrom(new Loop(seconds, places), neighbours, random);

  let best = run(nearestNeighbourTrip(neighbours));
  for (let count = 1; count < RUNS * effort; count += 1) {
    const loop = run(random.shuffled(best.places));
    if (loop.driving < best.driving) {
      best = loop;
    }
  }
  return best.stops();
}
