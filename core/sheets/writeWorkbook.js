export const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const MIN_WIDTH = 8;
const MAX_WIDTH = 40;

// The '@' format keeps '00123' and '=1+1' text even after the cell is edited.
function cellOf(value) {
  if (typeof value === 'number') {
    return {
      t: 'n',
      v: value,
      z: Number.isInteger(value) ? '#,##0' : '#,##0.###',
    };
  }
  return value ? { t: 's', v: value, z: '@' } : null;
}

// Hangul is two columns wide; a number needs room for its commas.
const widthOf = value =>
  String(value ?? '').replace(/[^ -~]/g, '..').length +
  (typeof value === 'number' ? 4 : 2);

function columnsToFit(rows) {
  const widths = [];
  for (const row of rows) {
    row.forEach((value, column) => {
      widths[column] = Math.max(widths[column] ?? MIN_WIDTH, widthOf(value));
    });
  }
  return widths.map(width => ({ wch: Math.min(width, MAX_WIDTH) }));
}

// Excel refuses these characters in a sheet's name, and more than 31 of any.
const sheetNameOf = name => name.replace(/[:\\/?*[\]']/g, ' ').slice(0, 31);

/**
 * The bytes of an .xlsx file with these sheets, each {name, rows}. A cell is a
 * number, a string, which is never taken for a formula or a number, or null.
 */
export async function writeWorkbook(sheets) {
  const { utils, write } = await import('xlsx');
  const book = utils.book_new();
  for (const { name, rows } of sheets) {
    const cells = rows.map(row => row.map(cellOf));
    const sheet = utils.aoa_to_sheet(cells, { dense: true });
    sheet['!cols'] = columnsToFit(rows);
    utils.book_append_sheet(book, sheet, sheetNameOf(name));
  }
  return new Uint8Array(
    write(book, { type: 'array', bookSST: true, compression: true }),
  );
}
