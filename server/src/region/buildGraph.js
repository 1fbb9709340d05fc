import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { valhallaConfig } from '../roads/valhallaConfig.js';
import { writeOsm } from './osm/writeOsm.js';
import { RegionError } from './RegionError.js';

// Each thread holds its own tiles, so memory grows with their number.
const THREADS = 2;

// The builder logs the time of each stage as it ends.
const STAGE_END = /\[TIMING\]/;
const STAGES = 32;

/** The package's `valhalla` command, wherever npm has put it. */
async function valhallaCommand() {
  const home = path.dirname(
    createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
  );
  const { bin } = JSON.parse(await readFile(path.join(home, 'package.json')));
  return path.join(home, bin.valhalla);
}

async function runValhalla(args, onLine = () => {}) {
  const child = spawn(process.execPath, [await valhallaCommand(), ...args]);
  let lastLine = '';
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => {
      lastLine = line;
      onLine(line);
    });
  }
  const [code] = await once(child, 'close');
  if (code !== 0) {
    throw new RegionError(`Valhalla's ${args[0]} failed: ${lastLine}`);
  }
}

/**
 * Valhalla learns the side of the road from the country, and assumes the left
 * without one. An extract seldom holds the whole border, so it is given a
 * rectangle of Korea around the region.
 */
function countryAround([west, south, east, north]) {
  const corners = [
    [west - 1, south - 1],
    [east + 1, south - 1],
    [east + 1, north + 1],
    [west - 1, north + 1],
  ];
  return [
    ...corners.map(([lon, lat], index) => ({
      type: 'node',
      id: index + 1,
      lon,
      lat,
    })),
    { type: 'way', id: 1, refs: [1, 2, 3, 4, 1] },
    {
      type: 'relation',
      id: 1,
      members: [{ type: 'way', ref: 1, role: 'outer' }],
      tags: {
        type: 'boundary',
        boundary: 'administrative',
        admin_level: '2',
        name: 'South Korea',
        'ISO3166-1': 'KR',
      },
    },
  ];
}

/** Builds Valhalla's road graph from an extract whose roads lie in `bounds`. */
export async function buildGraph({
  file,
  bounds,
  graphDir,
  scratchDir,
  onProgress,
}) {
  const configFile = path.join(scratchDir, 'valhalla.json');
  const countryFile = path.join(scratchDir, 'country.osm.pbf');
  const config = valhallaConfig(graphDir);
  config.logging = { type: 'std_out', color: false };
  config.mjolnir.admin = path.join(scratchDir, 'country.sqlite');
  config.mjolnir.concurrency = THREADS;
  await writeFile(configFile, JSON.stringify(config));
  await writeOsm(countryFile, [countryAround(bounds)]);
  await runValhalla(['build_admins', '-c', configFile, countryFile]);

  let stages = 0;
  await runValhalla(
    ['build_tiles', '-c', configFile, path.resolve(file)],
    line => {
      if (STAGE_END.test(line)) {
        stages += 1;
        onProgress(Math.min(0.99, stages / STAGES));
      }
    },
  );
  onProgress(1);
}
