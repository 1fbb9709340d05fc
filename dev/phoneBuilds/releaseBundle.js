import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { reactNative } from '../metro.js';
import { hermesTool, ROOT } from '../paths.js';

const NEVER_SHIPPED = [
  'dev/',
  'test/',
  'bench/',
  'server/',
  'node_modules/react-dom/',
  'node_modules/react-native-web/',
  'node_modules/sql.js/',
];

// Those of React Native's Gradle plugin.
const HERMES_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];

const mustNotShip = file =>
  file.endsWith('.test.js') ||
  NEVER_SHIPPED.some(folder => file.startsWith(folder));

const megabytes = bytes => `${(bytes.length / 1e6).toFixed(2)} MB`;

function modulesIn(sourceMap) {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  return sources.map(source => path.relative(ROOT, source));
}

/** Bundles and compiles the app as a release build does, and looks inside. */
export async function checkReleaseBundle(platform, folder) {
  const bundle = path.join(folder, `${platform}.js`);
  await reactNative(
    'bundle',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', 'index.js', '--bundle-output', bundle],
    ...['--sourcemap-output', `${bundle}.map`],
  );
  const modules = modulesIn(`${bundle}.map`);
  assert.ok(modules.includes('src/App.js'), 'The app is not in the bundle.');
  assert.deepEqual(modules.filter(mustNotShip), []);

  const hermesc = hermesTool('hermes-compiler/hermesc', 'hermesc');
  const output = `${bundle}.hbc`;
  execFileSync(hermesc, [...HERMES_FLAGS, '-out', output, bundle]);
  const bytecode = readFileSync(output);
  console.log(
    `${platform}: ${modules.length} modules, ${megabytes(bytecode)} of Hermes bytecode, ${megabytes(gzipSync(bytecode))} gzipped`,
  );
}
