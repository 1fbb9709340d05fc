import { dayOf } from '@dalguji/core/days.js';
import * as field from '@dalguji/core/fields.js';

/** The date of something that has happened. Only forms check this: an action reads no clock. */
export const pastDay = field.day.refine(
  day => day <= dayOf(Date.now()),
  'documents.futureDate',
);
