import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'connectivity',
  initialState: { online: true },
  reducers: {
    connectionChanged(state, { payload: online }) {
      state.online = online;
    },
  },
});

export const connectivityReducer = slice.reducer;
export const { connectionChanged } = slice.actions;
export const selectOnline = (state) => state.connectivity.online;
