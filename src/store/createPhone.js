import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { all, call } from 'redux-saga/effects';
import { createApi } from '../api/createApi.js';
import { jobs as appJobs } from '../sync/jobs.js';
import { sessionReducer, sessionRefused } from './session.js';
import { sessionSaga } from './sessionSaga.js';
import { settingsReducer } from './settings.js';
import { keepSettings } from './settingsSaga.js';
import { signOutSaga } from './signOutSaga.js';
import {
  cameToForeground,
  syncReducer,
  syncRequested,
  wentOffline,
  wentOnline,
} from './sync.js';

const systemClock = { now: () => new Date() };

// The two checks run only in development, where a busy machine can stall them.
const MIDDLEWARE = {
  thunk: false,
  immutableCheck: { warnAfter: 1000 },
  serializableCheck: { warnAfter: 1000 },
};

function watchDevice({ network, appState }, dispatch) {
  const stops = [
    network.subscribe(online =>
      dispatch(online ? wentOnline() : wentOffline()),
    ),
    appState.subscribe(active => active && dispatch(cameToForeground())),
  ];
  return () => stops.forEach(stop => stop());
}

function* rootSaga(phone) {
  const settings = yield* keepSettings(phone.device);
  const stopWatching = watchDevice(phone.device, phone.store.dispatch);
  try {
    yield all([call(signOutSaga, phone), call(sessionSaga, phone)]);
  } finally {
    stopWatching();
    yield call(settings.close);
  }
}

/** Resolves after a sync that began after the call: true if it got through. */
const syncNow = store =>
  new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      const { session, sync } = store.getState();
      const isSignedOut = session.status === 'signedOut';
      if (isSignedOut || !sync.request) {
        unsubscribe();
        resolve(!isSignedOut && !sync.problem);
      }
    });
    store.dispatch(syncRequested());
  });

/**
 * The app below its screens: the Redux `store`, the `api`, and the `db` of
 * whoever signed in last. `start()` gives the running saga task.
 */
export function createPhone({ device, clock = systemClock, jobs = appJobs }) {
  // A failure rejects the task's promise, and whoever started it reports that.
  const sagas = createSagaMiddleware({ onError: () => {} });
  const store = configureStore({
    reducer: {
      session: sessionReducer,
      settings: settingsReducer,
      sync: syncReducer,
    },
    middleware: defaults => defaults(MIDDLEWARE).concat(sagas),
    devTools: false,
  });
  const api = createApi({
    baseURL: device.config.apiUrl,
    getToken: () => store.getState().session.token,
    onRefused: problem => store.dispatch(sessionRefused(problem.code)),
  });

  const phone = {
    device,
    clock,
    jobs,
    store,
    api,
    db: null,
    start: () => sagas.run(rootSaga, phone),
    syncNow: () => syncNow(store),
  };
  return phone;
}
