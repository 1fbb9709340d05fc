import { appendFileSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';

const BUFFERED_ROWS = 500;

/** Starts a file of one JSON value a line, so that rows need not stay in memory. */
export function jsonLinesWriter(file) {
  const lines = [];
  const flush = () => appendFileSync(file, lines.splice(0).join(''));
  writeFileSync(file, '');
  return {
    file,
    flush,
    write(row) {
      if (lines.push(`${JSON.stringify(row)}\n`) === BUFFERED_ROWS) {
        flush();
      }
    },
  };
}

export async function* readJsonLines(file) {
  const handle = await open(file);
  try {
    for await (const line of handle.readLines()) {
      yield JSON.parse(line);
    }
  } finally {
    await handle.close();
  }
}
