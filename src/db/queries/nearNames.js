import { searchable } from '@dalguji/core/searchKey.js';
import { disassemble, getChoseong } from 'es-hangul';
import Fuse from 'fuse.js';

const CANDIDATES = 150;
const RESULTS = 20;
const LETTERS = 10;

const HAS_LETTERS = /[a-z가-힣]/;

/** The text's letters, its pairs of neighbouring letters, and its initials. */
function piecesOf(typed) {
  const letters = [...typed].slice(0, LETTERS);
  const pairs = letters
    .slice(1)
    .map((letter, index) => letters[index] + letter);
  const pieces = new Set([...letters, ...pairs, getChoseong(typed)]);
  return [...pieces].filter(Boolean);
}

/** The ids of the closest names, compared key by key (ㄷㅏㄹ) as slips are made. */
function nearestOf(candidates, typed) {
  const spellings = candidates.map(({ name }) => disassemble(searchable(name)));
  return new Fuse(spellings, { threshold: 0.26, ignoreLocation: true })
    .search(disassemble(typed), { limit: RESULTS })
    .map(({ refIndex }) => candidates[refIndex].id);
}

/**
 * The ids of names that are a slip away from the text. Fuse is too slow for a
 * whole catalogue on a phone, so SQL first picks the names that share most of
 * the text's letters.
 */
export async function idsOfNearNames(db, table, typed) {
  if (typed.length < 2 || !HAS_LETTERS.test(typed)) {
    return [];
  }
  const pieces = piecesOf(typed);
  const shared = pieces.map(() => '(instr(searchKey, ?) > 0)').join(' + ');
  const candidates = await db.all(
    `SELECT id, name FROM ${table} WHERE deleted = 0
     ORDER BY ${shared} DESC LIMIT ${CANDIDATES}`,
    pieces,
  );
  return nearestOf(candidates, typed);
}
