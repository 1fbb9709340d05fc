import { z } from 'zod';
import { requireRow, saveRows } from '../actions/rows.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { OFFICE } from '../roles.js';
import { searchKeyOf } from '../searchKey.js';
import { withFreeCodes } from './codes.js';

const { optional, text } = field;

export const clientFields = z
  .object({
    id: field.id,
    name: text(100),
    type: field.oneOf('customer', 'supplier', 'both'),
    code: optional(text(50)),
    regNo: optional(field.regNo),
    representative: optional(text(50)),
    businessType: optional(text(50)),
    businessItem: optional(text(50)),
    contact: optional(text(50)),
    phone: optional(text(30)),
    email: optional(field.email),
    address: optional(text(200)),
    note: optional(text(500)),
    creditLimit: optional(field.wholeNumber(field.MAX_AMOUNT)),
    termsDays: optional(field.wholeNumber(365)),
    receiveFrom: optional(field.clock),
    receiveUntil: optional(field.clock),
    usualDriverId: optional(field.id),
  })
  .refine(
    ({ receiveFrom, receiveUntil }) =>
      !receiveFrom || !receiveUntil || receiveFrom < receiveUntil,
    { error: 'clients.hoursBackwards', path: ['receiveUntil'] },
  );

const NOT_LOCATED = { lat: null, lng: null, located: null };

export const saveClients = {
  op: 'saveClients',
  collection: 'clients',
  roles: OFFICE,
  payload: z.object({ clients: field.listOf(clientFields) }),
  async run(context, payload) {
    const clients = await withFreeCodes(context, 'clients', payload.clients);
    const before = await context.store.getMany(
      'clients',
      clients.map(client => client.id),
    );
    const hasMoved = ({ id, address }) => {
      const oldAddress = before.get(id)?.address;
      return Boolean(oldAddress) && oldAddress !== address;
    };
    const rows = clients.map(client => ({
      ...client,
      ...(hasMoved(client) && NOT_LOCATED),
      searchKey: searchKeyOf(client.name, client.code, client.phone),
      deleted: false,
    }));
    await saveRows(context.store, 'clients', rows);
  },
};

export const archiveClient = {
  op: 'archiveClient',
  collection: 'clients',
  roles: OFFICE,
  payload: z.object({ id: field.id, archived: z.boolean() }),
  async run({ store }, { id, archived }) {
    await requireRow(store, 'clients', id);
    await store.update('clients', [{ id, archived }]);
  },
};

async function hasHistory(store, clientId) {
  const hasAny = async (collection, where) => {
    const rows = await store.find(
      collection,
      { clientId, ...where },
      { limit: 1 },
    );
    return rows.length > 0;
  };
  return (
    (await hasAny('documents', { deleted: false })) ||
    (await hasAny('orders', { deleted: false })) ||
    (await hasAny('ledger')) ||
    (await hasAny('payments'))
  );
}

export const deleteClient = {
  op: 'deleteClient',
  collection: 'clients',
  roles: OFFICE,
  payload: z.object({ id: field.id }),
  async run({ store }, { id }) {
    await requireRow(store, 'clients', id);
    if (await hasHistory(store, id)) {
      throw new Problem('clients.hasHistory');
    }
    await store.update('clients', [{ id, deleted: true }]);
  },
};
