// A reading is one way to understand a search box: a WHERE condition as
// {sql, params}, and the text that it looks for as a GLOB `pattern`.
import { getChoseong, hasBatchim } from 'es-hangul';
import {
  mixesInitials,
  patternOf,
  unfinishedPatternOf,
} from './searchPatterns.js';

// A pattern is slow, so only names with the word's initials are tried against it.
// One letter spans no space, so the name will do for it, and is shorter than the key.
function fits(alias, word, pattern) {
  const column = word.length === 1 ? 'name' : 'searchKey';
  return {
    sql: `instr(${alias}.searchKey, ?) AND ${alias}.${column} GLOB ?`,
    params: [getChoseong(word), `*${pattern}*`],
    pattern,
  };
}

// The key spells its initials out, so only a mixed word needs a pattern.
const holds = (alias, word) =>
  mixesInitials(word)
    ? fits(alias, word, patternOf(word))
    : {
        sql: `instr(${alias}.searchKey, ?)`,
        params: [word],
        pattern: patternOf(word),
      };

const allOf = readings => ({
  sql: `(${readings.map(({ sql }) => sql).join(' AND ')})`,
  params: readings.flatMap(({ params }) => params),
  pattern: readings.map(({ pattern }) => pattern).join(''),
});

function readingsOfLast(alias, word) {
  const unfinished = unfinishedPatternOf(word);
  if (!unfinished) {
    return [holds(alias, word)];
  }
  const loosely = fits(alias, word, unfinished);
  // Some name nearly always has 다 in it, which must not hide 달빛 for a key press.
  const isBarelyBegun = word.length === 1 && !hasBatchim(word);
  return isBarelyBegun ? [loosely] : [holds(alias, word), loosely];
}

/** The readings of one or more words, strictest first: as typed, then as still being typed. */
export function readingsOf(alias, words) {
  const finished = words.slice(0, -1).map(word => holds(alias, word));
  return readingsOfLast(alias, words.at(-1)).map(last =>
    allOf([...finished, last]),
  );
}
