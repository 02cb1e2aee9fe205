import { createSelector, createSlice } from '@reduxjs/toolkit';
import { isStaff } from '#domain/roles.js';

const initialState = {
  token: null,
  user: null,
  memberships: [],
  businessId: null,
  /** Where to go once signed in, or once in another business: the path of a link. */
  nextPath: null,
  /** The `{contact, until}` of a sign-in code on its way. A phone may close the app while its mail is read. */
  awaitedCode: null,
  expired: false,
  /** The `{id, name}` of the business that was open until someone else ended this person's part in it. */
  lostBusiness: null,
};

const membershipOf = (memberships, id) => memberships.find(({ business }) => business.id === id);

function takeAccount(state, { user, memberships }, wantedId = state.businessId) {
  state.user = user;
  state.memberships = memberships;
  const current = membershipOf(memberships, wantedId) ?? memberships[0];
  state.businessId = current?.business.id ?? null;
  if (membershipOf(memberships, state.lostBusiness?.id)) state.lostBusiness = null;
}

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenRestored(state, { payload: token }) {
      // iOS keeps the keychain when an app is deleted, so a token can outlive its account details.
      if (token && state.user) state.token = token;
      else return { ...initialState, nextPath: state.nextPath, awaitedCode: state.awaitedCode };
    },
    codeAwaited(state, { payload }) {
      state.awaitedCode = payload;
    },
    signedIn(state, { payload }) {
      state.token = payload.token;
      state.awaitedCode = null;
      state.expired = false;
      takeAccount(state, payload);
    },
    accountLoaded(state, { payload }) {
      if (payload.user.id !== state.user?.id) return;
      const { business, role } = membershipOf(state.memberships, state.businessId) ?? {};
      // An owner leaves only by closing the business, which needs no explaining.
      if (business && role !== 'owner' && !membershipOf(payload.memberships, business.id)) {
        state.lostBusiness = { id: business.id, name: business.name };
      }
      takeAccount(state, payload);
    },
    /** Makes `{business, role}` the current membership, and opens `path` in it. */
    businessEntered(state, { payload: { business, role, path = null } }) {
      const others = state.memberships.filter((membership) => membership.business.id !== business.id);
      takeAccount(state, { user: state.user, memberships: [...others, { business, role }] }, business.id);
      state.nextPath = path;
      state.lostBusiness = null;
    },
    notifyToggled(state, { payload }) {
      Object.assign(state.user?.notify ?? {}, payload);
    },
    nextPathSet(state, { payload: path }) {
      state.nextPath = path;
    },
    signedOut: (_state, { payload }) => ({ ...initialState, expired: Boolean(payload?.expired) }),
  },
});

export const sessionReducer = slice.reducer;
export const {
  accountLoaded,
  businessEntered,
  codeAwaited,
  nextPathSet,
  notifyToggled,
  signedIn,
  signedOut,
  tokenRestored,
} = slice.actions;

export const selectSession = createSelector(
  [
    (state) => state.session.token,
    (state) => state.session.user,
    (state) => state.session.memberships,
    (state) => state.session.businessId,
  ],
  (token, user, memberships, businessId) => {
    const { business = null, role = null } = membershipOf(memberships, businessId) ?? {};
    return { token, user, memberships, businessId, business, role, isStaff: isStaff(role) };
  },
);

export const selectLostBusiness = (state) => state.session.lostBusiness;

/** Changes whenever what was loaded no longer belongs to the person on screen. */
export function selectScope(state) {
  const { token, user, businessId, role } = selectSession(state);
  return token ? `${user.id}/${businessId}/${role}` : 'signed-out';
}
