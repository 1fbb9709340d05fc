// A sheet can state a client or a day outside its columns: in a label above the
// table, or in a heading row over each block of lines.
import { looksLikeDay } from '../sheets/dates.js';
import { isRemark } from '../sheets/remarks.js';

const DECORATION =
  /^[■□●○◆◇▶▷※*<[【-]+ ?|^\d+[.)] |[>\]】]$| ?(발 ?주 ?서|주 ?문 ?서|단 ?가 ?표)$/g;

const PAGE_NUMBER = /^- ?\d+ ?-$|^\d+ \/ \d+$|^(page|페이지) ?\d/i;

const undecorated = cell => ({
  ...cell,
  text: cell.text.replace(DECORATION, ''),
});

function loneCell({ cells }) {
  const filled = cells.filter(Boolean);
  return filled.length === 1 ? filled[0] : null;
}

/** What a row of one cell names: a 'product', a 'client', a 'date', something 'other', or nothing. */
function topicOf(entry, cell, { products, clients }) {
  const name = undecorated(cell);
  const isWords = /\D/.test(name.text);
  const mayBeCode = cell !== entry.cells?.date && /^\d+-\d+$/.test(cell.text);
  if (entry.type === 'line' && products.byName(cell).length > 0) {
    return 'product';
  }
  if (isWords && clients.byName(name).length > 0) {
    return 'client';
  }
  if (looksLikeDay(name) && !mayBeCode) {
    return 'date';
  }
  return isWords ? 'other' : null;
}

function withHeading(entry, catalog) {
  const mayBeHeading =
    ['line', 'aside'].includes(entry.type) && entry.labels.length === 0;
  const cell = mayBeHeading && loneCell(entry.row);
  if (!cell || cell === entry.cells?.qty) {
    return entry;
  }
  if (PAGE_NUMBER.test(cell.text)) {
    return { ...entry, type: 'aside' };
  }
  const heading = {
    topic: topicOf(entry, cell, catalog),
    cell: undecorated(cell),
    isRemark: isRemark(cell),
  };
  return { ...entry, heading };
}

/** Cuts a sheet into blocks, each some lines and the rows between them and the block before. */
function blocksOf(entries, isHeading) {
  const blocks = [{ gap: [], lines: [] }];
  for (const entry of entries) {
    const block = blocks[blocks.length - 1];
    if (entry.type === 'line' && !isHeading(entry)) {
      block.lines.push(entry);
    } else if (block.lines.length === 0) {
      block.gap.push(entry);
    } else {
      blocks.push({ gap: [entry], lines: [] });
    }
  }
  return blocks;
}

const labelled = (gap, test) =>
  gap.flatMap(entry => entry.labels.filter(test)).map(label => label.cell);

const headed = (gap, topic) =>
  gap
    .filter(entry => entry.heading?.topic === topic)
    .map(entry => entry.heading);

const cellsOf = headings => headings.map(heading => heading.cell);

/** The client that a gap states: a cell, null if it is unclear, undefined if it says nothing. */
function clientIn(gap, { clients }, mayBeClient) {
  const labels = labelled(gap, ({ field }) => field.startsWith('client'));
  const known = [...labels, ...cellsOf(headed(gap, 'client'))].filter(
    cell => clients.byName(cell).length > 0,
  );
  if (known.length > 0) {
    const [narrowest] = known.sort(
      (a, b) => clients.byName(a).length - clients.byName(b).length,
    );
    const [client] = clients.byName(narrowest);
    return known.every(cell => clients.byName(cell).includes(client))
      ? narrowest
      : null;
  }
  if (labels.length > 0) {
    return labels[0];
  }
  // A heading that names nobody we know must not hand its lines to the client above.
  const stranger = mayBeClient ? headed(gap, 'other').pop() : undefined;
  return stranger && (stranger.isRemark ? null : stranger.cell);
}

/** A bare '일자' or a lone date over the table is the day the sheet was written. */
function dateIn(gap, hasDateHeadings) {
  const labels = labelled(
    gap,
    ({ field, rank }) => field === 'date' && rank === 0,
  );
  const cells = hasDateHeadings
    ? [...labels, ...cellsOf(headed(gap, 'date')).slice(-1)]
    : labels;
  return new Set(cells.map(cell => cell.text)).size > 1 ? null : cells[0];
}

/**
 * What is stated holds until the next statement. One that stands alone holds for
 * the whole sheet, even from under the table. Several that start under it hold
 * for nothing, since each could belong to the block above or below.
 */
function spread(statements, hasFooter) {
  const made = statements.filter(cell => cell !== undefined);
  const endsInOne =
    hasFooter && statements[statements.length - 1] !== undefined;
  if (statements[0] === undefined && endsInOne) {
    return statements.map(() => (made.length === 1 ? made[0] : null));
  }
  let current = null;
  return statements.map(
    cell => (current = cell === undefined ? current : cell),
  );
}

/** The sheet's blocks of lines, each with the `client` and `date` cells stated for it. */
export function readBlocks(sorted, catalog) {
  const entries = sorted.map(entry => withHeading(entry, catalog));
  const isItem = entry => entry.type === 'line' && !entry.heading;
  const body = entries.slice(
    entries.findIndex(entry => entry.type !== 'aside'),
    entries.map(isItem).lastIndexOf(true) + 1,
  );
  const hasClientHeadings = headed(body, 'client').length > 0;
  const hasDateHeadings = headed(body, 'date').length > 0;

  const blocks = blocksOf(entries, ({ heading, cells }) => {
    const mayNameClient = hasClientHeadings || cells.client || cells.clientCode;
    return heading?.topic === 'other'
      ? mayNameClient
      : heading?.topic === 'client' || heading?.topic === 'date';
  });
  const startsTable = (gap, index) =>
    index > 0 && gap.some(entry => entry.type === 'header');

  const clients = blocks.map(({ gap, lines }, index) =>
    clientIn(
      gap,
      catalog,
      lines.length > 0 && (hasClientHeadings || startsTable(gap, index)),
    ),
  );
  const dates = blocks.map(({ gap, lines }) =>
    dateIn(gap, hasDateHeadings && lines.length > 0),
  );
  const hasFooter = blocks[blocks.length - 1].lines.length === 0;
  const client = spread(clients, hasFooter);
  const date = spread(dates, hasFooter);

  return blocks.map(({ gap, lines }, index) => ({
    lines,
    client: client[index],
    date: date[index],
    // Only an empty row or a page's repeated header lets a client run on.
    isContinued: gap.every(
      entry =>
        entry.type !== 'total' &&
        !entry.heading?.topic &&
        entry.labels.length === 0,
    ),
  }));
}
