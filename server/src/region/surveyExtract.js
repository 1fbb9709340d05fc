import { addressCollector } from './addressCollector.js';
import { boxAround, contains, intersection, overlaps, WORLD } from './box.js';
import { readShapes } from './osm/readShapes.js';
import { RegionError } from './RegionError.js';
import { featureOf } from './tiles/featureOf.js';
import { tileCollector } from './tiles/tileCollector.js';

/** Reads an extract once and writes its addresses and its tiles. */
export async function surveyExtract({
  file,
  box = WORLD,
  paths,
  scratchDir,
  step,
}) {
  const addresses = addressCollector(scratchDir);
  const tiles = tileCollector(scratchDir);
  let bounds;

  function visit(shape) {
    const extent = boxAround(shape.points);
    if (!overlaps(extent, box)) {
      return;
    }
    addresses.add(shape);
    const feature = featureOf(shape);
    if (feature) {
      tiles.add(feature, intersection(extent, box));
    }
    if (
      feature?.properties.layer === 'roads' &&
      shape.points.some(point => contains(box, point))
    ) {
      bounds = intersection(boxAround(shape.points, bounds), box);
    }
  }

  await readShapes(file, visit, step('Reading the extract'));
  if (!bounds) {
    throw new RegionError(
      `${file} has no roads${box === WORLD ? '' : ' inside that box'}.`,
    );
  }
  const addressCount = await addresses.write(paths, step('Placing addresses'));
  const tileCount = await tiles.write(
    paths.map,
    bounds,
    step('Cutting map tiles'),
  );
  return { bounds, addresses: addressCount, tiles: tileCount };
}
