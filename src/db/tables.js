// Rows reach SQLite as one JSON array, which it takes apart itself: any number
// of rows is one statement with one parameter, off the JavaScript thread.
// jsonb_each needs SQLite 3.51, and spares parsing a row again for each field.
import { collections } from '@dalguji/core/schema/index.js';

/** SQL for a field of the JSON row that `jsonb_each(…) AS given` is on. */
function givenValue(collection, field) {
  switch (collections[collection][field]) {
    case 'json':
      return `nullif(given.value -> '$.${field}', 'null')`;
    case 'bool':
      return `coalesce(given.value ->> '$.${field}', 0)`;
    default:
      return `given.value ->> '$.${field}'`;
  }
}

function insertSql(collection) {
  const fields = ['id', ...Object.keys(collections[collection])];
  return `INSERT INTO ${collection} (${fields})
    SELECT ${fields.map(field => givenValue(collection, field))}
    FROM jsonb_each(?) AS given`;
}

async function executeOver(execute, sql, rows) {
  if (rows.length > 0) {
    await execute(sql, [JSON.stringify(rows)]);
  }
}

export const insertRows = (execute, collection, rows) =>
  executeOver(execute, insertSql(collection), rows);

/** Inserts or overwrites whole rows. Unlike REPLACE, it fires every trigger. */
export function upsertRows(execute, collection, rows) {
  const assignments = Object.keys(collections[collection]).map(
    field => `${field} = excluded.${field}`,
  );
  // Without a WHERE, SQLite would read the ON as that of a join.
  const sql = `${insertSql(collection)} WHERE true
    ON CONFLICT (id) DO UPDATE SET ${assignments}`;
  return executeOver(execute, sql, rows);
}

export function updateRows(execute, collection, { fields, rows }) {
  const assignments = fields.map(
    field => `${field} = ${givenValue(collection, field)}`,
  );
  const sql = `UPDATE ${collection} SET ${assignments}
    FROM jsonb_each(?) AS given
    WHERE ${collection}.id = given.value ->> '$.id'`;
  return executeOver(execute, sql, rows);
}

export const deleteRows = (execute, collection, ids) =>
  executeOver(
    execute,
    `DELETE FROM ${collection} WHERE id IN (SELECT value FROM json_each(?))`,
    ids,
  );

const DECODERS = {
  bool: Boolean,
  json: text => (text === null ? null : JSON.parse(text)),
};

/** Turns a collection's json and bool columns back into values, in place. */
export function decodeRows(collection, rows) {
  for (const [field, type] of Object.entries(collections[collection])) {
    const decode = DECODERS[type];
    if (decode && rows.length > 0 && field in rows[0]) {
      for (const row of rows) {
        row[field] = decode(row[field]);
      }
    }
  }
  return rows;
}
