import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'connectivity',
  initialState: { online: true, live: false },
  reducers: {
    connectionChanged(state, { payload: online }) {
      state.online = online;
    },
    liveChanged(state, { payload: live }) {
      state.live = live;
    },
  },
});

export const connectivityReducer = slice.reducer;
export const { connectionChanged, liveChanged } = slice.actions;
export const selectOnline = (state) => state.connectivity.online;
/** Whether the socket is delivering changes as they happen. */
export const selectLive = (state) => state.connectivity.live;
