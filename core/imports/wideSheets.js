// Some sheets have several lines on a row. They are rewritten here with one line a
// row, so that the rest of the reader sees an ordinary table. A moved cell
// remembers its `column`, and rows of one number differ by their `part`.
// A line's figure is its quantity or, in a price list, its price.
import { looksLikeDay } from '../sheets/dates.js';
import { labelsIn } from '../sheets/labels.js';
import { isZero } from '../sheets/numbers.js';
import { saysTotal } from '../sheets/totals.js';
import { isUnit } from '../sheets/units.js';
import { CLIENT_FIELDS, PRODUCT_FIELDS } from './words.js';

const TITLES = {
  date: '납품일',
  client: '거래처',
  product: '품명',
  qty: '수량',
  finalUnitPrice: '최종단가',
};

const WEEKDAY = /^\(?[일월화수목금토](요일)?\)?$/;

// A web form's answers have a column for each row of its grid: '주문 수량 [대파]'.
const GRID_ROW = /^[^[]*수량[^[]*\[(.+)\]$/;

const columnsOf = ({ cells }) =>
  cells.flatMap((cell, column) => (cell ? [column] : []));

const moved = (cells, column) => cells[column] && { ...cells[column], column };

const isIn = finder => cell =>
  /\D/.test(cell.text) && finder.byName(cell).length > 0;

/** Whether a header has a column for each of several clients. */
export const namesClients = ({ cells }, { clients }) =>
  cells.filter(Boolean).filter(isIn(clients)).length > 1;

/** A form with its table twice across the page: 품명, 수량, 품명, 수량. */
function splitHalves(header, { fieldOf, figureFields }) {
  const fields = header.cells.map(fieldOf);
  const figures = columnsOf(header).filter(
    column => fields[column] === figureFields[0],
  );
  const width = figures[1] - figures[0];
  const start = fields.findIndex(Boolean);
  const repeats = fields.every(
    (field, column) =>
      column < start + width || field === fields[column - width],
  );
  const isItemsOnly = !fields.some(field => /^(client|date)/.test(field));
  if (figures.length < 2 || !repeats || !isItemsOnly) {
    return null;
  }
  const halvesOf = ({ cells }) =>
    figures.map((_, half) =>
      Array.from({ length: start + width }, (__, column) =>
        half === 0 || column >= start
          ? moved(cells, column + half * width)
          : undefined,
      ),
    );
  return { header: halvesOf(header)[0], linesOf: halvesOf };
}

/** What stands over a column of figures, with the `unit` parted from '대파(단)'. */
function headOf([above, header], column, { isFigure, products }) {
  const own = header.cells[column];
  const [, gridRow] = GRID_ROW.exec(own.text) ?? [];
  const named = gridRow && !isUnit(gridRow) && { text: gridRow };
  const head = named || (isFigure(own) ? above?.cells[column] : own);
  const [, name, unit] = /^(.+?) ?\(([^()]+)\)$/.exec(head?.text ?? '') ?? [];
  return unit && isUnit(unit) && !products.has(head)
    ? { text: name, unit, column }
    : head && { ...head, column };
}

/** What a matrix has a column for: each day or client beside products, each product beside clients. */
function fieldAcross(heads, sideFields, { clients, products }) {
  const areMany = test => heads.filter(test).length > 1;
  if (sideFields === CLIENT_FIELDS) {
    return areMany(isIn(products)) ? 'product' : null;
  }
  if (areMany(looksLikeDay)) {
    return 'date';
  }
  return areMany(isIn(clients)) ? 'client' : null;
}

/** The figure under a head, in the head's unit unless it has its own. */
function figureUnder({ column, unit }, cells) {
  const figure = moved(cells, column);
  return unit && /^[\d,.]+$/.test(figure.text)
    ? { text: figure.text + unit, column }
    : figure;
}

/** Products or clients down the side, and several columns of figures. */
function splitMatrix(top, sideFields, context) {
  const { fieldOf, isFigure, meaningOf, fields, figureFields, products } =
    context;
  const [, header] = top;
  const side = header.cells.findIndex(cell =>
    sideFields.includes(fieldOf(cell)),
  );
  const heads = columnsOf(header)
    .filter(column => column > side)
    .map(column => headOf(top, column, context))
    .filter(head => head && !meaningOf(head.text) && !saysTotal(head));
  const field = fieldAcross(heads, sideFields, context);
  if (!fields.includes(field)) {
    return null;
  }

  // The first two columns of figures are reused for a line's head and figure.
  const headColumns = heads.map(head => head.column);
  const figureColumns = columnsOf(header).filter(
    column => headColumns.includes(column) || isFigure(header.cells[column]),
  );
  function lineOf(cells, head, figure) {
    const line = cells.map((cell, column) =>
      figureColumns.includes(column) ? undefined : cell,
    );
    line[headColumns[0]] = head;
    line[headColumns[1]] = figure;
    return line;
  }

  function linesOf({ cells }) {
    const filled = heads.filter(
      ({ column }) => cells[column] && !isZero(cells[column]),
    );
    if (filled.length === 0) {
      const [first, second] = cells.filter(Boolean);
      const mayBeHeading = !second && products.byName(first).length === 0;
      return mayBeHeading ? [cells] : [];
    }
    return filled.every(({ column }) => WEEKDAY.test(cells[column].text))
      ? []
      : filled.map(head => lineOf(cells, head, figureUnder(head, cells)));
  }

  const titles = [field, figureFields[0]].map(name => ({ text: TITLES[name] }));
  return { header: lineOf(header.cells, ...titles), linesOf };
}

/** The grid with one line a row. Each header decides anew how the rows under it are split. */
export function unfold(grid, kind, known) {
  const fieldOf = cell => cell && kind.meaningOf(cell.text)?.field;
  const isFigure = cell => kind.figureFields.includes(fieldOf(cell));
  const context = { ...kind, ...known, fieldOf, isFigure };
  let split = null;

  const rows = grid.rows.flatMap((row, index) => {
    const names = fields =>
      row.cells.some(cell => fields.includes(fieldOf(cell)));
    const matrixBeside = fields =>
      splitMatrix([grid.rows[index - 1], row], fields, context);
    if (names(PRODUCT_FIELDS)) {
      split = splitHalves(row, context) ?? matrixBeside(PRODUCT_FIELDS);
      return { ...row, cells: split?.header ?? row.cells };
    }
    const besideClients = names(CLIENT_FIELDS) && matrixBeside(CLIENT_FIELDS);
    if (besideClients) {
      split = besideClients;
      return { ...row, cells: split.header };
    }
    if (!split || labelsIn(row, kind.meaningOf).length > 0) {
      return row;
    }
    return split
      .linesOf(row)
      .filter(cells => cells.some(Boolean))
      .map((cells, part) => ({ ...row, cells, part }));
  });
  return { ...grid, rows, isDelimited: grid.isDelimited && !split };
}
