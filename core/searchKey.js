import { getChoseong } from 'es-hangul';

/** Text as searches compare it: case, spaces and hyphens make no difference. */
export const searchable = text =>
  text.normalize('NFC').toLowerCase().replace(/[\s-]/g, '');

/**
 * Everything a product or client can be found by, in one string: its name, the
 * name's initial consonants (ㄷㅂㅂㅅ for 달빛분식) and its codes or numbers.
 * A search matches when this contains `searchable(typed)`.
 */
export const searchKeyOf = (name, ...codes) =>
  [name, getChoseong(name), ...codes].filter(Boolean).map(searchable).join(' ');
