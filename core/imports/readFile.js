import { Problem } from '../Problem.js';
import { findLayout, unmetNeeds } from '../sheets/header.js';
import { MAX_ROWS, tooManyRows } from '../sheets/limits.js';
import { hasFixedDecimals } from '../sheets/numbers.js';
import { attempt, Line } from './Line.js';
import { readLines } from './readLines.js';

/** Rows that may not be what they seem wait for the user to say "take it as it is". */
function assertTrusted(line, grid) {
  const { row, table, sheet } = line;
  const fix = { type: 'accept', key: line.ownKey('row') };
  if (sheet.fixes[fix.key]) {
    return;
  }
  if (row.isHidden) {
    throw line.problem('row', 'imports.hiddenRow', fix);
  }
  // In a CSV, 1,200 without quotes is two cells, and pushes the rest along.
  const width = table.header.length;
  if (grid.isDelimited && width > 0 && row.cells.length > width) {
    throw line.problem('row', 'imports.extraCells', fix);
  }
}

function readRow(line, grid, kind) {
  const { value, problem } = attempt(() => {
    assertTrusted(line, grid);
    return kind.readLine(line);
  });
  const place = problem && kind.placeOf?.(line);
  return { number: line.row.number, cells: line.cells, value, problem, place };
}

/** Whether a sheet can be read by this layout with nothing left to guess. */
export const isClear = ({ columns, disputed = [] }, kind) =>
  unmetNeeds(kind.needs, columns).length === 0 &&
  !disputed.some(field => kind.vital.includes(field)) &&
  !kind.isUnclear?.(columns);

/**
 * What is asked once for the whole sheet because it has no column for it, as
 * [{field, value}]. The value is the user's answer or what the sheet states.
 */
function questionsFor(lines, { columns }, kind) {
  return Object.entries(kind.questions).flatMap(([field, { fields, read }]) => {
    const textOf = line => fields.map(name => line.cells[name]?.text).join();
    const isAsked =
      fields.every(name => !(name in columns)) &&
      lines.every(line => textOf(line) === textOf(lines[0]));
    return isAsked
      ? [{ field, value: attempt(() => read(lines[0])).value ?? null }]
      : [];
  });
}

/**
 * Reads one file, {name, grid, layout?, fixes?}, as far as it can be read.
 * The result's `state` is one of:
 *
 *   refused       with a `problem`
 *   needsColumns  someone has to point them out
 *   needsAnswers  one of its `questions` has no value
 *   read          with `rows`, each {number, cells} and a `value` or a `problem`
 */
export function readFile(file, kind, known) {
  const { grid, fixes = {} } = file;
  const result = { ...file, questions: [], rows: [] };
  if (file.problem) {
    return { ...result, state: 'refused' };
  }

  const layout = file.layout ?? findLayout(grid, kind, known.layouts);
  if (!isClear(layout, kind)) {
    return { ...result, layout, state: 'needsColumns' };
  }

  const sheet = { ...known, fixes, date1904: grid.date1904 };
  const entries = readLines(grid, layout, kind, sheet);
  if (entries.length === 0 || entries.length > MAX_ROWS) {
    const problem = entries.length
      ? tooManyRows()
      : new Problem('imports.noRows');
    return { ...result, layout, problem, state: 'refused' };
  }
  sheet.fixedDecimals = hasFixedDecimals(
    entries.flatMap(({ cells }) => cells.qty ?? []),
  );

  const lines = entries.map(entry => new Line(entry, sheet));
  const questions = questionsFor(lines, layout, kind);
  if (questions.some(question => question.value === null)) {
    // What is missing may be there under a word that we do not know.
    const hasUnknownColumn = lines[0].table.header.some(
      cell => cell && !kind.meaningOf(cell.text),
    );
    return hasUnknownColumn && !layout.isConfirmed
      ? { ...result, layout, state: 'needsColumns' }
      : { ...result, layout, questions, state: 'needsAnswers' };
  }

  const rows = lines.map(line => readRow(line, grid, kind));
  return {
    ...result,
    layout,
    questions,
    rows: rows.filter(row => row.value !== null),
    state: 'read',
  };
}
