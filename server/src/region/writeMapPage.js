import { copyFile, cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const { resolve } = createRequire(import.meta.url);

/** The builds that the two libraries publish for a page's script tags. */
const libraryFiles = () => [
  resolve('leaflet/dist/leaflet.js'),
  resolve('leaflet/dist/leaflet.css'),
  path.join(resolve('protomaps-leaflet'), '../../protomaps-leaflet.js'),
];

/** Puts the page that draws the map beside its tiles. */
export async function writeMapPage(mapDir) {
  await cp(fileURLToPath(new URL('page', import.meta.url)), mapDir, {
    recursive: true,
  });
  for (const file of libraryFiles()) {
    await copyFile(file, path.join(mapDir, path.basename(file)));
  }
}
