// A layout says where a sheet's table is: {headerRow, columns}, the header's row
// number in Excel (0 if there is none) and each field's column index. One
// that a person has seen `isConfirmed`; one that was found may have `disputed` fields.
import { wordOf } from './cells.js';
import { MAX_SIGNATURE_LENGTH } from './limits.js';

/** How many filled rows from the top a header is looked for. */
export const HEADER_SEARCH_ROWS = 50;

/** The cell that stands in a column of a row, or is merged across it. */
const cellOver = (row, column) =>
  row?.cells.find(
    (cell, start) =>
      cell && start <= column && column < start + (cell.span ?? 1),
  );

/** A bare 코드 that starts a pair of columns belongs to the name after it: 코드, 거래처명. */
function ownerOfCode(cells, column, meaningOf) {
  const startsPair =
    /^(코드|code)$/i.test(cells[column]?.text) &&
    !meaningOf(cells[column - 1]?.text ?? '')?.field;
  return startsPair && cells[column + 1]?.text.replace(/(명|name)$/i, '');
}

/** What each cell of a row would mean as a header: '코드' under '거래처' is 거래처코드. */
function meaningsIn(rows, index, meaningOf) {
  const { number, cells } = rows[index];
  const above = rows[index - 1]?.number === number - 1 ? rows[index - 1] : null;
  const below = rows[index + 1]?.cells ?? [];
  const width = Math.max(cells.length, below.length, above?.cells.length ?? 0);

  const meanings = Array.from({ length: width }, (_, column) => {
    // 수량 merged over 박스 and 낱개 heads both columns, not just the first.
    const cell = below[column] ? cellOver(rows[index], column) : cells[column];
    const own = cell?.text ?? '';
    // A form's 납품일자 that happens to stand over the column No does not head it.
    const group = wordOf(own) !== 'no' && cellOver(above, column)?.text;
    const owner = ownerOfCode(cells, column, meaningOf);
    const meaning =
      (group && (meaningOf(group + own) ?? meaningOf(own + group))) ||
      (owner && meaningOf(owner + own)) ||
      (own && meaningOf(own));
    return { ...meaning, column, isOwn: Boolean(own) };
  }).filter(meaning => meaning.field);
  return meanings.some(meaning => meaning.isOwn) ? meanings : [];
}

/**
 * Of the columns whose headers mean one field, those that could be it: the
 * surest words among the filled columns, and only one of a set of copies.
 */
function rivalsAmong(meanings, body) {
  if (meanings.length === 1) {
    return meanings;
  }
  const contentOf = ({ column }) =>
    body.map(row => row.cells[column]?.text ?? '').join('\n');
  const filled = meanings.filter(meaning => contentOf(meaning).trim());
  const candidates = filled.length > 0 ? filled : meanings;
  const surest = Math.min(...candidates.map(meaning => meaning.rank));
  const rivals = candidates.filter(meaning => meaning.rank === surest);
  return [...new Map(rivals.map(rival => [contentOf(rival), rival])).values()];
}

/** The layout if this row is the header. A field with two likely columns gets neither. */
export function layoutAt(rows, index, meaningOf) {
  const meanings = meaningsIn(rows, index, meaningOf);
  const layout = { headerRow: rows[index].number, columns: {}, disputed: [] };
  for (const field of new Set(meanings.map(meaning => meaning.field))) {
    const rivals = rivalsAmong(
      meanings.filter(meaning => meaning.field === field),
      rows.slice(index + 1),
    );
    if (rivals.length === 1) {
      layout.columns[field] = rivals[0].column;
    } else {
      layout.disputed.push(field);
    }
  }
  return layout;
}

/** The needs, each a list of fields of which one will do, that no column meets. */
export const unmetNeeds = (needs, columns) =>
  needs.filter(fields => fields.every(field => columns[field] === undefined));

/** What a header is known by when the same kind of sheet comes again. */
export const signatureOf = row =>
  Array.from(row.cells, cell => (cell ? wordOf(cell.text) || cell.text : ''))
    .join('|')
    .replace(/\|+$/, '')
    .slice(0, MAX_SIGNATURE_LENGTH);

function rememberedLayout(top, remembered) {
  for (const row of remembered.length > 0 ? top : []) {
    const signature = signatureOf(row);
    const known = remembered.find(layout => layout.header === signature);
    if (known) {
      return {
        headerRow: row.number,
        columns: known.columns,
        isConfirmed: true,
      };
    }
  }
  return null;
}

/** With too few known words to go by, the header is the first wide row, if it is all words. */
function likeliestLayout(top, meaningOf) {
  const widthOf = row => row.cells.filter(Boolean).length;
  const widest = Math.max(...top.map(widthOf));
  const index = top.findIndex(row => widthOf(row) > widest / 2);
  const hasFigures = top[index].cells.some(
    cell => cell && /^[\d\s.,/:-]+$/.test(cell.text),
  );
  return hasFigures
    ? { headerRow: 0, columns: {}, disputed: [] }
    : layoutAt(top, index, meaningOf);
}

/**
 * Finds the header under whatever titles a sheet has: a row that a user has
 * pointed out before, or else the first row that names the most of what is needed.
 */
export function findLayout({ rows }, { meaningOf, needs }, remembered = []) {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const known = rememberedLayout(top, remembered);
  if (known) {
    return known;
  }

  const scoreOf = ({ columns, disputed }) => {
    const named = [...Object.keys(columns), ...disputed];
    const met = needs.filter(fields => fields.some(f => named.includes(f)));
    return { met: met.length, named: named.length - disputed.length / 2 };
  };
  let best = { met: 0, named: 1 };
  for (const [index, row] of top.entries()) {
    const isSecondRow = row.number - 1 === best.layout?.headerRow;
    // Once a header has all that is needed, only its own second row can better it.
    if (best.met === needs.length && !isSecondRow) {
      break;
    }
    const layout = layoutAt(rows, index, meaningOf);
    const { met, named } = scoreOf(layout);
    if (met > best.met || (met === best.met && named > best.named)) {
      best = { met, named, layout };
    }
  }
  return best.layout ?? likeliestLayout(top, meaningOf);
}
