import { OFFICE } from '../roles.js';

// Decisions of the owner's own, which he makes in their proper place. One tap on
// an employee's refused request must not promote him.
const NEVER_APPLIED = [
  'applyAttention',
  'dismissAttention',
  'setRole',
  'setActive',
  'saveBusiness',
];

export const canBeApplied = entry =>
  entry.kind === 'refused' &&
  entry.state === 'open' &&
  !NEVER_APPLIED.includes(entry.op);

export const mayApply = (user, entry) =>
  user.role === 'owner' && canBeApplied(entry);

/** The office may tick off a flag; only the owner may throw work away. */
export const mayDismiss = (user, entry) =>
  entry.kind === 'flagged' ? OFFICE.includes(user.role) : user.role === 'owner';
