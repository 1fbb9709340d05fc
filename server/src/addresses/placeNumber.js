// A number that is not in the address book is worked out from those that are, by
// the surest of three ways that applies. If none does, there is no answer.
import { landmarksNear } from './landmarks.js';
import { isSameNumber, numbersBetween } from './numbering.js';
import { pacedAlongRoad } from './pacedAlongRoad.js';

// In numbers, each about 10 m.
const NEXT_DOOR = 6;
const WIDEST_GAP = 30;
const DEEPEST_ALLEY = 10;

/** In proportion between the neighbours below and above, on its own side if it can be. */
function betweenNeighbours({ main }, landmarks) {
  const ownSide = landmarks.filter(
    landmark => (landmark.main - main) % 2 === 0,
  );
  for (const row of [ownSide, landmarks]) {
    const below = row.find(landmark => landmark.main < main);
    const above = row.find(landmark => landmark.main > main);
    if (below && above && numbersBetween(below, above) <= WIDEST_GAP) {
      const share = (main - below.main) / (above.main - below.main);
      return {
        lat: below.lat + share * (above.lat - below.lat),
        lng: below.lng + share * (above.lng - below.lng),
      };
    }
  }
  return null;
}

function estimate(number, landmarks, street) {
  const nextDoor = landmarks.find(
    mark => numbersBetween(mark, number) <= NEXT_DOOR,
  );
  // Nothing on the road shows which way a long alley runs.
  if (nextDoor?.main === number.main || number.sub > DEEPEST_ALLEY) {
    return nextDoor;
  }
  return (
    betweenNeighbours(number, landmarks) ??
    pacedAlongRoad(number, landmarks, street) ??
    nextDoor
  );
}

const rounded = degrees => Number(degrees.toFixed(6));

/** Where a building number is on a street, as {lat, lng, exact}, or null. */
export function placeNumber(number, street) {
  const landmarks = landmarksNear(number, street);
  const known = landmarks.find(landmark => isSameNumber(landmark, number));
  const place = known ?? estimate(number, landmarks, street);
  return place
    ? {
        lat: rounded(place.lat),
        lng: rounded(place.lng),
        exact: Boolean(known),
      }
    : null;
}
