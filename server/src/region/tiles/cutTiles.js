import GeoJSONVT from 'geojson-vt';
import vtpbf from 'vt-pbf';
import { joinRoads } from './joinRoads.js';
import { nameOfTile, tilesOver } from './tilesOver.js';

export const MAX_ZOOM = 14;

function layersOf(features, zoom) {
  const layers = {};
  for (const feature of features) {
    const { layer, minZoom, ...tags } = feature.tags;
    if (minZoom <= zoom) {
      layers[layer] ??= { features: [] };
      layers[layer].features.push({ ...feature, tags });
    }
  }
  return layers;
}

/** The vector tiles {name, bytes} of one sheet that have something in them. */
export function* cutTiles(features, { parent, zooms }, bounds) {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features: joinRoads(features) },
    { maxZoom: MAX_ZOOM, indexMaxZoom: 0, buffer: 128 },
  );
  for (const tile of zooms.flatMap(zoom => tilesOver(bounds, zoom, parent))) {
    const layers = layersOf(
      index.getTile(tile.z, tile.x, tile.y)?.features ?? [],
      tile.z,
    );
    if (Object.keys(layers).length > 0) {
      yield {
        name: nameOfTile(tile),
        bytes: vtpbf.fromGeojsonVt(layers, { version: 2 }),
      };
    }
  }
}
