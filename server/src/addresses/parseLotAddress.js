import { fromTopArea, readingsOf, tidied, wordsOf } from './addressText.js';

// 31, 31-5, 31의 5 or 31번지 5호. Hillsides have numbers of their own, marked 산.
const LOT =
  /(?<hill>산)?\s?(?<main>\d{1,4})(?:\s?(?:[-의]|번지(?=\s?\d+호))\s?(?<sub>\d{1,4}))?/;

// After these the digits were part of a name (태평로 1가), a block, a floor or a room.
const NOT_A_LOT =
  /[\d.·]|\s?-\s?\d|가동|\s?[가동층](?![가-힣])|(?<!번지\s?\d+)호/;

const LOT_AFTER_NAME = new RegExp(
  `(?<=[동가리로])[\\s,]*${LOT.source}(?!${NOT_A_LOT.source})`,
);

// Province, city, district, township and village, with room for stray spaces.
const MOST_WORDS = 8;

const lotOf = ({ hill = '', main, sub }) =>
  Number(sub) > 0
    ? `${hill}${Number(main)}-${Number(sub)}`
    : `${hill}${Number(main)}`;

/** A lot's number on its own, as '31', '31-5' or '산12', or null. */
export function parseLotNumber(text) {
  const match = LOT.exec(tidied(text));
  return match && match[0] === match.input ? lotOf(match.groups) : null;
}

/**
 * Every {areas, name, lot} that a lot-number address could mean, the narrowest place
 * first. Only a name that stands straight before the number has a `lot`.
 */
export function parseLotAddress(text) {
  const address = tidied(text);
  const match = LOT_AFTER_NAME.exec(address);
  const words = fromTopArea(wordsOf(address.slice(0, match?.index)));

  const readings = [];
  for (let end = Math.min(words.length, MOST_WORDS); end > 0; end -= 1) {
    const lot = match && end === words.length ? lotOf(match.groups) : null;
    for (const reading of readingsOf(words.slice(0, end))) {
      readings.push({ ...reading, lot });
    }
  }
  return readings;
}
