// The one search for products and clients. Each has a search key (core/searchKey.js)
// that holds its name, the name's initial consonants, and its codes.
import { searchable } from '@dalguji/core/searchKey.js';
import {
  canBeChoseong,
  disassemble,
  getChoseong,
  removeLastCharacter,
} from 'es-hangul';
import Fuse from 'fuse.js';

const MAX_TEXT = 60;
export const TYPO_CANDIDATES = 150;
const TYPO_RESULTS = 20;
const TYPO_LETTERS = 10;

const ENDS_IN_HANGUL = /[ㄱ-ㅣ가-힣]$/;
const HAS_LETTERS = /[a-z가-힣]/;

const wordsOf = text => text.split(/\s+/).map(searchable).filter(Boolean);

/** Every word is somewhere in the key, in any order. */
const holdsWords = (alias, words) => ({
  sql: `(${words.map(() => `instr(${alias}.searchKey, ?)`).join(' AND ') || '1'})`,
  params: words,
});

const hasId = (alias, ids) => ({
  sql: `${alias}.id IN (SELECT value FROM json_each(?))`,
  params: [JSON.stringify(ids)],
});

/**
 * The text without the syllable that is still being composed. On the way to
 * 달빛 the box holds 닯 and 달비, and the list should not go blank meanwhile.
 */
function finishedPart(text) {
  if (!ENDS_IN_HANGUL.test(text)) {
    return text;
  }
  const shorter = removeLastCharacter(text);
  const endsInConsonant = shorter.length > 1 && canBeChoseong(shorter.at(-1));
  return endsInConsonant ? shorter.slice(0, -1) : shorter || text;
}

/** The ids of the names closest to what was typed, compared key by key (ㄷㅏㄹ) as slips are made. */
export function nearestByName(candidates, typed) {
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
async function idsOfNearNames(db, table, text) {
  const typed = searchable(text);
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
 * that a search finds. `terms` is its text, or {text, typos} from useSearch.
 */
export async function matching(db, table, terms, alias = table) {
  const text = (terms?.text ?? terms ?? '')
    .slice(0, MAX_TEXT)
    .normalize('NFC')
    .trim();
  const plain = holdsWords(alias, wordsOf(text));
  const isFound =
    text === '' ||
    (await db.first(
      `SELECT 1 FROM ${table} ${alias} WHERE ${alias}.deleted = 0 AND ${plain.sql} LIMIT 1`,
      plain.params,
    ));
  if (isFound) {
    return plain;
  }
  if (terms.typos) {
    return hasId(alias, await idsOfNearNames(db, table, text));
  }
  const isStillTyping = terms.typos === false;
  return isStillTyping ? holdsWords(alias, wordsOf(finishedPart(text))) : plain;
}
