import { addDays } from '../../days.js';

/** How old a bill is, in days since its date: 0–30, 31–60, 61–90, or over 90. */
export const AGES = [
  { name: 'upTo30', maxDays: 30 },
  { name: 'upTo60', maxDays: 60 },
  { name: 'upTo90', maxDays: 90 },
  { name: 'over90', maxDays: Infinity },
];

/** A client without terms has no due date, and so is never overdue. */
export const dueDateOf = (date, { termsDays }) =>
  termsDays === null ? null : addDays(date, termsDays);

/** By how much a balance passes the client's credit limit, or 0. */
export const overLimitBy = (balance, { creditLimit }) =>
  creditLimit === null ? 0 : Math.max(0, balance - creditLimit);
