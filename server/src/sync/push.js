import { runAction } from '@dalguji/core/actions/runAction.js';
import { Problem } from '@dalguji/core/Problem.js';
import { StoreUnavailable } from '../store/StoreUnavailable.js';

// Well inside the phone's 15 s. It sends again whatever was not answered.
const PUSH_BUDGET_MS = 8000;

// Few, since the business's other phones wait for the commit.
const ROWS_A_COMMIT = 10;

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
async function answerOnce(business, userId, row, decide) {
  const known = await business.outcomeOf(row.id);
  // The epoch counts first, since a restore may have undone what the log calls done.
  if ((row.epoch ?? business.epoch) !== business.epoch) {
    const problem = new Problem('sync.beforeRestore', {
      formerNumber: known?.number,
    });
    return park(business, userId, row, problem);
  }
  if (known) {
    return known;
  }
  const outcome = await decide(business, userId, row);
  await business.recordOutcome(outcome, { op: row.op, userId });
  return outcome;
}

const answerTogether = (store, user, rows, decide) =>
  store.writeBusiness(user.businessId, async business => {
    const outcomes = [];
    for (const row of rows) {
      outcomes.push(await answerOnce(business, user.id, row, decide));
    }
    return outcomes;
  });

// A row that fails for good is refused, or it would block the rows behind it.
function refuse({ store, logger }, user, row, error) {
  const isBug = !(error instanceof Problem);
  if (isBug) {
    logger.error({ err: error, op: row.op }, 'action failed');
  }
  const problem = isBug ? new Problem('sync.failed') : error;
  return answerTogether(store, user, [row], business =>
    park(business, user.id, row, problem),
  );
}

async function pushGroup(deps, user, rows) {
  try {
    return await answerTogether(deps.store, user, rows, run);
  } catch (error) {
    if (error instanceof StoreUnavailable) {
      throw error;
    }
    return rows.length === 1
      ? refuse(deps, user, rows[0], error)
      : pushOneByOne(deps, user, rows);
  }
}

async function pushOneByOne(deps, user, rows) {
  const outcomes = [];
  for (const row of rows) {
    outcomes.push(...(await pushGroup(deps, user, [row])));
  }
  return outcomes;
}

/**
 * Runs outbox rows in order, and gives their outcomes. A commit waits for the
 * disk, so a few rows share one; if any of them fails, each is run by itself.
 */
export async function push(deps, user, rows) {
  const deadline = deps.clock.now().getTime() + PUSH_BUDGET_MS;
  const results = [];
  for (let first = 0; first < rows.length; first += ROWS_A_COMMIT) {
    const group = rows.slice(first, first + ROWS_A_COMMIT);
    results.push(...(await pushGroup(deps, user, group)));
    if (deps.clock.now().getTime() > deadline) {
      break;
    }
  }
  return results;
}
