// What the map draws, by layer and kind, and the first tile zoom that holds each.
const ROADS = [
  { kind: 'highway', minZoom: 6, highway: /^(motorway|trunk)$/ },
  { kind: 'major', minZoom: 9, highway: /^primary$/ },
  { kind: 'major', minZoom: 10, highway: /^secondary$/ },
  { kind: 'medium', minZoom: 11, highway: /^tertiary$|_link$/ },
  {
    kind: 'minor',
    minZoom: 12,
    highway: /^(residential|unclassified|living_street)$/,
  },
  { kind: 'alley', minZoom: 14, highway: /^(service|pedestrian)$/ },
];

const PLACES = [
  { kind: 'city', minZoom: 6, place: /^city$/ },
  { kind: 'district', minZoom: 10, place: /^(borough|town|suburb)$/ },
  { kind: 'quarter', minZoom: 13, place: /^(quarter|village)$/ },
];

const isWater = tags =>
  tags.natural === 'water' || tags.waterway === 'riverbank';

const isGreen = tags =>
  ['park', 'garden', 'golf_course'].includes(tags.leisure) ||
  ['forest', 'grass'].includes(tags.landuse) ||
  tags.natural === 'wood';

function pointStyle(tags) {
  const found = tags.name && PLACES.find(({ place }) => place.test(tags.place));
  return found && { ...found, layer: 'places', name: tags.name };
}

function lineStyle(tags) {
  const road =
    tags.highway && ROADS.find(({ highway }) => highway.test(tags.highway));
  if (road && tags.area !== 'yes') {
    return { ...road, layer: 'roads', name: tags.name };
  }
  if (tags.railway === 'rail' && !tags.tunnel && !tags.service) {
    return { layer: 'railways', minZoom: 11 };
  }
  const isStream =
    ['river', 'stream', 'canal'].includes(tags.waterway) && !tags.tunnel;
  return isStream || tags.natural === 'coastline'
    ? { layer: 'streams', minZoom: 11 }
    : null;
}

function areaStyle(tags) {
  if (tags.building) {
    return { layer: 'buildings', minZoom: 14 };
  }
  if (isWater(tags)) {
    return { layer: 'water', minZoom: tags.water === 'river' ? 9 : 11 };
  }
  return isGreen(tags) ? { layer: 'parks', minZoom: 11 } : null;
}

const feature = ({ layer, minZoom, kind, name }, type, coordinates) => ({
  type: 'Feature',
  properties: { layer, minZoom, kind, name },
  geometry: { type, coordinates },
});

/** The GeoJSON feature that a shape is drawn as, or null if it is not drawn. */
export function featureOf({ type, tags, points, polygons }) {
  const asPoint = type === 'node' && pointStyle(tags);
  if (asPoint) {
    return feature(asPoint, 'Point', points[0]);
  }
  const asLine = type === 'way' && lineStyle(tags);
  if (asLine) {
    return feature(asLine, 'LineString', points);
  }
  const asArea = polygons.length > 0 && areaStyle(tags);
  return asArea ? feature(asArea, 'MultiPolygon', polygons) : null;
}
