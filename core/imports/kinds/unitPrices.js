// A unit price is kept without VAT and for one of the product's own unit. A sheet may mean otherwise.
import { unitPrice } from '../../fields.js';
import { wordOf } from '../../sheets/cells.js';
import { isZero, readWon, wonUnitIn } from '../../sheets/numbers.js';
import { assertOwnUnit, unitFor } from '../../sheets/units.js';
import { saysWithVat } from '../conventions.js';
import { YES } from '../words.js';

const PRICE_FIELDS = [
  'buyPrice',
  'sellPrice',
  'finalUnitPrice',
  'sellingUnitPrice',
  'unitCost',
];

const VAT_QUESTION = {
  type: 'choice',
  key: 'vat',
  options: ['takeVatOff', 'asWritten'],
};

/** Whether a cell of the row, such as a Y under 부가세포함여부, says so of this price. */
function isMarkedWithVat(line, field) {
  const otherPrices = PRICE_FIELDS.filter(other => other !== field)
    .map(other => wordOf(line.titleOf(other)))
    .filter(Boolean);
  return line.row.cells.some((cell, column) => {
    const title = wordOf(line.table.header[column]?.text ?? '');
    const mark = wordOf(cell?.text ?? '');
    const isMarked =
      /^(vat|부가세)?포함$/.test(mark) ||
      (/(vat|세)포함/.test(title) && YES.includes(mark));
    return isMarked && !otherPrices.some(other => title.startsWith(other));
  });
}

function includesVat(line, field) {
  const title = line.titleOf(field);
  return (
    saysWithVat(title) ||
    (line.sheet.isWithVat && !/별도|제외|[미불]포함/.test(title)) ||
    isMarkedWithVat(line, field)
  );
}

/** The user says once for a sheet what to do about prices with VAT in them. */
function takesVatOff(line, field, { taxType }) {
  if (
    taxType === 'exempt' ||
    isZero(line.cells[field]) ||
    !includesVat(line, field)
  ) {
    return false;
  }
  const answer = line.sheet.fixes[VAT_QUESTION.key];
  if (!answer) {
    throw line.problem(field, 'imports.saysWithVat', VAT_QUESTION);
  }
  return answer === 'takeVatOff';
}

/** A line's price for a product, {unit, taxType}, or undefined for an empty cell. */
export function optionalPrice(line, field, product) {
  const hasVat = line.has(field) && takesVatOff(line, field, product);
  return line.readOptional(field, { type: 'won', rule: unitPrice }, cell => {
    assertOwnUnit(product, unitFor(product, line.cells.unit?.text));
    // A report in thousands still gives its unit prices in won, so only the header counts.
    const won = readWon(cell, wonUnitIn(line.titleOf(field)));
    return hasVat ? Math.round((won * 10) / 11) : won;
  });
}
