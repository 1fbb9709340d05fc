import { randomInt, randomUUID } from 'node:crypto';
import { Problem } from '@dalguji/core/Problem.js';
import { activeOwners, hasLeft } from '@dalguji/core/team/employees.js';
import { INVITE_DAYS, INVITE_LENGTH } from '@dalguji/core/team/signIn.js';
import { addMember, leaveFormerBusiness } from '../accounts/membership.js';
import { DAY_MS, timeIn, timeNow } from '../durations.js';

// No 0, O, 1, I or L, which are mistaken for each other.
const LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const drawLetter = () => LETTERS[randomInt(LETTERS.length)];

export async function createInvite({ store, clock }, owner, fields) {
  const invite = {
    ...fields,
    businessId: owner.businessId,
    id: randomUUID(),
    code: Array.from({ length: INVITE_LENGTH }, drawLetter).join(''),
    createdBy: owner.id,
    expiresAt: timeIn(clock, INVITE_DAYS * DAY_MS),
  };
  await store.invites.add(invite);
  return invite;
}

/**
 * The invitations that would let someone in now. One lapses with its author's
 * ownership, or a dismissed owner could come back on a code that they kept.
 */
async function openInvites(business, invites, clock) {
  const owners = await activeOwners(business.store);
  return invites.filter(
    ({ expiresAt, createdBy }) =>
      expiresAt > timeNow(clock) && owners.some(({ id }) => id === createdBy),
  );
}

export const listInvites = ({ store, clock }, businessId) =>
  store.readBusiness(businessId, async (business, parts) =>
    openInvites(business, await parts.invites.list(businessId), clock),
  );

async function requireInvite(parts, code) {
  const invite = await parts.invites.findByCode(code);
  if (!invite) {
    throw new Problem('signIn.inviteUnknown');
  }
  return invite;
}

async function assertOpen(business, invite, clock) {
  if ((await openInvites(business, [invite], clock)).length === 0) {
    throw new Problem('signIn.inviteExpired');
  }
}

async function idIfVacant(business, userId) {
  const user = userId && (await business.store.get('users', userId));
  return user && hasLeft(user) ? user.id : null;
}

/** Uses the invitation up and gives the user that the e-mail has become. */
export async function acceptInvite(
  { store, clock },
  { code, email, displayName },
) {
  const invite = await requireInvite(store, code);
  const { businessId, role } = invite;
  // Nobody gives up a former business for an invitation that has lapsed.
  await store.readBusiness(businessId, business =>
    assertOpen(business, invite, clock),
  );
  const former = await leaveFormerBusiness(store, email);

  return store.writeBusiness(businessId, async (business, parts) => {
    // Under the lock, only the first of two people with one code still finds it.
    await assertOpen(business, await requireInvite(parts, code), clock);
    const userId = await idIfVacant(business, invite.userId ?? former?.userId);
    const member = { email, displayName, role, userId };
    const user = await addMember(business, parts, member);
    await parts.invites.remove(businessId, invite.id);
    return user;
  });
}
