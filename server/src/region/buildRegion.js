import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { loadValhalla } from '../roads/loadValhalla.js';
import { buildGraph } from './buildGraph.js';
import { clipRoads } from './osm/clipRoads.js';
import { regionPaths } from './regionPaths.js';
import { surveyExtract } from './surveyExtract.js';
import { writeMapPage } from './writeMapPage.js';

// The summary goes last: a folder that has one holds a whole region.
const PARTS = ['graph', 'map', 'buildings', 'lines', 'spots', 'summary'];

async function roadsFileOf({ file, box, scratchDir, step }) {
  if (!box) {
    return file;
  }
  const to = path.join(scratchDir, 'roads.osm.pbf');
  await clipRoads({ from: file, to, box, onProgress: step('Clipping roads') });
  return to;
}

async function buildParts(job) {
  const { file, paths, scratchDir, step } = job;
  const survey = await surveyExtract(job);
  await writeMapPage(paths.map);

  const hasGraph = (await loadValhalla()) !== null;
  if (hasGraph) {
    await buildGraph({
      file: await roadsFileOf(job),
      bounds: survey.bounds,
      graphDir: paths.graph,
      scratchDir,
      onProgress: step('Building the road graph'),
    });
  }
  const summary = { extract: path.basename(file), ...survey, hasGraph };
  await writeFile(paths.summary, JSON.stringify(summary, null, 2));
  return summary;
}

async function moveParts(from, to) {
  await rm(to.summary, { force: true });
  for (const part of PARTS) {
    await rm(to[part], { recursive: true, force: true });
    if (existsSync(from[part])) {
      await rename(from[part], to[part]);
    }
  }
}

/**
 * Turns an OpenStreetMap extract, or its part in `box`, into a road graph, address
 * files and a map. A region already there stays as it is unless all of it succeeds.
 * `onProgress` gets {step, done}, with `done` from 0 to 1.
 */
export async function buildRegion({
  file,
  box,
  regionDir,
  onProgress = () => {},
}) {
  function step(name) {
    onProgress({ step: name, done: 0 });
    return done => onProgress({ step: name, done });
  }

  const final = regionPaths(regionDir);
  const scratchDir = path.join(final.root, 'unfinished');
  // An interrupted build leaves its own behind.
  await rm(scratchDir, { recursive: true, force: true });
  await mkdir(scratchDir, { recursive: true });
  try {
    const paths = regionPaths(scratchDir);
    const summary = await buildParts({ file, box, paths, scratchDir, step });
    await moveParts(paths, final);
    return summary;
  } finally {
    await rm(scratchDir, { recursive: true, force: true });
  }
}
