import { z } from 'zod';
import { requireRow } from '../actions/rows.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { OFFICE, OWNER } from '../roles.js';
import { canBeApplied, mayDismiss } from './rules.js';

/**
 * A document that a restore took away comes back under its number, which may be on
 * paper. Any that follow it, as a correction's returns do, get new ones.
 */
function numberingFor(entry, nextNumber) {
  const unused = [entry.details?.formerNumber];
  return async (series, day) =>
    (series === 'documents' && unused.pop()) || nextNumber(series, day);
}

/** What an entry cannot find, such as a new client, may be in one that is still waiting. */
async function explained(store, { userId, at }, error) {
  if (error.code !== 'common.notFound') {
    return error;
  }
  const where = { kind: 'refused', state: 'open', userId, at: { lt: at } };
  const earlier = await store.find('attention', where, { limit: 1 });
  return earlier.length > 0 ? new Problem('sync.applyEarlierFirst') : error;
}

/**
 * Runs a refused action after all. It stays its author's, of the time he did it,
 * but has the owner's rights. If it still cannot be done, the entry stays open.
 */
const applyAttention = {
  op: 'applyAttention',
  collection: 'attention',
  roles: OWNER,
  payload: z.object({ id: field.rowId }),
  async run({ store, user, nextNumber, runWith }, { id }) {
    const entry = await requireRow(store, 'attention', id);
    if (entry.state === 'applied') {
      return null;
    }
    if (!canBeApplied(entry)) {
      throw new Problem('sync.cannotApply');
    }
    await store.update('attention', [
      { id, state: 'applied', resolvedBy: user.id },
    ]);
    const author = { id: entry.userId, role: user.role };
    try {
      return await runWith(
        { user: author, nextNumber: numberingFor(entry, nextNumber) },
        entry,
      );
    } catch (error) {
      throw await explained(store, entry, error);
    }
  },
};

const dismissAttention = {
  op: 'dismissAttention',
  collection: 'attention',
  roles: OFFICE,
  payload: z.object({ ids: field.listOf(field.rowId) }),
  async run({ store, user }, { ids }) {
    const entries = await store.find('attention', { id: ids, state: 'open' });
    if (!entries.every(entry => mayDismiss(user, entry))) {
      throw new Problem('common.notAllowed');
    }
    await store.update(
      'attention',
      entries.map(({ id }) => ({
        id,
        state: 'dismissed',
        resolvedBy: user.id,
      })),
    );
  },
};

export const actions = [applyAttention, dismissAttention];
