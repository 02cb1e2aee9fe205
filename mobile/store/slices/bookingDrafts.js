import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './session';

/** What someone has chosen so far. No card detail is ever part of it. */
export const BLANK_DRAFT = {
  step: null,
  /** For a phone booking: a known customer with an `id`, or what was typed of a new one. */
  customer: { name: '', phone: '', email: '' },
  sizeId: null,
  wasteTypeId: null,
  dropDate: null,
  pickupDate: null,
  waiveRules: false,
  address: '',
  /** The address as it was when the pin was started. */
  pinnedAddress: null,
  pin: null,
  pinConfirmed: false,
  instructions: '',
  contactPhone: null,
  /** Once the quote has been seen, a changed step leads straight back to it. */
  reviewed: false,
  /** `{totalCents, termsVersion}`, as they stood on the quote that was accepted. */
  agreed: null,
  /** For booking again: that job's `{jobId, days, card}`. */
  again: null,
  /** `{key, body}` of a booking that was sent and not yet answered. */
  attempt: null,
  declinedJobId: null,
};

// Drafts are kept by `owner`: a person in a business.
const slice = createSlice({
  name: 'bookingDrafts',
  initialState: { byOwner: {} },
  reducers: {
    draftChanged({ byOwner }, { payload: { owner, changes } }) {
      byOwner[owner] = { ...(byOwner[owner] ?? BLANK_DRAFT), ...changes };
    },
    draftCleared({ byOwner }, { payload: owner }) {
      delete byOwner[owner];
    },
  },
  extraReducers: (on) =>
    // A draft can hold a gate code, so it leaves with its writer. A session that merely lapsed keeps it.
    on.addCase(signedOut, (state, { payload }) => {
      if (!payload?.expired) state.byOwner = {};
    }),
});

export const bookingDraftsReducer = slice.reducer;
export const { draftChanged, draftCleared } = slice.actions;
