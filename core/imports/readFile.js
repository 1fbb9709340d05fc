import { Problem } from '../Problem.js';
import { findLayout, unmetNeeds } from '../sheets/header.js';
import { MAX_ROWS, tooManyRows } from '../sheets/limits.js';
import { conventionsOf, statementsOf } from './conventions.js';
import { assertTrusted } from './doubts.js';
import { attempt, Line } from './Line.js';
import { readLines } from './readLines.js';
import { hasRivalDate, unknownColumns } from './unknownColumns.js';
import { namesClients, unfold } from './wideSheets.js';

function readRow(line, kind) {
  const { value, problem } = attempt(() => {
    assertTrusted(line, kind);
    return kind.readLine(line);
  });
  const place = problem && kind.placeOf?.(line);
  const { number, part } = line.row;
  return { number, part, cells: line.cells, value, problem, place };
}

/** Whether a sheet can be read by this layout with nothing left to guess. */
const isClear = ({ columns, disputed = [] }, kind) =>
  unmetNeeds(kind.needs, columns).length === 0 &&
  !disputed.some(field => kind.vital.includes(field)) &&
  !kind.isUnclear?.(columns);

/** The {grid, layout} to read by. A sheet that is no plain table may be a wide one. */
function findTable(file, kind, known) {
  const found = findLayout(file.grid, kind, known.layouts);
  const header = file.grid.rows.find(row => row.number === found.headerRow);
  const isMatrix = header && !found.isConfirmed && namesClients(header, known);
  if (!kind.figureFields || (isClear(found, kind) && !isMatrix)) {
    return { grid: file.grid, layout: file.layout ?? found };
  }
  const grid = unfold(file.grid, kind, known);
  return { grid, layout: file.layout ?? findLayout(grid, kind, known.layouts) };
}

const hasColumn = ({ fields }, columns) =>
  fields.some(field => field in columns);

/** An answer for the whole sheet lapses once a column has been pointed out for it. */
function fixesFor({ fixes = {} }, { columns }, { questions }) {
  const holds = ([key]) =>
    !questions[key] || !hasColumn(questions[key], columns);
  return Object.fromEntries(Object.entries(fixes).filter(holds));
}

/**
 * What is asked once for the whole sheet because it has no column for it, as
 * [{field, value}]. The value is the user's answer or what the sheet states.
 */
function questionsFor(lines, { columns }, kind) {
  return Object.entries(kind.questions).flatMap(([field, { fields, read }]) => {
    const textOf = line => fields.map(name => line.cells[name]?.text).join();
    const isAsked =
      !hasColumn({ fields }, columns) &&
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
 *   read          with `rows`, each {number, cells} and a `value` or a `problem`,
 *                 and the `emptyCount` of lines that hold nothing to import
 */
export function readFile(file, kind, known) {
  if (file.problem) {
    return { ...file, questions: [], rows: [], state: 'refused' };
  }

  const { grid, layout } = findTable(file, kind, known);
  const result = { ...file, grid, layout, questions: [], rows: [] };
  if (!isClear(layout, kind)) {
    return { ...result, state: 'needsColumns' };
  }

  const entries = readLines(grid, layout, kind, known);
  if (entries.length === 0) {
    return {
      ...result,
      problem: new Problem('imports.noRows'),
      state: 'refused',
    };
  }
  if (entries.length > MAX_ROWS) {
    return { ...result, problem: tooManyRows(), state: 'refused' };
  }

  const sheet = {
    ...known,
    ...statementsOf(grid, layout, entries),
    ...conventionsOf(entries),
    date1904: grid.date1904,
    isDelimited: grid.isDelimited,
    fixes: fixesFor(file, layout, kind),
    readings: new Map(),
  };
  const lines = entries.map(entry => new Line(entry, sheet));
  const questions = questionsFor(lines, layout, kind);
  const lacksAnswer = questions.some(question => question.value === null);
  const mayMissColumn = lacksAnswer
    ? unknownColumns(lines[0].table, kind).length > 0
    : hasRivalDate(lines, kind);
  if (mayMissColumn && !layout.isConfirmed) {
    return { ...result, state: 'needsColumns' };
  }
  if (lacksAnswer) {
    return { ...result, questions, state: 'needsAnswers' };
  }

  const rows = lines
    .map(line => readRow(line, kind))
    .filter(row => row.value !== null);
  const emptyCount = lines.length - rows.length;
  return { ...result, questions, rows, emptyCount, state: 'read' };
}
