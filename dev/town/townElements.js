import { CITY } from './addresses.js';
import { buildings } from './buildings.js';
import { landscape, placeNames } from './landscape.js';
import { toLatLng } from './plan.js';
import { pointOn, streets } from './streets.js';

const SPEED_LIMITS = {
  primary: '60',
  secondary: '50',
  tertiary: '40',
  residential: '30',
};

const streetTags = ({ name, highway, oneWay }) => ({
  name,
  highway,
  maxspeed: SPEED_LIMITS[highway],
  ...(oneWay && { oneway: 'yes' }),
});

const buildingTags = ({ district, road, number }) => ({
  building: 'yes',
  'addr:city': CITY,
  'addr:district': district,
  'addr:street': road,
  'addr:housenumber': String(number),
});

/** The made-up town as OpenStreetMap nodes and ways. */
export function townElements() {
  const nodes = [];
  const ways = [];
  const crossings = new Map();

  function addNode(point, tags) {
    const { lat, lng } = toLatLng(point);
    return nodes.push({
      type: 'node',
      id: nodes.length + 1,
      lat,
      lon: lng,
      tags,
    });
  }

  function crossingAt(point) {
    const key = `${point.x},${point.y}`;
    if (!crossings.has(key)) {
      crossings.set(key, addNode(point));
    }
    return crossings.get(key);
  }

  const addWay = (refs, tags) =>
    ways.push({ type: 'way', id: ways.length + 1, refs, tags });

  function addArea(outline, tags) {
    const refs = outline.map(point => addNode(point));
    addWay([...refs, refs[0]], tags);
  }

  for (const street of streets) {
    const points = Array.from({ length: street.length + 1 }, (_, along) =>
      pointOn(street, along),
    );
    addWay(points.map(crossingAt), streetTags(street));
  }
  buildings.forEach(building =>
    addArea(building.outline, buildingTags(building)),
  );
  landscape.forEach(({ outline, tags }) => addArea(outline, tags));
  placeNames.forEach(({ at, tags }) => addNode(at, tags));
  return [...nodes, ...ways];
}
