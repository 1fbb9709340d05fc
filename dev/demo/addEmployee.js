import { addMember } from '../../server/src/accounts/membership.js';

/** Puts someone in a business without an invitation. */
export const addEmployee = ({ store }, member) =>
  store.writeBusiness(member.businessId, (business, parts) =>
    addMember(business, parts, member),
  );
