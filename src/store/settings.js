import { createSlice } from '@reduxjs/toolkit';

/** Choices that belong to the phone, whoever signs in: its language, its printer. */
const slice = createSlice({
  name: 'settings',
  initialState: {},
  reducers: {
    settingsLoaded: (state, { payload }) => ({ ...payload, ...state }),
    settingChanged(state, { payload }) {
      state[payload.key] = payload.value;
    },
  },
});

export const { settingsLoaded, settingChanged } = slice.actions;
export const settingsReducer = slice.reducer;

export const selectSetting = (state, key) => state.settings[key];
