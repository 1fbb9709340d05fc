import { fromQty } from '@dalguji/core/amounts.js';
import { daysBetween } from '@dalguji/core/days.js';
import { kinds } from '@dalguji/core/imports/kinds/index.js';
import {
  prepareCatalog,
  previewImport,
} from '@dalguji/core/imports/preview.js';
import { searchKeyOf } from '@dalguji/core/searchKey.js';
import { readGrid } from '@dalguji/core/sheets/readGrid.js';
import { utils, write } from 'xlsx';

export const ORDER_HEADER = ['거래처', '품목코드', '수량', '납품일'];

/** A client or product whose id is its code. */
export const listed = (code, name, fields) => ({
  id: code,
  code,
  name,
  searchKey: searchKeyOf(name, code),
  ...fields,
});

export const CATALOG = {
  today: '2027-01-07',
  clients: [
    listed('A1', '솔밭식당', { type: 'customer' }),
    listed('A2', '별빛 분식', { type: 'customer' }),
    listed('A3', '(주)한들마트', { type: 'both' }),
    listed('0070', 'Café Lumière', { type: 'customer' }),
    listed('A5', '고향집', { type: 'customer' }),
    listed('A6', '고향집', { type: 'customer' }),
    listed('S1', '가람농산', { type: 'supplier' }),
  ],
  products: [
    listed('RICE-20', '쌀 20kg', { unit: '포', buyPrice: 48_000 }),
    listed('SOY-18', '콩기름 18L', { unit: '통', barcode: '8800000000015' }),
    listed('00450', '떡국떡', { unit: '봉', spec: '1kg' }),
    listed('3-4', '대파', { unit: '단' }),
    listed('PORK', '목살', { unit: 'kg' }),
  ],
};

/** A day as Excel stores it: a number with a date format. */
export const dateCell = (day, { date1904, format = 'yyyy-mm-dd' } = {}) => ({
  t: 'n',
  v: daysBetween(date1904 ? '1904-01-01' : '1899-12-30', day),
  z: format,
});

/** A file with these rows. `merges` are ranges such as 'A2:A3'; `hiddenRows` count from 1. */
export function aWorkbook(rows, options = {}) {
  const { bookType = 'xlsx', merges = [], hiddenRows = [], date1904 } = options;
  const sheet = utils.aoa_to_sheet(rows);
  sheet['!merges'] = merges.map(utils.decode_range);
  sheet['!rows'] = [];
  hiddenRows.forEach(number => (sheet['!rows'][number - 1] = { hidden: true }));
  const book = utils.book_new(sheet, '발주');
  book.Workbook = { WBProps: { date1904 } };
  return new Uint8Array(
    write(book, { bookType, type: 'buffer', compression: true }),
  );
}

export const aTextFile = text => new Uint8Array(Buffer.from(text));

/** The preview of some sheets, each rows or bytes. The options are a file's, a workbook's and the catalogue's. */
export function previewOfAll(
  sheets,
  { kind = 'orders', catalog, fixes, layout, ...options } = {},
) {
  const files = sheets.map(sheet => ({
    grid: readGrid(Array.isArray(sheet) ? aWorkbook(sheet, options) : sheet),
    fixes,
    layout,
  }));
  const known = prepareCatalog(kinds[kind], { ...CATALOG, ...catalog });
  return { ...previewImport(kinds[kind], files, known), catalog: known };
}

export const previewOf = (sheet, options) => previewOfAll([sheet], options);

/** An order sheet's good rows, each as 'A1 2027-01-08 RICE-20 2'. */
export const linesOf = (sheet, options) =>
  previewOf(sheet, options).ready.map(({ value }) =>
    [
      value.client.code,
      value.date,
      value.product.code,
      fromQty(value.qty),
    ].join(' '),
  );

/** The problem code of each bad row, by its number. */
export const problemsOf = (sheet, options) =>
  Object.fromEntries(
    previewOf(sheet, options).toFix.map(row => [row.number, row.problem.code]),
  );

/** What a sheet of any other kind would save. New records have the id 'new'. */
export function recordsOf(kind, sheet, options) {
  const { ready, catalog } = previewOf(sheet, { kind, ...options });
  const values = ready.map(row => row.value);
  return kinds[kind].recordsOf(values, { catalog, newId: () => 'new' });
}
