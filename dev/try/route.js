// npm run -s try:route -- PROBLEM.json…
import { orderStops } from '@dalguji/core/routing/search/orderStops.js';
import { shareStops } from '@dalguji/core/routing/search/shareStops.js';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const time = z.number().min(0).max(1e9);

const problemFile = z
  .object({
    name: z.string().optional(),
    seconds: z.array(z.array(time)).min(1),
    windows: z.array(z.tuple([time, time]).nullable()).optional(),
    vans: z.int().min(1).max(1000).optional(),
    maxStopsPerVan: z.int().min(1).optional(),
    serviceSeconds: time.optional(),
    shiftSeconds: time.optional(),
  })
  .refine(
    ({ seconds }) => seconds.every(row => row.length === seconds.length),
    '`seconds` must be square',
  );

function solve(problem) {
  if (problem.vans) {
    return shareStops(problem);
  }
  // One van ends anywhere, so the way back costs nothing.
  const seconds = problem.seconds.map(row => [0, ...row.slice(1)]);
  return { routes: [orderStops({ ...problem, seconds })], unplaced: [] };
}

function lineFor(file) {
  const problem = problemFile.parse(JSON.parse(readFileSync(file, 'utf8')));
  const start = performance.now();
  const { routes, unplaced } = solve(problem);
  return JSON.stringify({
    name: problem.name ?? path.basename(file, '.json'),
    routes,
    ...(unplaced.length > 0 && { unplaced }),
    ms: Math.round(performance.now() - start),
  });
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: try:route PROBLEM.json…');
  process.exit(2);
}

for (const file of files) {
  try {
    console.log(lineFor(file));
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    console.error(`Cannot route ${file}:\n${reason}`);
    process.exitCode = 1;
  }
}
