const CANCELLED =
  /^((주문|발주) ?)?(취소|반품)(됨)?$|^(cancell?ed|void|returned)$/i;
const WITH_VAT = /^(vat|부가세)? ?포함$/i;

const says = ({ cells }, words) =>
  cells.some(cell => cell && words.test(cell.text));

/** Why a row may not be what it seems, by problem code. */
const DOUBTS = {
  'imports.hiddenRow': ({ row }) => row.isHidden,

  // In a CSV, 1,200 without quotes is two cells, and pushes the rest along.
  'imports.extraCells': ({ row, table, sheet }) =>
    sheet.isDelimited &&
    table.header.length > 0 &&
    row.cells.slice(table.header.length).some(Boolean),

  'imports.saysCancelled': ({ row }) => says(row, CANCELLED),

  'imports.saysWithVat': ({ row }, kind) =>
    kind.hasPrices && says(row, WITH_VAT),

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
