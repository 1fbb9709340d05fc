// A sheet as it is shown to someone who points out its columns.
import { columnName } from './cells.js';
import { HEADER_SEARCH_ROWS } from './header.js';

const SAMPLE_COUNT = 3;
const TEXTS_OF_A_ROW = 5;

/** Each column that has anything in it, as {index, name, title, samples, field}. */
export function describeColumns({ rows }, { headerRow, columns }) {
  const header = rows.find(row => row.number === headerRow)?.cells ?? [];
  const body = rows
    .filter(row => row.number > headerRow)
    .slice(0, HEADER_SEARCH_ROWS);
  const width = Math.max(header.length, ...body.map(row => row.cells.length));
  return Array.from({ length: width }, (_, index) => ({
    index,
    name: columnName(index),
    title: header[index]?.text ?? '',
    samples: [
      ...new Set(body.flatMap(row => row.cells[index]?.text ?? [])),
    ].slice(0, SAMPLE_COUNT),
    field: Object.keys(columns).find(field => columns[field] === index) ?? null,
  })).filter(
    ({ title, samples, field }) => title || field || samples.length > 0,
  );
}

export const headerChoices = ({ rows }) =>
  rows.slice(0, HEADER_SEARCH_ROWS).map(({ number, cells }) => ({
    number,
    texts: cells.flatMap(cell => cell?.text ?? []).slice(0, TEXTS_OF_A_ROW),
  }));

/** The columns with this one given to a field, or with a null field to none. */
export function withField(columns, index, field) {
  const others = Object.entries(columns).filter(
    ([, column]) => column !== index,
  );
  return Object.fromEntries(field ? [...others, [field, index]] : others);
}
