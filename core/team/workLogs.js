import { z } from 'zod';
import { requireRow, saveRows } from '../actions/rows.js';
import { assertOwnsList } from '../deliveries/access.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { EVERYONE } from '../roles.js';

export const workLogFields = z.object({
  id: field.id,
  date: field.day,
  startTime: field.clock,
  endTime: field.optional(field.clock),
  text: field.optional(field.text(2000)),
  deliveryListId: field.optional(field.rowId),
});

function assertWroteIt({ user }, entry) {
  if (entry && entry.userId !== user.id) {
    throw new Problem('common.notAllowed');
  }
}

export const saveWorkLog = {
  op: 'saveWorkLog',
  collection: 'workLogs',
  roles: EVERYONE,
  payload: workLogFields,
  async run(context, entry) {
    const { store, user } = context;
    const before = await store.get('workLogs', entry.id);
    assertWroteIt(context, before);

    // An older link is left alone: its list may have left the driver's phone.
    const listId = entry.deliveryListId;
    if (listId && listId !== before?.deliveryListId) {
      assertOwnsList(context, await store.get('deliveryLists', listId));
    }
    await saveRows(store, 'workLogs', [
      { ...entry, userId: user.id, deleted: false },
    ]);
  },
};

export const deleteWorkLog = {
  op: 'deleteWorkLog',
  collection: 'workLogs',
  roles: EVERYONE,
  payload: z.object({ id: field.id }),
  async run(context, { id }) {
    assertWroteIt(context, await requireRow(context.store, 'workLogs', id));
    await context.store.update('workLogs', [{ id, deleted: true }]);
  },
};
