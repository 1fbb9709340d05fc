// The rules of each kind of input, declared once for forms and for the server.
// Every message is a problem code.
import { z } from 'zod';
import { ONE } from './amounts.js';
import { isDay } from './days.js';
import { isRegNo } from './regNo.js';

export const MAX_UNIT_PRICE = 1_000_000_000;
export const MAX_AMOUNT = 100_000_000_000;
export const MAX_QTY = 1_000_000 * ONE;
export const MAX_LINES = 2000;

const isBlank = value => typeof value === 'string' && value.trim() === '';

/** A field that may be missing or left blank, and is then null. */
export const optional = field =>
  z
    .preprocess(
      value => (value === undefined || isBlank(value) ? null : value),
      field.nullable(),
    )
    .default(null);

/** The id that a phone gives to a record it makes. */
export const id = z.uuid('common.required');

/** The id of any row, derived ones included. */
export const rowId = z
  .string('common.required')
  .regex(/^[\w:.-]{1,200}$/, 'common.required');

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|[\ud800-\udfff]/gu;

export const text = max =>
  z
    .string('common.required')
    .overwrite(value => value.replace(UNSTORABLE, '').normalize('NFC').trim())
    .min(1, 'common.required')
    .max(max, 'common.tooLong');

export const oneOf = (...values) => z.enum(values, 'common.required');

export const wholeNumber = max =>
  z
    .number('common.required')
    .min(0, 'common.negative')
    .max(max, 'common.tooLarge')
    .int('common.notWhole');

export const unitPrice = wholeNumber(MAX_UNIT_PRICE);
export const amount = wholeNumber(MAX_AMOUNT).positive('common.notPositive');
export const qty = wholeNumber(MAX_QTY).positive('common.notPositive');

export const day = z
  .string('common.required')
  .refine(value => isDay(value) && value.startsWith('20'), 'common.badDate');

export const clock = z
  .string('common.required')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'common.badTime');

export const time = z.iso.datetime({ precision: 3, error: 'common.badTime' });

export const lat = z.number().min(-90).max(90);
export const lng = z.number().min(-180).max(180);

export const email = text(254).toLowerCase().pipe(z.email('common.badEmail'));

export const regNo = z
  .string('common.required')
  .overwrite(value => value.replace(/[\s-]/g, ''))
  .refine(isRegNo, 'common.badRegNo');

export const taxType = oneOf('taxable', 'exempt');

export const listOf = (item, max = MAX_LINES) =>
  z.array(item).min(1, 'common.noLines').max(max, 'common.tooManyLines');
