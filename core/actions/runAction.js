import { earliest } from '../days.js';
import { Problem } from '../Problem.js';
import { validate } from '../validate.js';
import { actionsByOp } from './index.js';

const NOT_YET = '9999-01-01T00:00:00.000Z';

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
 * `at` is by the phone's clock, as on paper. `trueAt` is that time by the server's,
 * and `arrivedAt` is when the row reached the server: nothing has happened later.
 */
export async function runAction(side, row) {
  const { id, op, payload, at, trueAt = at, arrivedAt = NOT_YET } = row;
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

  const runWith = (changes, parked) =>
    runAction(
      { ...side, ...changes },
      { ...parked, trueAt: earliest([parked.at, trueAt]), arrivedAt },
    );
  const context = {
    actionId: id,
    at,
    trueAt,
    arrivedAt,
    flag,
    runWith,
    ...side,
  };
  const result = await action.run(context, validate(action.payload, payload));
  await side.store.insert('attention', flags);
  return result ?? null;
}
