import { addDays, dayOf, daysBetween, isDay, weekdayOf } from '../days.js';
import { Problem } from '../Problem.js';
import { plain } from './cells.js';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAYS = [
  ...'일월화수목금토',
  ...'sun mon tue wed thu fri sat'.split(' '),
];

const MONTH_NAME = new RegExp(`(${MONTHS.join('|')})[a-z]*`);
const WEEKDAY =
  /[([] ?([일월화수목금토])(?:요일)? ?[)\]]|([일월화수목금토])요일| ([월화수목금토])(?= |$)|\(?\b(sun|mon|tue|wed|thu|fri|sat)[a-z]*\b\)?/;
const ZONED_TIME = /^(\d{4}-\d\d-\d\d)t[\d:.]+(z|[+-]\d\d:\d\d)$/;
const TIME_OF_DAY =
  /(오전|오후|새벽|아침|저녁|[ t]\d{1,2}(:\d\d| ?시)|\b[ap]m\b)([\d:~ 시분초반중-]|\.\d{3,}|\.0|[ap]m|이?전)*$/;

// An ERP numbers a day's slips: '2027/01/08 -1'.
const SLIP_NUMBER = /^(\d{2,4}\/\d\d\/\d\d) ?-\d+$/;

const HANJA = { 年: '년', 月: '월', 日: '일' };

/**
 * The day that Excel means by a number: days since its 1900 or, on old Macs,
 * its 1904 start. Null for a time of day or a number that is no day of our era.
 */
export function dayOfSerial(serial, date1904) {
  if (!(serial >= 20_000 && serial < 73_000)) {
    return null;
  }
  const start = date1904 ? '1904-01-01' : '1899-12-30';
  // A formula can leave midnight a rounding error short of its day.
  return addDays(start, Math.floor(serial + 1e-6));
}

const dayFrom = (year, month, day) =>
  [String(year).padStart(4, '20'), month, day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');

/** A day written without its year is the one nearest to today. */
function nearestDay(month, day, today) {
  const year = Number(today.slice(0, 4));
  const distance = candidate => Math.abs(daysBetween(today, candidate));
  return [year, year + 1, year - 1]
    .map(candidate => dayFrom(candidate, month, day))
    .filter(candidate => isDay(candidate) && distance(candidate) <= 183)
    .slice(0, 1);
}

function readingsOfDigits(digits, { today, date1904 }) {
  if (/^\d{5}(\.\d+)?$/.test(digits)) {
    return [dayOfSerial(Number(digits), date1904)];
  }
  const withoutTime = digits.replace(/^(\d{8})(\d{4}|\d{6})$/, '$1');
  const [, year, month, day] =
    /^(\d{4}|\d\d)?(\d\d)(\d\d)$/.exec(withoutTime) ?? [];
  return year ? [dayFrom(year, month, day)] : nearestDay(month, day, today);
}

function readingsWithMonthName(text, { today }) {
  const [name, short] = MONTH_NAME.exec(text);
  const month = MONTHS.indexOf(short) + 1;
  const rest = text
    .replace(name, ' ')
    .replace(/(\d)(st|nd|rd|th)/, '$1')
    .replace(/^(\d{4})(\W.*)/, '$2 $1');
  const [, day, year] = /^\W*(\d\d?)(?:\W+(\d{4}|\d\d))?\W*$/.exec(rest) ?? [];
  return year ? [dayFrom(year, month, day)] : nearestDay(month, day, today);
}

function readingsOfParts(text, { today, dateOrder }) {
  const parts = text.replace(/ ?일$/, '').split(/ ?[-./년월] ?| /);
  if (!parts.every(part => /^\d{1,4}$/.test(part))) {
    return [];
  }
  const [first, second, third] = parts;
  if (parts.length === 2) {
    // Excel takes 1.10 for a number and shortens it to 1.1.
    const days = /^\d+\.[123]$/.test(text) ? [second, `${second}0`] : [second];
    return days.flatMap(day => nearestDay(first, day, today));
  }
  if (parts.length !== 3) {
    return [];
  }
  const yearsAway = Math.abs(Number(today.slice(2, 4)) - Number(first));
  const isYearFirst =
    first.length === 4 || (third.length <= 2 && yearsAway <= 10);
  if (isYearFirst) {
    return [dayFrom(first, second, third)];
  }
  const readings = {
    monthFirst: dayFrom(third, first, second),
    dayFirst: dayFrom(third, second, first),
  };
  return dateOrder ? [readings[dateOrder]] : Object.values(readings);
}

/** 'monthFirst' or 'dayFirst', if a column gives that away: 1/19/2027 tells how to read 1/8/2027. */
export function dateOrderOf(cells) {
  const dates = cells
    .map(cell => /^(\d\d?)[-./](\d\d?)[-./]\d{4}/.exec(cell.text))
    .filter(Boolean);
  const isDayFirst = dates.some(([, first]) => Number(first) > 12);
  const isMonthFirst = dates.some(([, , second]) => Number(second) > 12);
  if (isDayFirst === isMonthFirst) {
    return null;
  }
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Every day that the text can be taken to mean. */
function readingsOf(text, context) {
  if (/^\d+$|^\d{5}\.\d+$/.test(text)) {
    return readingsOfDigits(text, context);
  }
  return MONTH_NAME.test(text)
    ? readingsWithMonthName(text, context)
    : readingsOfParts(text, context);
}

/**
 * The day in a cell of a date column, however it is written: '2027.1.8.',
 * '1월 8일(금) 오전', 270108. The context is {today, date1904, dateOrder}.
 */
export function readDay(cell, context) {
  if (cell.day) {
    return cell.day;
  }
  const written = plain(cell.text).replace(/[年月日]/g, sign => HANJA[sign]);
  if (isDay(ZONED_TIME.exec(written)?.[1]) && Date.parse(cell.text)) {
    return dayOf(cell.text);
  }

  const weekday = WEEKDAY.exec(written)?.slice(1).find(Boolean);
  const text = written
    .replace(SLIP_NUMBER, '$1')
    .replace(WEEKDAY, ' ')
    .replace(/ ?(까지|납품|배송|입고|도착)/g, '')
    .replace(TIME_OF_DAY, '')
    .replace(/^[\s,'’‘]+|[\s,.]+$/g, '');
  const days = [...new Set(readingsOf(text, context))].filter(isDay);
  const fitting = days.filter(
    day => !weekday || weekdayOf(day) === WEEKDAYS.indexOf(weekday) % 7,
  );

  if (fitting.length > 1) {
    throw new Problem('imports.dateAmbiguous');
  }
  if (fitting.length === 0) {
    throw new Problem(days.length ? 'imports.wrongWeekday' : 'imports.badDate');
  }
  return fitting[0];
}

/**
 * The month and day of a cell that Excel made a date of, which it does to a
 * code such as 1-2. Saved as CSV, that date reads '01월 02일' or '2-Jan'.
 */
export function monthAndDayOf({ text, day }) {
  const figures = day
    ? /-(\d\d)-(\d\d)$/.exec(day)
    : /^(\d\d)월 (\d\d)일$/.exec(text);
  if (figures) {
    return figures.slice(1).map(Number);
  }
  const named = /^(\d\d?)-([A-Z][a-z]{2})$/.exec(text);
  const month = named && MONTHS.indexOf(named[2].toLowerCase()) + 1;
  return month ? [month, Number(named[1])] : null;
}

/** Whether a cell outside any date column is meant as a day, be it a good one or not. */
export const looksLikeDay = cell =>
  /^\d{1,4} ?[-./년월] ?\d{1,2}(?![\da-z]|-\d{3})/i.test(cell.text);
