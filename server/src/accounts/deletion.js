import { Problem } from '@dalguji/core/Problem.js';
import { businessOf, confirmationFields } from '@dalguji/core/team/business.js';
import { assertNotLastOwner } from '@dalguji/core/team/employees.js';
import { validate } from '@dalguji/core/validate.js';
import { removeMember } from './membership.js';

/** Forgets the e-mail and signs it out everywhere. */
export async function deleteAccount(store, email) {
  const account = await store.accounts.find(email);
  if (account) {
    await store.writeBusiness(account.businessId, async (business, parts) => {
      await assertNotLastOwner(business.store, account.userId);
      await removeMember(business, parts, account);
    });
  }
  await store.sessions.removeWhere({ email });
}

/** Erases the business with its records, files, backups and everyone's accounts. */
export async function deleteBusiness(store, user, typed) {
  if (!user?.active || user.role !== 'owner') {
    throw new Problem('common.notAllowed');
  }
  const details = await store.readBusiness(user.businessId, business =>
    businessOf(business.store),
  );
  validate(confirmationFields(details), typed);
  await store.deleteBusiness(user.businessId);
  await store.deletions.add(user.businessId);
}
