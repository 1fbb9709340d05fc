import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';
import { dbNameOf, openDb } from '../db/openDb.js';
import { countUnsent } from '../sync/outbox.js';
import {
  sessionClosed,
  sessionOpened,
  sessionRefused,
  signedIn,
  signOut,
} from './session.js';
import { selectSetting, settingChanged } from './settings.js';
import { publishStanding, syncSaga } from './syncSaga.js';

const KEYCHAIN_KEY = 'session';

// What Sign in says about the last session, also after the app is reopened.
const PARTING_SETTING = 'lastSession';

// The phone forgets the token either way, so a server out of reach is no obstacle.
function endOnServer(api, token) {
  const headers = { Authorization: `Bearer ${token}` };
  api.post('/auth/sign-out', {}, { headers }).catch(() => {});
}

// A keychain can lose its key, say in a move to a new phone. Signing in mends that.
async function savedSession({ keychain, crashes }) {
  try {
    return JSON.parse((await keychain.get(KEYCHAIN_KEY)) ?? null);
  } catch (error) {
    crashes.report(error);
    return null;
  }
}

const erasesData = ({ left, refusal }) =>
  left?.payload?.forget || refusal?.payload === 'signIn.businessDeleted';

function* closeSession({ db, device }, ending) {
  const { refusal } = ending;
  const parting = {
    ended: refusal ? { code: refusal.payload, email: db.user.email } : null,
    unsent: erasesData(ending) ? 0 : yield call(countUnsent, db.all),
  };
  yield call([device.keychain, 'remove'], KEYCHAIN_KEY);
  yield put(settingChanged({ key: PARTING_SETTING, value: parting }));
  yield put(sessionClosed(parting));
}

/** One user's time in the app, from opening his database to closing it. */
function* runSession(phone, { token, user }) {
  const { device, clock, api } = phone;
  const db = yield call(openDb, { database: device.database, clock }, user);
  phone.db = db;
  let ending;
  try {
    yield put(sessionOpened(token));
    yield call(publishStanding, db);
    ending = yield race({
      left: take(signOut.type),
      refusal: take(sessionRefused.type),
      never: call(syncSaga, phone),
    });
    yield call(closeSession, phone, ending);
  } finally {
    yield call(db.close);
  }
  if (ending.left) {
    endOnServer(api, token);
  }
  if (erasesData(ending)) {
    yield call([device.database, 'remove'], dbNameOf(user));
  }
}

/** Resumes the session in the keychain, then serves each sign-in in turn. */
export function* sessionSaga(phone) {
  const { keychain } = phone.device;
  const signIns = yield actionChannel(signedIn.type, buffers.sliding(1));
  const saved = yield call(savedSession, phone.device);
  if (saved) {
    yield call(runSession, phone, saved);
  } else {
    yield put(sessionClosed(yield select(selectSetting, PARTING_SETTING)));
  }
  while (true) {
    const { token, user } = (yield take(signIns)).payload;
    yield call(
      [keychain, 'set'],
      KEYCHAIN_KEY,
      JSON.stringify({ token, user }),
    );
    yield call(runSession, phone, { token, user });
  }
}
