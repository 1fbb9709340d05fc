import { z } from 'zod';
import * as field from '@dalguji/core/fields.js';
import { collections } from '@dalguji/core/schema/index.js';

const BY_TYPE = {
  text: z.string(),
  int: z.int32(),
  won: z.int(),
  qty: z.int(),
  real: z.number(),
  bool: z.boolean(),
  day: z.iso.date(),
  time: field.time,
  json: z.unknown(),
};

function schemaOf(fields) {
  const shape = Object.entries(fields).map(([name, type]) => [
    name,
    BY_TYPE[type].nullish(),
  ]);
  return z.object({ id: z.string().min(1), ...Object.fromEntries(shape) });
}

/** The types that a row in a backup file must have, by collection. */
export const rowFields = new Map(
  Object.entries(collections).map(([name, fields]) => [name, schemaOf(fields)]),
);

// Its name is typed to confirm the restore that would undo this one.
rowFields.set(
  'business',
  rowFields.get('business').extend({ name: field.text(100) }),
);
