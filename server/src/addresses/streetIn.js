import { liesIn } from './areas.js';
import { isOnePiece, rulesOutNamesakes } from './namesakes.js';

/**
 * Of all that bears one road name, the street in the typed areas.
 * Null if they leave more than one street to choose from.
 */
export function streetIn(typed, road) {
  const isInArea = ({ areas }) => liesIn(areas, typed);
  const buildings = road.buildings.filter(isInArea);
  const lines = road.lines.filter(isInArea);
  const entries = [...buildings, ...lines];
  return rulesOutNamesakes(typed, entries) || isOnePiece(entries)
    ? { buildings, lines }
    : null;
}
