import { call, delay, fork, race, take } from 'redux-saga/effects';
import { endSession } from '../api/signIn.js';
import { backoffMs } from '../sync/backoff.js';
import { readSecret } from './readSecret.js';
import { sessionLeft } from './session.js';
import { cameToForeground, wentOnline } from './sync.js';

const KEYCHAIN_KEY = 'leftSessions';

/** True once the server no longer knows the token. */
const tryToEnd = (api, token) =>
  endSession(api, { token }).then(
    () => true,
    problem => problem.status === 401,
  );

/**
 * Ends on the server each session that a user has left. He may have done so
 * offline, so its token stays in the keychain until the server has heard.
 */
export function* signOutSaga({ api, device }) {
  const tokens = new Set(yield call(readSecret, device, KEYCHAIN_KEY));
  const saveTokens = () =>
    device.keychain
      .set(KEYCHAIN_KEY, JSON.stringify([...tokens]))
      .catch(device.crashes.report);

  function* end(token) {
    let failures = 0;
    while (!(yield call(tryToEnd, api, token))) {
      failures += 1;
      yield race([
        take([wentOnline.type, cameToForeground.type]),
        delay(backoffMs(failures)),
      ]);
    }
    tokens.delete(token);
    yield call(saveTokens);
  }

  for (const token of tokens) {
    yield fork(end, token);
  }
  while (true) {
    const { payload: token } = yield take(sessionLeft.type);
    tokens.add(token);
    yield call(saveTokens);
    yield fork(end, token);
  }
}
