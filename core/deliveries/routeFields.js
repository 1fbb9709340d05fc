import { z } from 'zod';
import * as field from '../fields.js';

const { optional } = field;

const total = optional(z.int32().nonnegative());

/** What the router said of a whole list. One that was never routed has only nulls. */
export const routeFields = z
  .object({
    approximate: z.boolean().default(false),
    seconds: total,
    meters: total,
    shape: optional(field.text(500_000)),
  })
  .prefault({});

/** What it said of one stop. */
export const timedStopFields = z.object({
  id: field.id,
  driveSeconds: total,
  eta: optional(field.time),
  warning: optional(field.oneOf('noLocation', 'offMap', 'late')),
});
