import { z } from 'zod';
import { requireRow } from '../actions/rows.js';
import * as field from '../fields.js';
import { insertOrders, orderFields } from '../orders/orders.js';
import { Problem } from '../Problem.js';
import { OFFICE } from '../roles.js';
import { MAX_ROWS_AT_ONCE } from '../sheets/limits.js';

export const MAX_FILE_NAME_LENGTH = 200;

export const importOrders = {
  op: 'importOrders',
  collection: 'imports',
  roles: OFFICE,
  payload: z.object({
    id: field.id,
    fileName: field.text(MAX_FILE_NAME_LENGTH),
    orders: field.listOf(orderFields, MAX_ROWS_AT_ONCE),
  }),
  async run(context, { id, fileName, orders }) {
    const { store, at, user } = context;
    const imported = { source: 'excel', state: 'confirmed', importId: id };
    await insertOrders(
      context,
      orders.map(order => ({ ...order, ...imported })),
    );
    await store.insert('imports', [
      { id, fileName, orderCount: orders.length, at, userId: user.id },
    ]);
  },
};

const hasLeftTheOffice = ({ state }) =>
  state === 'assigned' || state === 'delivered';

export const undoImport = {
  op: 'undoImport',
  collection: 'imports',
  roles: OFFICE,
  payload: z.object({ id: field.id }),
  async run({ store }, { id }) {
    await requireRow(store, 'imports', id);
    const orders = await store.find('orders', { importId: id, deleted: false });
    if (orders.some(hasLeftTheOffice)) {
      throw new Problem('imports.alreadyAssigned');
    }
    await store.update(
      'orders',
      orders.map(order => ({ id: order.id, deleted: true })),
    );
    await store.update('imports', [{ id, undone: true }]);
  },
};
