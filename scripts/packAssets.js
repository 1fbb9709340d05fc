// Gradle and Xcode run this to put the fonts and the region's map into the app:
//   node scripts/packAssets.js FOLDER
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { regionPaths } from '../server/src/region/regionPaths.js';
import { writeMapPage } from '../server/src/region/writeMapPage.js';

const root = path.join(import.meta.dirname, '..');
const fonts = JSON.parse(readFileSync(path.join(root, 'fonts.json'), 'utf8'));
const inApp = (...parts) => path.join(process.argv[2], ...parts);

for (const folder of ['fonts', 'map']) {
  rmSync(inApp(folder), { recursive: true, force: true });
}

// Android finds a font by its file's name and iOS by its PostScript name.
for (const [name, file] of Object.entries(fonts)) {
  const source = path.join(root, 'node_modules', file);
  cpSync(source, inApp('fonts', name + path.extname(file)));
}

const { map } = regionPaths();
if (!existsSync(map)) {
  console.error(
    `error: There is no map in ${map}. Run \`npm run dev\` or \`npm run region\` first.`,
  );
  process.exit(1);
}
cpSync(map, inApp('map'), { recursive: true });
// The region may have been built by an earlier release, with that release's page.
await writeMapPage(inApp('map'));
