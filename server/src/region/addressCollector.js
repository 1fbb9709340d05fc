import path from 'node:path';
import { nameKey } from '../addresses/addressText.js';
import { areasNamed } from '../addresses/areas.js';
import { isRoadName, parseBuildingNumber } from '../addresses/parseAddress.js';
import { SpotSample } from '../addresses/SpotSample.js';
import { AreaMap } from './AreaMap.js';
import { boxAround } from './box.js';
import { jsonLinesWriter, readJsonLines } from './jsonLines.js';
import { neighbourhoodsOf } from './neighbourhoodsOf.js';

// Mappers put a district in addr:city as often as a city, so only suffixes are trusted.
const AREA_TAGS = [
  'addr:province',
  'addr:city',
  'addr:county',
  'addr:district',
];
const BOUNDARY_LEVELS = ['4', '5', '6', '7'];

const areasTagged = tags => areasNamed(...AREA_TAGS.map(tag => tags[tag]));

function centreOf(points) {
  const [west, south, east, north] = boxAround(points);
  return [(west + east) / 2, (south + north) / 2].map(degrees =>
    Number(degrees.toFixed(6)),
  );
}

/** Gathers an extract's numbered buildings, named roads and neighbourhoods for the address book. */
export function addressCollector(scratchDir) {
  const areaMap = new AreaMap();
  let count = 0;
  const buildings = jsonLinesWriter(path.join(scratchDir, 'buildings'));
  const lines = jsonLinesWriter(path.join(scratchDir, 'lines'));
  const spots = new SpotSample();

  function addBuilding({ type, tags, points }) {
    const areas = areasTagged(tags);
    const [lng, lat] = centreOf(points);
    const road = nameKey(tags['addr:street'] ?? '');
    const number = parseBuildingNumber(tags['addr:housenumber'] ?? '');
    areaMap.addTagged(areas, [lng, lat]);
    if (number && isRoadName(road)) {
      count += 1;
      buildings.write({
        road,
        areas,
        ...number,
        lat,
        lng,
        surveyed: type !== 'node',
      });
    }
  }

  function add(shape) {
    const { type, tags, points, polygons } = shape;
    if (tags['addr:housenumber'] || tags['addr:city']) {
      addBuilding(shape);
    }
    for (const place of neighbourhoodsOf(shape)) {
      const [lng, lat] = centreOf(points);
      spots.add({ ...place, areas: areasTagged(tags), lat, lng });
    }
    if (
      type === 'way' &&
      tags.highway &&
      points.length > 1 &&
      isRoadName(nameKey(tags.name ?? ''))
    ) {
      lines.write({ road: nameKey(tags.name), areas: [], points });
    }
    if (
      tags.boundary === 'administrative' &&
      BOUNDARY_LEVELS.includes(tags.admin_level)
    ) {
      areaMap.addBoundary(areasNamed(tags.name), polygons);
    }
  }

  // Boundaries come last in an extract, so areas are filled in afterwards.
  async function copyWithAreas(rows, file, onRow = () => {}) {
    const final = jsonLinesWriter(file);
    let copied = 0;
    for await (const row of rows) {
      const areas = areaMap.complete(
        row.areas,
        row.points ?? [[row.lng, row.lat]],
      );
      final.write({ ...row, areas });
      copied += 1;
      onRow(copied);
    }
    final.flush();
  }

  /** Writes the region's address files and gives the number of addresses. */
  async function write(paths, onProgress) {
    lines.flush();
    buildings.flush();
    await copyWithAreas(spots, paths.spots);
    await copyWithAreas(readJsonLines(lines.file), paths.lines);
    await copyWithAreas(
      readJsonLines(buildings.file),
      paths.buildings,
      copied => onProgress(copied / count),
    );
    onProgress(1);
    return count;
  }

  return { add, write };
}
