import { createAction, createSlice } from '@reduxjs/toolkit';
import { sessionClosed, standingRead } from './session.js';

const OFFLINE = 'common.offline';

export const cameToForeground = createAction('sync/cameToForeground');
export const actionPerformed = createAction('sync/actionPerformed');

const initialState = {
  online: true,
  running: false,
  // A sync that the user asked for: null, 'waiting' or 'running'.
  request: null,
  // Why the last try failed, as a problem code.
  problem: null,
  pending: 0,
  attention: 0,
  progress: 0,
  lastSyncAt: null,
};

const slice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    wentOnline(state) {
      state.online = true;
    },
    wentOffline(state) {
      state.online = false;
      state.problem = OFFLINE;
    },
    syncRequested(state) {
      state.request = 'waiting';
    },
    syncStarted(state) {
      state.running = true;
      state.request &&= 'running';
    },
    syncEnded(state, { payload: problem }) {
      state.running = false;
      state.problem = problem;
      if (state.request === 'running') {
        state.request = null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(standingRead, (state, { payload }) => {
        const { pending, attention, progress, lastSyncAt } = payload;
        Object.assign(state, { pending, attention, progress, lastSyncAt });
      })
      .addCase(sessionClosed, ({ online }) => ({
        ...initialState,
        online,
        problem: online ? null : OFFLINE,
      })),
});

export const {
  wentOnline,
  wentOffline,
  syncRequested,
  syncStarted,
  syncEnded,
} = slice.actions;
export const syncReducer = slice.reducer;

/** What the badge says. A routine check for news does not make it flicker. */
export function badgeStateOf({ running, request, problem, pending }) {
  if (request) {
    return 'syncing';
  }
  if (problem) {
    return problem === OFFLINE ? 'offline' : 'pending';
  }
  if (pending > 0) {
    return running ? 'syncing' : 'pending';
  }
  return 'synced';
}
