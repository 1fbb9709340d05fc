import { actionsByOp } from '@dalguji/core/actions/index.js';
import { runAction } from '@dalguji/core/actions/runAction.js';
import { withSubjectName } from '@dalguji/core/attention/describe.js';
import { Problem } from '@dalguji/core/Problem.js';
import { MAX_PAYLOAD_BYTES } from '@dalguji/core/store/protocol.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { createUndoableStore } from '../sync/beforeImages.js';
import { appendToOutbox } from '../sync/outbox.js';
import { readSyncState } from '../sync/syncState.js';

// A row that the server could never take in would block every row behind it.
function asSent(payload) {
  const json = JSON.stringify(payload);
  if (utf8fromStringLoose(json).length > MAX_PAYLOAD_BYTES) {
    throw new Problem('sync.tooLarge');
  }
  return JSON.parse(json);
}

/** Runs an action on the phone and queues it for the server. Needs a transaction. */
export async function perform(execute, user, action) {
  const { ready, cursor } = await readSyncState(execute);
  if (!ready) {
    throw new Problem('sync.notReady');
  }
  const store = createUndoableStore(execute);
  // A driver's clients leave his phone with their lists, but his refused work stays.
  const payload =
    cursor.role === 'driver'
      ? await withSubjectName(store, action)
      : action.payload;
  const row = { ...action, payload: asSent(payload) };
  const side = {
    store,
    user: { id: user.id, role: cursor.role },
    nextNumber: async () => null,
    keepsStock: cursor.role !== 'driver',
  };
  const result = await runAction(side, row);
  await appendToOutbox(execute, {
    ...row,
    collection: actionsByOp.get(row.op).collection,
    epoch: cursor.epoch,
  });
  return result;
}
