import { addDays } from '../../days.js';

/** How old a bill is, in days since its date. */
export const AGES = [
  { name: 'upTo30', from: 0, to: 30 },
  { name: 'upTo60', from: 31, to: 60 },
  { name: 'upTo90', from: 61, to: 90 },
  { name: 'over90', from: 91, to: Number.MAX_SAFE_INTEGER },
];

/** A client without terms has no due date, and so is never overdue. */
export const dueDateOf = (date, { termsDays }) =>
  termsDays === null ? null : addDays(date, termsDays);

/** By how much a balance passes the client's credit limit, or 0. */
export const overLimitBy = (balance, { creditLimit }) =>
  creditLimit === null ? 0 : Math.max(0, balance - creditLimit);
