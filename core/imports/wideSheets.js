// Some order sheets have several lines on a row. They are rewritten here with one
// line a row, so that the rest of the reader sees an ordinary table. A moved cell
// remembers its `column`, and rows of one number differ by their `part`.
import { looksLikeDay } from '../sheets/dates.js';
import { labelsIn } from '../sheets/labels.js';
import { isZero } from '../sheets/numbers.js';
import { saysTotal } from '../sheets/totals.js';
import { CLIENT_FIELDS, PRODUCT_FIELDS } from './words.js';

const TITLES = {
  date: '납품일',
  client: '거래처',
  product: '품명',
  qty: '수량',
};

const columnsOf = ({ cells }) =>
  cells.flatMap((cell, column) => (cell ? [column] : []));

const moved = (cells, column) => cells[column] && { ...cells[column], column };

/** A form with its table twice across the page: 품명, 수량, 품명, 수량. */
function splitHalves(header, fieldOf) {
  const fields = header.cells.map(fieldOf);
  const quantities = columnsOf(header).filter(
    column => fields[column] === 'qty',
  );
  const width = quantities[1] - quantities[0];
  const start = fields.findIndex(Boolean);
  const repeats = fields.every(
    (field, column) =>
      column < start + width || field === fields[column - width],
  );
  const isItemsOnly = !fields.some(field => /^(client|date)/.test(field));
  if (quantities.length < 2 || !repeats || !isItemsOnly) {
    return null;
  }
  const halvesOf = ({ cells }) =>
    quantities.map((_, half) =>
      Array.from({ length: start + width }, (__, column) =>
        half === 0 || column >= start
          ? moved(cells, column + half * width)
          : undefined,
      ),
    );
  return { header: halvesOf(header)[0], linesOf: halvesOf };
}

/** What a matrix has a column for: each day or client beside products, each product beside clients. */
function fieldAcross(heads, sideFields, { clients, products }) {
  const areMany = test => heads.filter(test).length > 1;
  const isIn = finder => cell =>
    /\D/.test(cell.text) && finder.byName(cell).length > 0;
  if (sideFields === CLIENT_FIELDS) {
    return areMany(isIn(products)) && 'product';
  }
  return (
    (areMany(looksLikeDay) && 'date') || (areMany(isIn(clients)) && 'client')
  );
}

/** Products or clients down the side, and several columns of quantities. */
function splitMatrix([above, header], sideFields, context) {
  const { fieldOf, meaningOf, products } = context;
  const headOf = column =>
    fieldOf(header.cells[column]) === 'qty'
      ? above?.cells[column]
      : header.cells[column];
  const side = header.cells
    .map(fieldOf)
    .findIndex(field => sideFields.includes(field));
  const across = columnsOf(header).filter(column => {
    const head = headOf(column);
    return column > side && head && !meaningOf(head.text) && !saysTotal(head);
  });
  const field = fieldAcross(across.map(headOf), sideFields, context);
  if (!field) {
    return null;
  }

  const isFigure = column =>
    across.includes(column) || fieldOf(header.cells[column]) === 'qty';
  const lineOf = (cells, head, qty) =>
    Object.assign(
      cells.map((cell, column) => (isFigure(column) ? undefined : cell)),
      { [across[0]]: head, [across[1]]: qty },
    );
  const isProduct = cell => cell && products.byName(cell).length > 0;
  function linesOf({ cells }) {
    const ordered = across.filter(
      column => cells[column] && !isZero(cells[column]),
    );
    if (ordered.length === 0) {
      return cells.some(isProduct) || cells.filter(Boolean).length > 1
        ? []
        : [cells];
    }
    return ordered.every(column =>
      /^\(?[일월화수목금토](요일)?\)?$/.test(cells[column].text),
    )
      ? []
      : ordered.map(column =>
          lineOf(cells, { ...headOf(column), column }, moved(cells, column)),
        );
  }
  return {
    header: lineOf(header.cells, { text: TITLES[field] }, { text: TITLES.qty }),
    linesOf,
  };
}

/** The grid with one line a row. Each header decides anew how the rows under it are split. */
export function unfold(grid, known) {
  const fieldOf = cell => cell && known.meaningOf(cell.text)?.field;
  const context = { ...known, fieldOf };
  let split = null;

  const rows = grid.rows.flatMap((row, index) => {
    const names = fields =>
      row.cells.some(cell => fields.includes(fieldOf(cell)));
    const matrixBeside = fields =>
      splitMatrix([grid.rows[index - 1], row], fields, context);
    if (names(PRODUCT_FIELDS)) {
      split = splitHalves(row, fieldOf) ?? matrixBeside(PRODUCT_FIELDS);
      return { ...row, cells: split?.header ?? row.cells };
    }
    const besideClients = names(CLIENT_FIELDS) && matrixBeside(CLIENT_FIELDS);
    if (besideClients) {
      split = besideClients;
      return { ...row, cells: split.header };
    }
    if (!split || labelsIn(row, context.meaningOf).length > 0) {
      return row;
    }
    return split
      .linesOf(row)
      .filter(cells => cells.some(Boolean))
      .map((cells, part) => ({ ...row, cells, part }));
  });
  return { ...grid, rows, isDelimited: grid.isDelimited && !split };
}
