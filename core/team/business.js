import { z } from 'zod';
import * as field from '../fields.js';
import { OFFICE, OWNER } from '../roles.js';
import { searchable } from '../searchKey.js';

const { optional, text } = field;

export const businessFields = z.object({
  name: text(100),
  regNo: field.regNo,
  representative: text(50),
  address: text(200),
  phone: optional(text(30)),
  email: optional(field.email),
  businessType: optional(text(50)),
  businessItem: optional(text(50)),
  bankAccount: optional(text(100)),
});

export const receiptTextFields = z.object({
  receiptHeader: optional(text(200)),
  receiptFooter: optional(text(200)),
});

/** Restoring or deleting a business is confirmed by typing its name. */
export const confirmationFields = business =>
  z.object({
    confirmation: text(200).refine(
      typed => searchable(typed) === searchable(business.name),
      'settings.wrongConfirmation',
    ),
  });

export async function businessOf(store) {
  const [business] = await store.find('business', {}, { limit: 1 });
  return business;
}

export const saveBusiness = {
  op: 'saveBusiness',
  collection: 'business',
  roles: OWNER,
  payload: businessFields,
  async run({ store }, fields) {
    const { id, address } = await businessOf(store);
    const hasMoved = address !== fields.address;
    await store.update('business', [
      { id, ...fields, ...(hasMoved && { lat: null, lng: null }) },
    ]);
  },
};

export const locateBusiness = {
  op: 'locateBusiness',
  collection: 'business',
  roles: OFFICE,
  payload: z.object({ address: text(200), lat: field.lat, lng: field.lng }),
  async run({ store }, { address, lat, lng }) {
    const business = await businessOf(store);
    // The address may have changed while this one was being looked up.
    if (business.address === address) {
      await store.update('business', [{ id: business.id, lat, lng }]);
    }
  },
};

export const setReceiptText = {
  op: 'setReceiptText',
  collection: 'business',
  roles: OWNER,
  payload: receiptTextFields,
  async run({ store }, fields) {
    const { id } = await businessOf(store);
    await store.update('business', [{ id, ...fields }]);
  },
};
