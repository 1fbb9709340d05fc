import { call, put, takeEvery } from 'redux-saga/effects';
import { keyValues } from '../db/keyValues.js';
import { openConnection } from '../db/openConnection.js';
import { settingChanged, settingsLoaded } from './settings.js';

const SETTINGS_DB = 'dalguji-settings';

const migrations = [
  [
    'CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  ],
];

/** Loads the phone's settings, then saves each change. Gives their connection. */
export function* keepSettings({ database, crashes }) {
  const connection = yield call(
    openConnection,
    database,
    SETTINGS_DB,
    migrations,
  );
  const settings = keyValues(connection.execute, 'settings');
  yield put(settingsLoaded(yield call(settings.all)));
  yield takeEvery(settingChanged.type, ({ payload }) =>
    settings.set(payload.key, payload.value).catch(crashes.report),
  );
  return connection;
}
