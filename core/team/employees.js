import { z } from 'zod';
import { requireRow } from '../actions/rows.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { EVERYONE, OWNER } from '../roles.js';

export const activeOwners = store =>
  store.find('users', { role: 'owner', active: true });

export async function isLastOwner(store, userId) {
  const owners = await activeOwners(store);
  return owners.length === 1 && owners[0].id === userId;
}

export async function assertNotLastOwner(store, userId) {
  if (await isLastOwner(store, userId)) {
    throw new Problem('employees.lastOwner');
  }
}

export const setRole = {
  op: 'setRole',
  collection: 'users',
  roles: OWNER,
  payload: z.object({ id: field.id, role: field.oneOf(...EVERYONE) }),
  async run({ store }, { id, role }) {
    await requireRow(store, 'users', id);
    if (role !== 'owner') {
      await assertNotLastOwner(store, id);
    }
    await store.update('users', [{ id, role }]);
  },
};

export const setActive = {
  op: 'setActive',
  collection: 'users',
  roles: OWNER,
  payload: z.object({ id: field.id, active: z.boolean() }),
  async run({ store }, { id, active }) {
    const user = await requireRow(store, 'users', id);
    if (!active) {
      await assertNotLastOwner(store, id);
    } else if (hasLeft(user)) {
      throw new Problem('employees.hasLeft');
    }
    await store.update('users', [{ id, active }]);
  },
};

/**
 * Someone who deleted their account, or joined another business, stays on the
 * records by name only. No e-mail leads to them, so they need a new invitation.
 */
export const hasLeft = user => !user.active && !user.email;
