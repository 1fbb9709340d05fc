import { z } from 'zod';
import { requireRow, saveRows } from '../actions/rows.js';
import { assertOwnsList } from '../deliveries/access.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { EVERYONE } from '../roles.js';

const DAY_MINUTES = 24 * 60;

export const workLogFields = z.object({
  id: field.id,
  date: field.day,
  startTime: field.clock,
  endTime: field.optional(field.clock),
  text: field.optional(field.text(2000)),
  deliveryListId: field.optional(field.rowId),
});

function minutesOf(clock) {
  const [hours, minutes] = clock.split(':').map(Number);
  return hours * 60 + minutes;
}

/** An end before the start is on the next day: market shifts cross midnight. */
export function minutesWorked({ startTime, endTime }) {
  if (!endTime) {
    return 0;
  }
  return (
    (minutesOf(endTime) - minutesOf(startTime) + DAY_MINUTES) % DAY_MINUTES
  );
}

/** Each person's `{userId, displayName, days, minutes}`, the longest hours first. */
export function hoursByPerson(entries) {
  const people = new Map();
  for (const entry of entries) {
    const { userId, displayName } = entry;
    const person = people.get(userId) ?? {
      userId,
      displayName,
      dates: new Set(),
      minutes: 0,
    };
    person.dates.add(entry.date);
    person.minutes += minutesWorked(entry);
    people.set(userId, person);
  }
  return [...people.values()]
    .map(({ dates, ...person }) => ({ ...person, days: dates.size }))
    .sort((a, b) => b.minutes - a.minutes);
}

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
