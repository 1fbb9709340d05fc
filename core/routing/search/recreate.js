/** Stops that go in first get the best gaps, so the order of turns is varied. */
function inTurn({ seconds, closes }, stops, random) {
  const turns = random.shuffled(stops);
  const draw = random.fraction();
  if (draw < 0.2) {
    return turns.sort((a, b) => seconds[0][b] - seconds[0][a] || a - b);
  }
  if (draw < 0.4) {
    return turns.sort((a, b) => closes[a] - closes[b] || a - b);
  }
  return turns;
}

function cheapestPlace(trips, stop) {
  let best = null;
  for (let van = 0; van < trips.length; van += 1) {
    const gap = trips[van].cheapestGap(stop, best?.cost);
    if (gap) {
      best = { van, index: gap.index, cost: gap.cost };
    }
  }
  return best;
}

/** Puts each stop where it costs least, one after another. */
export function recreate(rules, given, stops, random) {
  const trips = given.slice();
  const unplaced = [];
  for (const stop of inTurn(rules, stops, random)) {
    const place = cheapestPlace(trips, stop);
    if (place) {
      trips[place.van] = trips[place.van].withStop(stop, place.index);
    } else {
      unplaced.push(stop);
    }
  }
  return { trips, unplaced };
}
