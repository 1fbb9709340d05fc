// What a sheet seems to lack may be there under a header word that we do not know.
import { wordOf } from '../sheets/cells.js';
import { looksLikeDay } from '../sheets/dates.js';
import { DATE_WORDS } from './words.js';

// 20270108, or the 46395 that a date turns into when it loses its format.
const DAY_AS_NUMBER = /^(20\d{6}|[45]\d{4})$/;

export const unknownColumns = ({ header }, { meaningOf }) =>
  header.flatMap((cell, column) =>
    cell && !meaningOf(cell.text) ? [column] : [],
  );

/** A column that says only 일자 is the delivery day only if the sheet gives no other. */
export const hasBareDate = ({ header, columns }) =>
  DATE_WORDS.includes(wordOf(header[columns.date]?.text ?? ''));

/** Whether a bare 일자 stands beside an unknown column of days. */
export function hasRivalDate(lines, kind) {
  const [{ table }] = lines;
  const isDay = cell => looksLikeDay(cell) || DAY_AS_NUMBER.test(cell.text);
  const holdsDays = column => {
    const cells = lines.flatMap(({ row }) => row.cells[column] ?? []);
    return cells.length > 0 && cells.every(isDay);
  };
  return hasBareDate(table) && unknownColumns(table, kind).some(holdsDays);
}
