import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { inProject } from './paths.js';

const sourcesIn = folder =>
  readdirSync(inProject(folder), { recursive: true })
    .filter(file => path.extname(file) && !file.endsWith('.test.js'))
    .sort()
    .map(file => readFileSync(inProject(folder, file), 'utf8'));

/** A short name that changes with the code in `folders`, for what is made from it. */
export const sourceHash = folders =>
  createHash('sha256')
    .update(folders.flatMap(sourcesIn).join('\n'))
    .digest('hex')
    .slice(0, 12);
