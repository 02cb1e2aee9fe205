import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'preferences',
  // "system" follows the phone.
  initialState: { theme: 'system', language: 'system' },
  reducers: {
    themeChosen(state, { payload }) {
      state.theme = payload;
    },
    languageChosen(state, { payload }) {
      state.language = payload;
    },
  },
});

export const preferencesReducer = slice.reducer;
export const { languageChosen, themeChosen } = slice.actions;
export const selectPreferences = (state) => state.preferences;
