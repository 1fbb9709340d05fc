import { wordOf } from '../sheets/cells.js';
import { NO } from './words.js';

const CANCELLED =
  /^((주문|발주) ?)?(취소|반품)(됨)?$|^(cancell?ed|void|returned)$/i;
const RETIRED =
  /^((사용|판매|거래) ?(중지|중단|종료|안 ?함)|미사용|단종|폐업)$/;
const IN_USE_TITLE = /^((사용|판매|거래)(여부|유무)|사용|사용구분|active)$/;

const says = ({ cells }, words) =>
  cells.some(cell => cell && words.test(cell.text));

const deniesUse = ({ row, table }) =>
  row.cells.some(
    (cell, column) =>
      cell &&
      NO.includes(cell.text.toLowerCase()) &&
      IN_USE_TITLE.test(wordOf(table.header[column]?.text ?? '')),
  );

/** Why a row may not be what it seems, by problem code. */
const DOUBTS = {
  'imports.hiddenRow': ({ row }) => row.isHidden,

  // In a CSV, 1,200 without quotes is two cells, and pushes the rest along.
  'imports.extraCells': ({ row, table, sheet }) =>
    sheet.isDelimited &&
    table.header.length > 0 &&
    row.cells.slice(table.header.length).some(Boolean),

  'imports.saysCancelled': ({ row }) => says(row, CANCELLED),

  'imports.saysRetired': (line, kind) =>
    kind.addsNames && (says(line.row, RETIRED) || deniesUse(line)),

  // '채소류' between full rows of a product list is a heading, not a product.
  'imports.onlyAName': ({ row, sheet }, kind) =>
    kind.addsNames &&
    sheet.hasFullRows &&
    row.cells.filter(Boolean).length === 1,
};

/** A row in doubt waits for the user to say "import it anyway". */
export function assertTrusted(line, kind) {
  const code = Object.keys(DOUBTS).find(doubt => DOUBTS[doubt](line, kind));
  if (code && !line.sheet.fixes[line.ownKey('row')]) {
    throw line.problem('row', code, { type: 'accept' });
  }
}
