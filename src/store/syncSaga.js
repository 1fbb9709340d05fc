import { Problem } from '@dalguji/core/Problem.js';
import { buffers, eventChannel } from 'redux-saga';
import {
  actionChannel,
  all,
  call,
  delay,
  flush,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';
import { backoffMs } from '../sync/backoff.js';
import { readStanding } from '../sync/standing.js';
import { syncOnce } from '../sync/syncOnce.js';
import { standingRead } from './session.js';
import {
  actionPerformed,
  cameToForeground,
  syncEnded,
  syncRequested,
  syncStarted,
  wentOnline,
} from './sync.js';

export const INTERVAL_MS = 30_000;

// However often these come during a sync, one more sync serves them all.
const latestOf = pattern => actionChannel(pattern, buffers.sliding(1));

function problemCodeOf(error, device) {
  if (error instanceof Problem) {
    return error.code;
  }
  device.crashes.report(error);
  return 'sync.phoneError';
}

export function* publishStanding(db) {
  const standing = yield call(db.read, readStanding);
  db.user = standing.user;
  yield put(standingRead(standing));
}

function* watchDb({ db }) {
  const changes = eventChannel(db.subscribe, buffers.expanding());
  try {
    while (true) {
      const causes = [yield take(changes), ...(yield flush(changes))];
      yield call(publishStanding, db);
      if (causes.includes('action')) {
        yield put(actionPerformed());
      }
    }
  } finally {
    changes.close();
  }
}

/** One try, which gives null or the code of the problem that stopped it. */
function* attempt({ db, api, clock, device }) {
  // When the session ends, its rows must not go out under the next user's token.
  const requests = new AbortController();
  try {
    yield call(syncOnce, { db, api, clock, signal: requests.signal });
    return null;
  } catch (error) {
    return problemCodeOf(error, device);
  } finally {
    requests.abort();
  }
}

function* keepInSync(phone) {
  const urgent = yield latestOf([
    syncRequested.type,
    wentOnline.type,
    cameToForeground.type,
  ]);
  const writes = yield latestOf(actionPerformed.type);
  let failures = 0;
  try {
    while (true) {
      while (yield select(({ sync }) => !sync.online && !sync.request)) {
        yield take(urgent);
      }
      yield all([flush(urgent), flush(writes), put(syncStarted())]);
      const problem = yield call(attempt, phone);
      yield call(publishStanding, phone.db);
      yield put(syncEnded(problem));

      failures = problem ? failures + 1 : 0;
      yield problem
        ? race([take(urgent), delay(backoffMs(failures))])
        : race([take(urgent), take(writes), delay(INTERVAL_MS)]);
    }
  } finally {
    urgent.close();
    writes.close();
  }
}

function* runJobsAfterSyncs({ db, api, device, jobs }) {
  const goodSyncs = yield latestOf(
    action => syncEnded.match(action) && action.payload === null,
  );
  const run = job =>
    job({ db, api, device }).catch(error => problemCodeOf(error, device));
  try {
    while (true) {
      yield take(goodSyncs);
      for (const job of jobs) {
        yield call(run, job);
      }
    }
  } finally {
    goodSyncs.close();
  }
}

/**
 * Syncs for as long as a session lasts: at its start, after each action, on
 * request, on reconnecting, on coming to the foreground, and at intervals.
 */
export function* syncSaga(phone) {
  yield all([
    call(watchDb, phone),
    call(runJobsAfterSyncs, phone),
    call(keepInSync, phone),
  ]);
}
