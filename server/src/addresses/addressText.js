// What road-name and lot-number addresses share: areas, and then a name.
import { areasOf, TOP_AREA } from './areas.js';

const RUN_TOGETHER = new RegExp(
  `(${TOP_AREA.source})?(.{2,4}?시)?(.{1,4}?[군구])?(.+)`,
);

/** A name without what people spell differently: spaces, dots and case. */
export const nameKey = name =>
  name
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^가-힣A-Z\d]/g, '');

/** An address with plain dashes and spaces, and without its bracketed remarks. */
export const tidied = text =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\(\s*지하\s*\)/g, ' 지하 ')
    .replace(/\([^()]*\)|\[[^[\]]*\]/g, ' ')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[\s\p{C}]+/gu, ' ')
    .trim();

export const wordsOf = text => text.split(/[\s,:)]+/).filter(Boolean);

export const isTopArea = word => TOP_AREA.exec(word)?.[0] === word;

/** The words from the province or big city on, without a name typed before it. */
export const fromTopArea = words =>
  words.slice(Math.max(0, words.findIndex(isTopArea)));

const cutsOf = words =>
  words.map((_, cut) => ({
    areas: words.slice(0, cut).flatMap(areasOf),
    name: nameKey(words.slice(cut).join('')),
  }));

/**
 * Spaces do not show where a name begins (남대문 시장길, 서울중구을지로), so this lists every
 * {areas, name} that words could mean, the longest name first, for the address book to settle.
 */
export function readingsOf(words) {
  const pieces = RUN_TOGETHER.exec(words.join('')).slice(1).filter(Boolean);
  return [...cutsOf(words), ...cutsOf(pieces)];
}
