// The one search for products and clients. Each has a search key (core/searchKey.js)
// that holds its name, the name's initial consonants, and its codes.
import { searchable } from '@dalguji/core/searchKey.js';
import { disassemble, getChoseong, hasBatchim } from 'es-hangul';
import Fuse from 'fuse.js';
import {
  mixesInitials,
  patternOf,
  unfinishedPatternOf,
  wordsOf,
} from './searchPatterns.js';

const MANY = 100;
const TYPO_CANDIDATES = 150;
const TYPO_RESULTS = 20;
const TYPO_LETTERS = 10;

const HAS_LETTERS = /[a-z가-힣]/;

const EVERYTHING = { sql: '1', params: [] };

const fits = (alias, pattern) => ({
  sql: `${alias}.searchKey GLOB ?`,
  params: [`*${pattern}*`],
  pattern,
});

// The key spells its initials out, so only a mixed word needs the slower pattern.
const holds = (alias, word) =>
  mixesInitials(word)
    ? fits(alias, patternOf(word))
    : {
        sql: `instr(${alias}.searchKey, ?)`,
        params: [word],
        pattern: patternOf(word),
      };

const allOf = conditions => ({
  sql: `(${conditions.map(({ sql }) => sql).join(' AND ')})`,
  params: conditions.flatMap(({ params }) => params),
  pattern: conditions.map(({ pattern }) => pattern).join(''),
});

/** The ways to read the word that is being typed, strictest first. */
function readingsOf(alias, word) {
  const unfinished = unfinishedPatternOf(word);
  if (!unfinished) {
    return [holds(alias, word)];
  }
  // Looking for the initial first keeps most names away from the slow pattern.
  const hasInitial = holds(alias, getChoseong(word.at(-1)));
  const loosely = {
    ...allOf([hasInitial, fits(alias, unfinished)]),
    pattern: unfinished,
  };
  // Some name nearly always has 다 in it, which must not hide 달빛 for a key press.
  const isBarelyBegun = word.length === 1 && !hasBatchim(word);
  return isBarelyBegun ? [loosely] : [holds(alias, word), loosely];
}

const hasId = (alias, ids) => ({
  sql: `${alias}.id IN (SELECT value FROM json_each(?))`,
  params: [JSON.stringify(ids)],
});

/** The ids of the names closest to what was typed, compared key by key (ㄷㅏㄹ) as slips are made. */
function nearestByName(candidates, typed) {
  const spellings = candidates.map(({ name }) => disassemble(searchable(name)));
  return new Fuse(spellings, { threshold: 0.26, ignoreLocation: true })
    .search(disassemble(typed), { limit: TYPO_RESULTS })
    .map(({ refIndex }) => candidates[refIndex].id);
}

/**
 * The ids of names that are a slip away from the text. Fuse is too slow for a
 * whole catalogue on a phone, so SQL first picks the names that share most of
 * the text's letters.
 */
async function idsOfNearNames(db, table, typed) {
  if (typed.length < 2 || !HAS_LETTERS.test(typed)) {
    return [];
  }
  const letters = [...typed].slice(0, TYPO_LETTERS);
  const pairs = letters
    .slice(1)
    .map((letter, index) => letters[index] + letter);
  const pieces = [
    ...new Set([...letters, ...pairs, getChoseong(typed)]),
  ].filter(Boolean);
  const shared = pieces.map(() => '(instr(searchKey, ?) > 0)').join(' + ');
  const candidates = await db.all(
    `SELECT id, name FROM ${table} WHERE deleted = 0
     ORDER BY ${shared} DESC LIMIT ${TYPO_CANDIDATES}`,
    pieces,
  );
  return nearestByName(candidates, typed);
}

/**
 * A WHERE condition, as {sql, params}, for the rows of 'products' or 'clients'
 * that `terms` ({text, typos} from useSearch) finds. It takes the strictest
 * reading that finds anything: as typed, as still being typed, or as mistyped.
 * With the first two comes that reading of the text as a GLOB `pattern`.
 */
export async function matching(db, table, terms, alias = table) {
  const words = wordsOf(terms?.text ?? terms ?? '');
  if (words.length === 0) {
    return EVERYTHING;
  }
  const finished = words.slice(0, -1).map(word => holds(alias, word));
  for (const ending of readingsOf(alias, words.at(-1))) {
    const condition = allOf([...finished, ending]);
    const found = await db.all(
      `SELECT ${alias}.id FROM ${table} ${alias}
       WHERE ${alias}.deleted = 0 AND ${condition.sql} LIMIT ${MANY}`,
      condition.params,
    );
    if (found.length > 0) {
      // A few are named outright, which spares the caller a second pass over every name.
      const ids = found.map(row => row.id);
      return ids.length < MANY
        ? { ...condition, ...hasId(alias, ids) }
        : condition;
    }
  }
  const nearIds = terms.typos
    ? await idsOfNearNames(db, table, words.join(''))
    : [];
  return hasId(alias, nearIds);
}
