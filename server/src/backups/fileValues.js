import { JSONParser, TokenType } from '@streamparser/json';
import { Problem } from '@dalguji/core/Problem.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { MAX_BACKUP_BYTES, MAX_JSON_BYTES, MAX_JSON_DEPTH } from '../limits.js';
import { headerFields } from './format.js';

const PATHS = [...Object.keys(headerFields.shape), 'records.*.*', 'checksum'];

// The largest and deepest row is a refused action, which was once a request.
const MAX_ROW_BYTES = 1.5 * MAX_JSON_BYTES;
const MAX_DEPTH = 2 * MAX_JSON_DEPTH;

const NESTING = {
  [TokenType.LEFT_BRACE]: 1,
  [TokenType.LEFT_BRACKET]: 1,
  [TokenType.RIGHT_BRACE]: -1,
  [TokenType.RIGHT_BRACKET]: -1,
};

export const backupTooLarge = () => new HttpProblem(413, 'backup.tooLarge');

function createParser(onValue) {
  const paths = PATHS.map(path => `$.${path}`);
  const parser = new JSONParser({ paths, keepStack: false });
  let depth = 0;
  parser.onToken = ({ token }) => {
    depth += NESTING[token] ?? 0;
    if (depth > MAX_DEPTH) {
      throw new RangeError('Nested too deeply');
    }
  };
  parser.onValue = ({ key, value, stack }) =>
    onValue(
      stack.length === 1
        ? { name: key, value }
        : { name: 'records', collection: stack[2].key, value },
    );
  return parser;
}

/**
 * What a backup file holds, in its order: `{name, value}` for a top-level member,
 * and `{name: 'records', collection, value}` for each row. `offset` is about how
 * far into the file it lies.
 */
export async function* fileValues(chunks) {
  const found = [];
  let offset = 0;
  let lastFoundAt = 0;
  const parser = createParser(item => {
    found.push({ ...item, offset });
    lastFoundAt = offset;
  });
  const unreadable = code =>
    new Problem(lastFoundAt > 0 ? code : 'backup.notABackup');

  for await (const chunk of chunks) {
    offset += chunk.length;
    if (offset > MAX_BACKUP_BYTES) {
      throw backupTooLarge();
    }
    try {
      parser.write(chunk);
    } catch {
      throw unreadable('backup.damaged');
    }
    if (offset - lastFoundAt > MAX_ROW_BYTES) {
      throw unreadable('backup.damaged');
    }
    yield* found.splice(0);
  }
  if (!parser.isEnded) {
    throw unreadable('backup.truncated');
  }
}
