// How core/schema's collections and fields are spelled in PostgreSQL.
import { collections } from '@dalguji/core/schema/index.js';

const SQL_TYPES = {
  text: 'text',
  int: 'integer',
  won: 'bigint',
  qty: 'bigint',
  real: 'float8',
  bool: 'boolean',
  day: 'date',
  time: 'timestamptz',
  json: 'json',
};

const ENCODERS = {
  bool: value => value ?? false,
  json: value => ((value ?? null) === null ? null : JSON.stringify(value)),
};
const plainly = value => value ?? null;

const snakeCase = name => name.replace(/[A-Z]/g, '_$&').toLowerCase();

function describe(collection) {
  const fields = Object.entries({ id: 'text', ...collections[collection] });
  const columns = fields.map(([field, type]) => ({
    field,
    name: `"${snakeCase(field)}"`,
    type: SQL_TYPES[type],
    encode: ENCODERS[type] ?? plainly,
  }));
  return {
    name: snakeCase(collection),
    columns: Object.fromEntries(columns.map(column => [column.field, column])),
    selection: columns.map(({ name, field }) => `${name} as "${field}"`).join(),
  };
}

/** By collection: the table's {name, columns (by field), selection}. */
export const tables = Object.fromEntries(
  Object.keys(collections).map(name => [name, describe(name)]),
);
