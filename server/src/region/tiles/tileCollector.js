// A country's features do not fit in memory at once. They are first sorted into
// sheets on disk, each the area of one large tile, and then cut a sheet at a time.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { jsonLinesWriter, readJsonLines } from '../jsonLines.js';
import { cutTiles, MAX_ZOOM } from './cutTiles.js';
import { nameOfTile, tilesOver } from './tilesOver.js';

// The zooms that are cut from one sheet; the first is the sheet's own.
const SHEET_ZOOMS = [
  [6, 7, 8],
  [9, 10],
  [11, 12, 13, MAX_ZOOM],
];

async function featuresOf({ writer }) {
  const features = [];
  writer.flush();
  for await (const feature of readJsonLines(writer.file)) {
    features.push(feature);
  }
  return features;
}

/** Gathers GeoJSON features and writes them as the map's tiles. */
export function tileCollector(scratchDir) {
  const sheets = new Map();

  function sheetAt(parent, zooms) {
    const name = nameOfTile(parent);
    if (!sheets.has(name)) {
      sheets.set(name, {
        parent,
        zooms,
        writer: jsonLinesWriter(path.join(scratchDir, name)),
      });
    }
    return sheets.get(name);
  }

  function add(feature, box) {
    for (const zooms of SHEET_ZOOMS) {
      if (feature.properties.minZoom <= zooms.at(-1)) {
        tilesOver(box, zooms[0]).forEach(tile =>
          sheetAt(tile, zooms).writer.write(feature),
        );
      }
    }
  }

  /**
   * Writes the tiles over `bounds` and gives their number. A page opened from a file
   * may load scripts but fetch nothing, so each tile is a script.
   */
  async function write(mapDir, bounds, onProgress) {
    const save = (name, script) =>
      writeFile(path.join(mapDir, 'tiles', `${name}.js`), script);
    await mkdir(path.join(mapDir, 'tiles'), { recursive: true });

    const tiles = [];
    for (const [index, sheet] of [...sheets.values()].entries()) {
      const features = await featuresOf(sheet);
      for (const { name, bytes } of cutTiles(features, sheet, bounds)) {
        const base64 = Buffer.from(bytes).toString('base64');
        await save(name, `REGION.loaded['${name}'] = '${base64}';\n`);
        tiles.push(name);
      }
      onProgress((index + 1) / sheets.size);
    }
    const region = { bounds, maxZoom: MAX_ZOOM, tiles, loaded: {} };
    await save('index', `const REGION = ${JSON.stringify(region)};\n`);
    return tiles.length;
  }

  return { add, write };
}
