import { disassemble } from 'es-hangul';
import Fuse from 'fuse.js';
import { searchable } from '../searchKey.js';

const SHORTLIST = 30;
const MAX_TEXT_LENGTH = 40;

// Letter by letter, 싱당 is one slip away from 식당 rather than half the word.
const lettersOf = text => disassemble(searchable(text ?? ''));

/** Fuse is too slow for a whole catalogue on a phone: it gets the likeliest few. */
function shortlist({ records, isUsable }, typed) {
  const size = typed.length > 3 ? 2 : 1;
  const pieces = Array.from({ length: typed.length - size + 1 }, (_, start) =>
    typed.slice(start, start + size),
  );
  const sharedWith = ({ searchKey }) =>
    pieces.filter(piece => searchKey?.includes(piece)).length;
  return records
    .filter(isUsable)
    .map(record => ({ record, shared: sharedWith(record) }))
    .filter(({ shared }) => shared >= pieces.length / 3)
    .sort((a, b) => b.shared - a.shared)
    .slice(0, SHORTLIST)
    .map(({ record }) => record);
}

/**
 * The clients or products that mistyped text most resembles: several if they do so
 * equally, as two branches of one chain. They are offered, never assumed.
 */
export function nearestMatches(finder, text) {
  const typed = searchable(text).slice(0, MAX_TEXT_LENGTH);
  if (!typed) {
    return [];
  }
  const fuse = new Fuse(shortlist(finder, typed), {
    keys: ['code', 'name'].map(name => ({
      name,
      getFn: record => lettersOf(record[name]),
    })),
    threshold: 0.34,
    ignoreLocation: true,
    ignoreFieldNorm: true,
    includeScore: true,
  });
  const found = fuse.search(lettersOf(typed));
  return found
    .filter(({ score }) => score === found[0].score)
    .map(({ item }) => item);
}
