import { randomUUID } from 'node:crypto';
import { timeNow } from '../durations.js';
import { addMember, leaveFormerBusiness } from './membership.js';

/** Creates a business and gives its first owner. */
export async function foundBusiness({ store, clock }, fields) {
  const { email, displayName, ...details } = fields;
  await leaveFormerBusiness(store, email);

  return store.createBusiness(randomUUID(), async (business, parts) => {
    await business.store.insert('business', [
      { ...details, id: business.id, createdAt: timeNow(clock) },
    ]);
    return addMember(business, parts, {
      email,
      displayName: displayName ?? details.representative,
      role: 'owner',
    });
  });
}
