import { Problem } from '../Problem.js';
import { monthAndDayOf } from './dates.js';
import { plain } from './cells.js';

const NUMBER =
  /^([+-]?)((?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d*)?(?:e[+-]?\d+)?|\.\d+) ?\(?([a-z]\/[a-z]|[a-z가-힣]*)[.)]?$/;

// 10², ½ and ① would pass for other digits once their width is normalised.
const DIGIT_LOOKALIKES = /[²³¹¼-¾\u2070-\u209f\u2150-\u215f\u2460-\u24ff]/;

// Nobody writes 1.2 as 1.200 by hand, but the point lies next to the comma.
const POINT_FOR_COMMA = /^[1-9]\d{0,2}\.\d\d0$/;

/** Whether a column gives every number three decimals, as some ERP systems do. */
export const hasFixedDecimals = cells =>
  cells.length > 1 && cells.every(cell => /\.\d{3}$/.test(cell.text));

/** A cell's {number, unit}: '1,200', '２４', '3 박스', '₩5,000', and '(500)' or '△500' below zero. */
export function readNumber(cell, { fixedDecimals } = {}) {
  if (monthAndDayOf(cell)) {
    throw new Problem('imports.becameDate');
  }
  if (Number.isFinite(cell.number)) {
    return { number: cell.number, unit: '' };
  }
  const text = plain(cell.text)
    .replace(/[₩\\] ?|^(krw|[x×]) ?|\.-$/g, '')
    .replace(/^\(([\d,.]+)\)$|^[△▲] ?/, '-$1');
  const [, sign, digits, unit] = NUMBER.exec(text) ?? [];
  if (!digits || DIGIT_LOOKALIKES.test(cell.text)) {
    throw new Problem('imports.notANumber');
  }
  if (POINT_FOR_COMMA.test(digits) && !fixedDecimals) {
    throw new Problem('imports.numberAmbiguous');
  }
  return { number: Number(sign + digits.replace(/,/g, '')), unit };
}

const WON_UNITS = new Map([
  ...['원', 'won', 'krw'].map(word => [word, 1]),
  ['천원', 1000],
  ['만원', 10_000],
  ['백만원', 1_000_000],
]);

/** The 천원 of a header or a title such as '(단위: 천원)'. */
export const wonUnitIn = (text = '') =>
  /(?:^|[^\d])((?:백만|천|만)원)/.exec(text.replace(/ /g, ''))?.[1];

/**
 * Whole won, from a cell in its own unit or else the sheet's. A fraction that a
 * formula left, such as a price ÷ 1.1, is rounded.
 */
export function readWon(cell, sheetUnit = '원') {
  if (cell.number === undefined && /^\D*\d{1,3}\.\d{3}원?$/.test(cell.text)) {
    throw new Problem('imports.numberAmbiguous');
  }
  const { number, unit } = readNumber(cell);
  const size = WON_UNITS.get(unit || sheetUnit);
  if (!size) {
    throw new Problem('imports.notANumber');
  }
  const won = Math.round(Math.abs(number * size));
  return number < 0 && won > 0 ? -won : won;
}

/** How people write "nothing", also as an account's '₩ -' or the '- -' of an empty phone number. */
export const isDash = ({ text }) =>
  text.endsWith('-') && /^[₩￦\\]?[- ]+$/.test(text);

/** Nothing ordered, in stock or owed is written 0 or as a dash. */
export const isZero = cell =>
  Boolean(cell) &&
  (isDash(cell) || /^[₩￦\\]? ?0(\.0+)?(e\+?0+)? ?원?$/i.test(cell.text));
