import { runAction } from '@dalguji/core/actions/runAction.js';
import { Problem } from '@dalguji/core/Problem.js';
import { StoreUnavailable } from '../store/StoreUnavailable.js';

// Well inside the phone's 15 s. It sends again whatever was not answered.
const PUSH_BUDGET_MS = 8000;

const accepted = (row, result) => ({
  id: row.id,
  status: 'accepted',
  number: result?.number ?? null,
  reason: null,
});

const refused = (row, problem) => ({
  id: row.id,
  status: 'refused',
  number: null,
  reason: problem.code,
});

/** Keeps a refused row, payload and all, in Needs attention. */
async function park({ store }, userId, row, problem) {
  if (!(await store.get('attention', row.id))) {
    const { id, op, payload, at } = row;
    const { code, details } = problem;
    const entry = { id, op, payload, at, code, details, userId };
    await store.insert('attention', [
      { ...entry, kind: 'refused', state: 'open' },
    ]);
  }
  return refused(row, problem);
}

async function run(business, userId, row) {
  const { store, nextNumber } = business;
  const user = await store.get('users', userId);
  if (!user.active) {
    throw new Problem('sync.deactivated');
  }
  const side = { store, user, nextNumber, keepsStock: true };
  return accepted(row, await runAction(side, row));
}

/** Gives a row its one outcome: the one it already has, or else `decide`'s. */
const answerOnce = (store, user, row, decide) =>
  store.writeBusiness(user.businessId, async business => {
    // Before the id, since a restore may have undone what the log calls done.
    if ((row.epoch ?? business.epoch) !== business.epoch) {
      return park(business, user.id, row, new Problem('sync.beforeRestore'));
    }
    const known = await business.outcomeOf(row.id);
    if (known) {
      return known;
    }
    const outcome = await decide(business);
    await business.recordOutcome(outcome, { op: row.op, userId: user.id });
    return outcome;
  });

// A row that fails for good is refused, or it would block the rows behind it.
function refusalFor(error, row, logger) {
  if (error instanceof StoreUnavailable) {
    throw error;
  }
  if (error instanceof Problem) {
    return error;
  }
  logger.error({ err: error, op: row.op }, 'action failed');
  return new Problem('sync.failed');
}

async function pushRow({ store, logger }, user, row) {
  try {
    return await answerOnce(store, user, row, business =>
      run(business, user.id, row),
    );
  } catch (error) {
    const problem = refusalFor(error, row, logger);
    return answerOnce(store, user, row, business =>
      park(business, user.id, row, problem),
    );
  }
}

/** Runs outbox rows in order, one transaction each, and gives their outcomes. */
export async function push(deps, user, rows) {
  const deadline = deps.clock.now().getTime() + PUSH_BUDGET_MS;
  const results = [];
  for (const row of rows) {
    results.push(await pushRow(deps, user, row));
    if (deps.clock.now().getTime() > deadline) {
      break;
    }
  }
  return results;
}
