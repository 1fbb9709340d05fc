import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const inProject = (...parts) => path.join(ROOT, ...parts);

/** Where generated files go that can be made again at any time. */
export const inCache = (...parts) =>
  inProject('node_modules/.cache/dalguji', ...parts);

const HERMES_FOLDERS = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** This system's build of a program that one of Hermes's packages ships. */
export const hermesTool = (folder, name) =>
  inProject('node_modules', folder, HERMES_FOLDERS[process.platform], name);
