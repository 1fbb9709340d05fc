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
import { readSecret } from './readSecret.js';
import {
  sessionClosed,
  sessionLeft,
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
  const { device, clock } = phone;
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
    if (ending.left) {
      yield put(sessionLeft(token));
    }
    yield call(closeSession, phone, ending);
  } finally {
    yield call(db.close);
  }
  if (erasesData(ending)) {
    yield call([device.database, 'remove'], dbNameOf(user));
  }
}

/** Resumes the session in the keychain, then serves each sign-in in turn. */
export function* sessionSaga(phone) {
  const { keychain } = phone.device;
  const signIns = yield actionChannel(signedIn.type, buffers.sliding(1));
  const saved = yield call(readSecret, phone.device, KEYCHAIN_KEY);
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
