import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives each test an empty folder. Returns a function that makes paths inside it. */
export function scratchFolder() {
  let folder;
  beforeEach(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'dalguji-'));
  });
  afterEach(() => rmSync(folder, { recursive: true }));
  return (...names) => path.join(folder, ...names);
}
