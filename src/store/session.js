import { createAction, createSlice, original } from '@reduxjs/toolkit';
import { dequal } from 'dequal';

/** The server accepted a sign-in: {token, user}. */
export const signedIn = createAction('session/signedIn');

/** The user leaves. With {forget: true} the phone also deletes his data. */
export const signOut = createAction('session/signOut');

/** The session with this token was left, and is to be ended on the server. */
export const sessionLeft = createAction('session/left');

/** The server answered 401 or 403, with this problem code. */
export const sessionRefused = createAction('session/refused');

/** The user's database was read again: see sync/standing.js. */
export const standingRead = createAction('session/standingRead');

const initialState = {
  status: 'starting', // signedOut, firstSync, ready
  token: null,
  user: null,
  business: null,
  ended: null,
  unsent: 0,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened(state, { payload: token }) {
      state.token = token;
    },
    sessionClosed: (_state, { payload }) => ({
      ...initialState,
      ...payload,
      status: 'signedOut',
    }),
  },
  extraReducers: builder =>
    builder.addCase(standingRead, (state, { payload }) => {
      state.status = payload.ready ? 'ready' : 'firstSync';
      // Every screen watches these two, so they change only if they differ.
      for (const key of ['user', 'business']) {
        if (!dequal(original(state)[key], payload[key])) {
          state[key] = payload[key];
        }
      }
    }),
});

export const { sessionOpened, sessionClosed } = slice.actions;
export const sessionReducer = slice.reducer;
