// What a Korean keyboard leaves in a search box, as patterns for SQLite's GLOB.
import { searchable } from '@dalguji/core/searchKey.js';
import {
  canBeChoseong,
  canBeJungseong,
  combineCharacter,
  disassemble,
  disassembleCompleteCharacter,
  getChoseong,
} from 'es-hangul';

const MAX_TEXT = 60;

// Typing the initials ㅂ and ㅅ can join them into ㅄ.
const JOINED_CONSONANTS = /[ㄳㄵㄶㄺ-ㅀㅄ]/g;
// The dots that a 천지인 keypad shows on the way to a vowel.
const VOWEL_STROKES = /[\u318d\u119e\u11a2]/g;

export const wordsOf = text =>
  text
    .slice(0, MAX_TEXT)
    .replace(JOINED_CONSONANTS, joined => disassemble(joined))
    .replace(VOWEL_STROKES, '')
    .split(/\s+/)
    .map(searchable)
    .filter(Boolean);

export const mixesInitials = word =>
  /[ㄱ-ㅎ]/.test(word) && /[^ㄱ-ㅎ]/.test(word);

/** Unicode orders syllables by initial, vowel and final, so these are one range. */
const syllables = (initial, firstVowel, lastVowel) =>
  `${combineCharacter(initial, firstVowel)}-${combineCharacter(initial, lastVowel, 'ㅎ')}`;

function letterPattern(letter) {
  if (canBeChoseong(letter)) {
    return `[${letter}${syllables(letter, 'ㅏ', 'ㅣ')}]`;
  }
  return '*?['.includes(letter) ? `[${letter}]` : letter;
}

/** A word in which a lone consonant stands for any syllable that it begins: 달ㅂ fits 달빛. */
export const patternOf = word => [...word].map(letterPattern).join('');

/**
 * A word whose last syllable is still being composed: on the way to 달빛 the box
 * holds 닯 and 달비. That syllable counts for its initial only, or, when it is
 * all there is to go by, for its initial and vowel (and ㅗ may yet become ㅘ or ㅚ).
 * Null for a word that does not end in a syllable.
 */
export function unfinishedPatternOf(word) {
  const last = disassembleCompleteCharacter(word.at(-1));
  if (!last) {
    return null;
  }
  const { choseong: initial, jungseong: vowel } = last;
  if (word.length > 1) {
    return patternOf(word.slice(0, -1) + initial);
  }
  const longestVowel = canBeJungseong(`${vowel}ㅣ`) ? `${vowel}ㅣ` : vowel;
  return `[${syllables(initial, vowel, longestVowel)}]`;
}

const letterAfter = letter => String.fromCodePoint(letter.codePointAt(0) + 1);

/** The stretch of sorted names, as [from, before], that has all those which may begin with the text. */
export function namesBeginningLike(text) {
  const [letter] = text;
  const initial = getChoseong(letter);
  return canBeChoseong(initial)
    ? [
        combineCharacter(initial, 'ㅏ'),
        letterAfter(combineCharacter(initial, 'ㅣ', 'ㅎ')),
      ]
    : [letter.toUpperCase(), letterAfter(letter)];
}
