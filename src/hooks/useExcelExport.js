import { Problem } from '@dalguji/core/Problem.js';
import {
  writeWorkbook,
  XLSX_TYPE,
} from '@dalguji/core/sheets/writeWorkbook.js';
import { useDb } from './useDb.js';
import { useShareFile } from './useShareFile.js';

// A phone builds the whole workbook in memory.
const MAX_ROWS = 50_000;

/** A sheet's rows: a header, then one for each record. A column is [title, record => cell]. */
export const tableOf = (columns, records) => [
  columns.map(([title]) => title),
  ...records.map(record => columns.map(([, cellOf]) => cellOf(record))),
];

/** Shares sheets, each {name, rows}, as one Excel file. */
export function useShareWorkbook() {
  const shareFile = useShareFile();
  return async (name, sheets) =>
    shareFile({
      name: `${name}.xlsx`,
      bytes: await writeWorkbook(sheets),
      type: XLSX_TYPE,
    });
}

/** Shares every row of a list's paged query as an Excel file. */
export function useExcelExport() {
  const db = useDb();
  const shareWorkbook = useShareWorkbook();
  return async function exportList({ name, query, args, columns }) {
    const everything = { ...args, limit: MAX_ROWS + 1, offset: 0 };
    const records = await db.read(reader => query(reader, everything));
    if (records.length > MAX_ROWS) {
      throw new Problem('reports.tooManyRows', { max: MAX_ROWS });
    }
    await shareWorkbook(name, [{ name, rows: tableOf(columns, records) }]);
  };
}
