import { Problem } from '../Problem.js';
import { validate } from '../validate.js';
import { actionsByOp } from './index.js';

/**
 * Runs one outbox row. The phone calls this at once and the server again when
 * the row arrives, each inside a transaction, so an action must give the same
 * rows on both: it reads no clock and draws no random id.
 *
 * What differs between the two sides is handed in:
 *   store       get, getMany, find, insert and update
 *   user        {id, role} of the row's author
 *   nextNumber  (series, day) gives the next document number, or null on a phone
 *   keepsStock  false on a driver's phone, which holds no lots
 *
 * `at` is by the phone's clock, as on paper. `trueAt` is that time by the server's.
 */
export async function runAction(side, { id, op, payload, at, trueAt = at }) {
  const action = actionsByOp.get(op);
  if (!action) {
    throw new Problem('common.unknownAction');
  }
  if (!action.roles.includes(side.user.role)) {
    throw new Problem('common.notAllowed');
  }

  const flags = [];
  const flag = (code, subject) =>
    flags.push({
      id: `${id}:flag${flags.length + 1}`,
      kind: 'flagged',
      state: 'open',
      code,
      details: subject.details ?? {},
      refCollection: subject.collection,
      refId: subject.id,
      op,
      userId: side.user.id,
      at,
    });

  const runWith = (changes, row) => runAction({ ...side, ...changes }, row);
  const context = { actionId: id, at, trueAt, flag, runWith, ...side };
  const result = await action.run(context, validate(action.payload, payload));
  await side.store.insert('attention', flags);
  return result ?? null;
}
