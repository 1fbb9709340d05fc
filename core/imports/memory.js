import { z } from 'zod';
import { saveRows } from '../actions/rows.js';
import * as field from '../fields.js';
import { OFFICE } from '../roles.js';
import {
  MAX_COLUMNS,
  MAX_ROWS_AT_ONCE,
  MAX_SIGNATURE_LENGTH,
} from '../sheets/limits.js';

export const MAX_ALIAS_LENGTH = 300;

const layoutFields = z.object({
  kind: field.text(20),
  header: field.text(MAX_SIGNATURE_LENGTH),
  columns: z.record(field.text(30), field.wholeNumber(MAX_COLUMNS)),
});

const aliasFields = z.object({
  clientId: field.id,
  alias: field.text(MAX_ALIAS_LENGTH),
  productId: field.id,
});

/** Saves rows that are known by two of their fields, replacing what those held before. */
async function remember({ store, actionId }, collection, rows, [scope, name]) {
  const keyOf = row => `${row[scope]} ${row[name]}`;
  const known = await store.find(collection, {
    [scope]: [...new Set(rows.map(row => row[scope]))],
  });
  const ids = new Map(known.map(row => [keyOf(row), row.id]));
  await saveRows(
    store,
    collection,
    rows.map((row, index) => ({
      ...row,
      id: ids.get(keyOf(row)) ?? `${actionId}:${index + 1}`,
    })),
  );
}

/** Keeps what a user had to explain about a sheet, so that nobody is asked again. */
export const rememberSheets = {
  op: 'rememberSheets',
  collection: 'sheetLayouts',
  roles: OFFICE,
  payload: z.object({
    layouts: z.array(layoutFields).max(100).default([]),
    aliases: z.array(aliasFields).max(MAX_ROWS_AT_ONCE).default([]),
  }),
  async run(context, { layouts, aliases }) {
    await remember(context, 'sheetLayouts', layouts, ['kind', 'header']);
    await remember(context, 'productAliases', aliases, ['clientId', 'alias']);
  },
};
