import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { jobSeen } from '../endpoints/jobs';
import { accountLoaded, signedIn, signedOut } from './session';

const initialState = { byDriver: {} };

export const routeKey = (businessId, driverId) => `${businessId}/${driverId}`;

function updateStop(state, fresh) {
  for (const route of Object.values(state.byDriver)) {
    const index = route.jobs.findIndex(({ id }) => id === fresh.id);
    const job = route.jobs[index];
    if (!job || fresh.version < job.version) continue;
    if (fresh.removed || (fresh.driverId !== undefined && fresh.driverId !== route.driver.id)) {
      route.jobs.splice(index, 1);
    } else {
      // Only the fields that a route has, so that no prices are stored.
      for (const field of Object.keys(job)) if (field in fresh) job[field] = fresh[field];
    }
  }
}

/** Each route that was opened, kept for when there is no signal. Sign-out erases them, with their gate codes. */
const slice = createSlice({
  name: 'routes',
  initialState,
  reducers: {
    routeLoaded(state, { payload: { reply, receivedAt } }) {
      const { businessId, driver, today, todayEndsInMs, containers, feeTypes } = reply;
      const key = routeKey(businessId, driver.id);
      const kept = new Map(state.byDriver[key]?.jobs.map((job) => [job.id, job]));
      // A slow reply must not undo a change that was confirmed meanwhile.
      const newest = (job) => (kept.get(job.id)?.version > job.version ? kept.get(job.id) : job);
      const jobs = [...reply.items, ...reply.otherStops, ...reply.loads].map(newest);
      const todayEndsAt = receivedAt + todayEndsInMs;
      state.byDriver[key] = {
        businessId,
        driver,
        today,
        todayEndsAt,
        receivedAt,
        jobs,
        containers,
        feeTypes,
      };
    },
    /** Takes parts of jobs, or `{id, removed: true}`. */
    stopsChanged(state, { payload: stops }) {
      for (const stop of stops) updateStop(state, stop);
    },
  },
  extraReducers: (on) =>
    on
      .addCase(jobSeen, (state, { payload: job }) => updateStop(state, job))
      .addCase(accountLoaded, (state, { payload: { memberships } }) => {
        for (const [key, { businessId }] of Object.entries(state.byDriver)) {
          if (!memberships.some(({ business }) => business.id === businessId)) delete state.byDriver[key];
        }
      })
      .addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const routesReducer = slice.reducer;
export const { routeLoaded, stopsChanged } = slice.actions;
export const selectRoutes = (state) => state.routes.byDriver;
