// People write a client or a day once and leave the cells under it empty. They
// also forget cells. A sheet's own habit tells which of the two a blank is.
import { hasBareDate } from './unknownColumns.js';
import { CLIENT_FIELDS, PRODUCT_FIELDS } from './words.js';

const DITTO =
  /^(〃|″|"|”|''|,,|↑|상동|동상|동일|위와 ?(같음|동일)|ditto|same)$/i;

const clientText = cells =>
  (cells.client?.text ?? '') + (cells.clientCode?.text ?? '');

const dateText = cells => cells.date?.text ?? '';

/** How often the sheet leaves a value out, writes a new one, and spells the same one out again. */
function habitOf(lines, textOf, sameOrderAs) {
  const habit = { blank: 0, written: 0, repeated: 0 };
  lines.forEach(({ cells }, index) => {
    const above = lines[index - 1]?.cells;
    const text = textOf(cells);
    const isSpelledOut = () =>
      !DITTO.test(text) && !Object.values(cells).some(cell => cell.isMerged);
    if (!text) {
      habit.blank += 1;
    } else if (!above || text !== textOf(above)) {
      habit.written += 1;
    } else if (isSpelledOut() && sameOrderAs(cells, above)) {
      habit.repeated += 1;
    }
  });
  return habit;
}

function habitsOf(lines) {
  const client = habitOf(
    lines,
    clientText,
    (a, b) => !a.date || dateText(a) === dateText(b),
  );
  const date = habitOf(
    lines,
    dateText,
    (a, b) => !clientText(a) || clientText(a) === clientText(b),
  );
  const anyDate = habitOf(lines, dateText, () => true);
  return {
    writesClientOnce: client.blank > client.repeated,
    writesDateOncePerClient:
      date.blank > date.repeated &&
      (client.repeated === 0 || date.blank > anyDate.repeated),
    writesDateOnce: anyDate.repeated === 0 && anyDate.blank > anyDate.written,
  };
}

function withoutDittos(cells, above) {
  const filled = { ...cells };
  for (const field of Object.keys(cells)) {
    if (DITTO.test(cells[field].text) && above?.[field]) {
      filled[field] = above[field];
    }
  }
  return filled;
}

/** The lines of a plain list, in which only a ditto mark repeats the cell above it. */
export function fillDittos(lines) {
  let above;
  return lines.map(line => {
    above = withoutDittos(line.cells, above);
    return { ...line, cells: above };
  });
}

function fillLine(line, { above, runsOn, statedClient, statedDate, habits }) {
  const cells = withoutDittos(line.cells, above);
  if (!clientText(cells) && runsOn && habits.writesClientOnce) {
    CLIENT_FIELDS.forEach(field => (cells[field] = above[field]));
  }
  if (statedClient) {
    cells.client = statedClient;
  }
  if (!cells.date || (statedDate && hasBareDate(line.table))) {
    const isSameClient = runsOn && clientText(cells) === clientText(above);
    const follows =
      habits.writesDateOnce || (isSameClient && habits.writesDateOncePerClient);
    cells.date = statedDate ?? (follows ? above?.date : undefined);
  }
  return { row: line.row, table: line.table, cells };
}

/** A row that gives only the client and the day of the lines under it. */
const introduces = ({ cells }, next) =>
  Boolean(next) &&
  Boolean(clientText(cells)) &&
  [...PRODUCT_FIELDS, 'qty'].every(field => !cells[field]) &&
  (!clientText(next.cells) || Boolean(next.cells.client?.isMerged));

/**
 * The lines of all blocks, each with the client and day that the sheet means for it.
 * One that is left with no client has the nearest line that has one, as `namedAbove`.
 */
export function fillDown(blocks) {
  const habits = habitsOf(blocks.flatMap(block => block.lines));
  const filled = [];
  let above;
  let namedAbove;
  for (const block of blocks) {
    const namesClients = block.lines.some(line => clientText(line.cells));
    const statedClient = namesClients ? null : block.client;
    block.lines.forEach((line, index) => {
      const runsOn = Boolean(above) && (index > 0 || block.isContinued);
      const complete = fillLine(line, {
        above,
        runsOn,
        habits,
        statedClient,
        statedDate: block.date,
      });
      above = complete.cells;
      namedAbove = clientText(above) ? complete : runsOn && namedAbove;
      if (!introduces(line, block.lines[index + 1])) {
        complete.namedAbove = namedAbove;
        filled.push(complete);
      }
    });
  }
  return filled;
}
