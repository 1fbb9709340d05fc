import { z } from 'zod';
import { requireRow } from '../../actions/rows.js';
import * as field from '../../fields.js';
import { recordOrderEvents } from '../../orders/events.js';
import { areSameLines } from '../../orders/lines.js';
import { editOrders } from '../../orders/orders.js';
import { Problem } from '../../Problem.js';
import { OFFICE } from '../../roles.js';

const isDelivered = order => order.state === 'delivered';

const hasLeftTheOffice = order =>
  order.state === 'assigned' || isDelivered(order);

/** Sheets for one order are undone from the last backwards, or the last would be lost. */
async function assertNotRevisedSince(store, record, orders) {
  const ids = new Set(orders.map(order => order.id));
  const later = await store.find(
    'imports',
    {
      at: { gt: record.at },
      replaced: { not: null },
      undone: false,
    },
    { orderBy: ['-at'] },
  );
  const revision = later.find(({ replaced }) =>
    replaced.some(order => ids.has(order.id)),
  );
  if (revision) {
    throw new Problem('imports.revisedSince', { name: revision.fileName });
  }
}

/** Putting the earlier lines back would lose what someone has typed since. */
function assertNotEditedSince(replaced, current) {
  const isUntouched = ({ id, lines, note }) =>
    areSameLines(current.get(id).lines, lines) && current.get(id).note === note;
  const revisions = replaced.flatMap(order => order.became ?? []);
  if (!revisions.every(isUntouched)) {
    throw new Problem('imports.editedSince');
  }
}

/** Gives orders their lines back, and reopens those that are still as the import cancelled them. */
async function putBack(context, replaced, current) {
  const reopened = replaced.filter(
    ({ id, state }) => state && current.get(id).state === 'cancelled',
  );
  await editOrders(
    context,
    replaced.filter(order => order.lines).map(({ became, ...order }) => order),
  );
  await context.store.update('orders', reopened);
  await recordOrderEvents(
    context,
    reopened.map(order => ({ orderId: order.id, kind: 'reopened' })),
  );
}

/** Removes the orders that an import made, and puts back those that it replaced. */
export const undoImport = {
  op: 'undoImport',
  collection: 'imports',
  roles: OFFICE,
  payload: z.object({ id: field.id }),
  async run(context, { id }) {
    const { store } = context;
    const record = await requireRow(store, 'imports', id);
    if (record.undone) {
      return;
    }
    const replaced = record.replaced ?? [];
    const made = await store.find('orders', { importId: id, deleted: false });
    const current = await store.getMany(
      'orders',
      replaced.map(order => order.id),
    );
    if (made.some(hasLeftTheOffice)) {
      throw new Problem('imports.alreadyAssigned');
    }
    if ([...current.values()].some(isDelivered)) {
      throw new Problem('orders.alreadyDelivered');
    }
    await assertNotRevisedSince(store, record, [...made, ...replaced]);
    assertNotEditedSince(replaced, current);

    await store.update(
      'orders',
      made.map(order => ({ id: order.id, deleted: true })),
    );
    await putBack(context, replaced, current);
    await store.update('imports', [{ id, undone: true }]);
  },
};
