import { execFile } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import { promisify, stripVTControlCharacters } from 'node:util';
import { inCache, inProject, ROOT } from './paths.js';

const CLI = inProject('node_modules/react-native/cli.js');
const CONFIG = ['--config', inProject('dev/metro.config.cjs')];
const PREVIEW_ENTRY = 'dev/preview/main';
const BUILT_PREVIEW = inCache('preview.js');

// React's debug build explains its errors and warns, but draws at half the speed.
const DEBUG = Boolean(process.env.PREVIEW_DEBUG);

/** Runs a command of React Native's CLI and gives what it printed. */
export async function reactNative(...args) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [CLI, ...args],
    { cwd: ROOT, maxBuffer: Infinity },
  ).catch(({ stderr }) => {
    throw new Error(`react-native ${args[0]} failed:\n${stderr}`);
  });
  return stdout;
}

/** The preview's bundle from a running Metro. Throws Metro's own build error. */
export async function fetchPreview(metroUrl) {
  const response = await fetch(
    `${metroUrl}/${PREVIEW_ENTRY}.bundle?platform=web&dev=${DEBUG}&minify=false`,
    { headers: { 'Accept-Encoding': 'identity' } },
  );
  if (!response.ok) {
    const { message } = await response.json();
    throw new Error(stripVTControlCharacters(message));
  }
  return Buffer.from(await response.arrayBuffer());
}

/** Builds the preview once for tests, unless METRO_URL names a running Metro. */
export async function preparePreview() {
  if (process.env.METRO_URL) {
    await fetchPreview(process.env.METRO_URL);
    return;
  }
  await mkdir(inCache(), { recursive: true });
  await reactNative(
    'bundle',
    ...CONFIG,
    ...['--platform', 'web', '--dev', DEBUG, '--minify', false],
    ...['--entry-file', `${PREVIEW_ENTRY}.js`],
    ...['--bundle-output', BUILT_PREVIEW],
  );
}

export const readPreparedPreview = () =>
  process.env.METRO_URL
    ? fetchPreview(process.env.METRO_URL)
    : readFile(BUILT_PREVIEW);
