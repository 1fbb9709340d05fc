import { randomUUID } from 'node:crypto';
import { saveRows } from '@dalguji/core/actions/rows.js';
import { HttpProblem } from '../http/HttpProblem.js';

const alreadyMember = () => new HttpProblem(409, 'signIn.alreadyMember');

/**
 * Makes an e-mail a user of the business being written. `userId` names a former
 * user whose lists and work log they take up again.
 */
export async function addMember(business, parts, member) {
  const { email, displayName, role } = member;
  const businessId = business.id;
  const user = {
    id: member.userId ?? randomUUID(),
    displayName,
    email,
    role,
    active: true,
  };
  await saveRows(business.store, 'users', [user]);
  if (!(await parts.accounts.addOnce({ email, businessId, userId: user.id }))) {
    throw alreadyMember();
  }
  return { ...user, businessId };
}

/** Parts an e-mail from its user, whose name stays on the business's records. */
export async function removeMember(
  business,
  parts,
  { email, businessId, userId },
) {
  await business.store.update('users', [
    { id: userId, active: false, email: null },
  ]);
  await parts.accounts.remove(email);
  await parts.sessions.removeWhere({ businessId, userId });
}

/**
 * Everyone belongs to one business at a time, so only someone who was
 * deactivated may move on. Gives the account that they leave, if they had one.
 */
export async function leaveFormerBusiness(store, email) {
  const account = await store.accounts.find(email);
  if (account) {
    await store.writeBusiness(account.businessId, async (business, parts) => {
      const user = await business.store.get('users', account.userId);
      if (user.active || user.email !== email) {
        throw alreadyMember();
      }
      await removeMember(business, parts, account);
    });
  }
  return account;
}
