import { createSelector, createSlice } from '@reduxjs/toolkit';

/**
 * What drivers did that the server doesn't have yet, by id. It outlives sign-out.
 *
 * A change is `{id, position, userId, businessId, action, job, body, photos, at, stalled?, refusal?}`:
 * - `id` is also its Idempotency-Key
 * - `action` is a route under /jobs/:id, with `job` as `{id, number, address}`, or `order`
 * - `photos` names the file on the phone for each field of `body` that takes a photo's id
 * - `stalled` says why the last try failed; `refusal`, `{code, message, kept}`, that the server said no
 */
const slice = createSlice({
  name: 'outbox',
  initialState: {},
  reducers: {
    changeQueued(state, { payload: change }) {
      const last = Math.max(0, ...Object.values(state).map(({ position }) => position));
      state[change.id] = { ...change, position: last + 1 };
    },
    photoSent(state, { payload: { id, field, photoId } }) {
      if (state[id]) state[id].body[field] = photoId;
    },
    changeStalled(state, { payload: { id, message } }) {
      if (state[id]) state[id].stalled = message;
    },
    changeRefused(state, { payload: { id, refusal } }) {
      if (state[id]) state[id].refusal = refusal;
    },
    changeRetried(state, { payload: id }) {
      if (state[id]) Object.assign(state[id], { refusal: null, stalled: null });
    },
    changeRemoved(state, { payload: id }) {
      delete state[id];
    },
  },
});

export const outboxReducer = slice.reducer;
export const { changeQueued, changeRefused, changeRemoved, changeRetried, changeStalled, photoSent } =
  slice.actions;

/** The signed-in person's changes, in the order they were made. */
export const selectUnsent = createSelector(
  [(state) => state.outbox, (state) => state.session.user?.id],
  ({ _persist, ...changes }, userId) =>
    Object.values(changes)
      .filter((change) => change.userId === userId)
      .sort((one, other) => one.position - other.position),
);

export const selectWaiting = createSelector([selectUnsent], (changes) =>
  changes.filter(({ refusal }) => !refusal),
);

export const selectRefused = createSelector([selectUnsent], (changes) =>
  changes.filter(({ refusal }) => refusal),
);
