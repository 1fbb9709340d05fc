// What signing in and joining ask for, shared by the app's forms and the server.
import { z } from 'zod';
import * as field from '../fields.js';
import { EVERYONE } from '../roles.js';
import { businessFields } from './business.js';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const CODE_ATTEMPTS = 5;

export const INVITE_LENGTH = 8;
export const INVITE_DAYS = 7;

export const codeRequestFields = z.object({
  email: field.email,
  language: field.oneOf('ko', 'en').default('ko'),
});

export const codeFields = z.object({
  email: field.email,
  code: z
    .string('common.required')
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'signIn.codeIncomplete'),
});

/** The code in what was typed or pasted, which may be a whole line of the mail. */
export function codeIn(text) {
  const [whole] = text.match(new RegExp(`\\d{${CODE_LENGTH}}`)) ?? [];
  return whole ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** People paste the whole invitation as often as its code. */
function inviteCodeIn(text) {
  const [code] = text.toUpperCase().match(/\b[A-Z\d]{4}-[A-Z\d]{4}\b/) ?? [
    text.toUpperCase(),
  ];
  return code.replace(/[\s-]/g, '');
}

const displayName = field.text(50);

export const newBusinessFields = businessFields
  .pick({ name: true, regNo: true, representative: true, address: true })
  .extend({ displayName: field.optional(displayName) });

export const inviteFields = z.object({
  role: field.oneOf(...EVERYONE),
  note: field.optional(displayName),
  // A former user whose place, with its lists and work log, is taken up again.
  userId: field.optional(field.id),
});

export const joinFields = z.object({
  code: z
    .string('common.required')
    .overwrite(inviteCodeIn)
    .regex(
      new RegExp(`^[A-Z\\d]{${INVITE_LENGTH}}$`),
      'signIn.inviteIncomplete',
    ),
  displayName,
});

/** 'K7Q2M9XD' as 'K7Q2-M9XD', which is easier to read out. */
export const formatInviteCode = code => `${code.slice(0, 4)}-${code.slice(4)}`;
