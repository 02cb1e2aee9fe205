import { createAction } from '@reduxjs/toolkit';
import { api } from '../api';

/** Everything that is worked out from jobs, and so goes stale when one changes. */
export const JOB_DEPENDENTS = [
  'Analytics',
  'Availability',
  'Container',
  'Customer',
  'Document',
  'Driver',
  'Home',
  'JobList',
  'Offer',
  'Route',
];

/** Announces each fresh Job from the server, for slices that keep their own copy. */
export const jobSeen = createAction('jobs/seen');

const jobPost = ({ id, action, body, query }) => ({
  url: `/jobs/${id}/${action}`,
  method: 'POST',
  body,
  params: query,
});

/** An `onQueryStarted` for any write that replies with a Job, or is refused with one. */
export async function cacheRepliedJob(_arg, { dispatch, queryFulfilled }) {
  const job = await queryFulfilled.then(
    ({ data }) => data,
    ({ error }) => error?.details?.job,
  );
  if (job) dispatch(receiveJob(job));
}

export const jobsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getJob: build.query({
      query: (id) => `/jobs/${id}`,
      providesTags: (_job, _error, id) => [{ type: 'Job', id }],
      // A slow reply must not undo what the socket has delivered meanwhile.
      merge: (cached, loaded) => (loaded.version < cached.version ? cached : loaded),
    }),
    listJobs: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({ url: '/jobs', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['JobList'],
    }),
    jobAction: build.mutation({
      query: (arg) => ({ ...jobPost(arg), idempotencyKey: arg.idempotencyKey }),
      onQueryStarted: cacheRepliedJob,
      // A swap replies with the new job, and changes the old one too.
      invalidatesTags: (job, _error, { id }) => (job && job.id !== id ? [{ type: 'Job', id }] : []),
    }),
    previewJobAction: build.query({
      query: (arg) => ({ ...jobPost(arg), params: { ...arg.query, preview: true }, idempotencyKey: null }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useGetJobQuery,
  useJobActionMutation,
  useLazyPreviewJobActionQuery,
  useListJobsInfiniteQuery,
  usePreviewJobActionQuery,
} = jobsApi;

/** Resolves once the job is in the cache, or to `{error}`. */
export const loadJob = (id) => (dispatch, getState) =>
  cachedJob(getState(), id) ? {} : dispatch(jobsApi.endpoints.getJob.initiate(id, { subscribe: false }));

const cachedJob = (state, id) => jobsApi.endpoints.getJob.select(id)(state).data;

/** Puts a Job from a reply or the socket wherever it shows, unless a newer version is there already. */
export const storeJob = (job) => (dispatch, getState) => {
  if (cachedJob(getState(), job.id)?.version > job.version) return;
  dispatch(jobsApi.util.upsertQueryEntries([{ endpointName: 'getJob', arg: job.id, value: job }]));

  for (const filters of jobsApi.util.selectCachedArgsForQuery(getState(), 'listJobs')) {
    dispatch(jobsApi.util.updateQueryData('listJobs', filters, (list) => replaceInPages(list.pages, job)));
  }
  dispatch(jobSeen(job));
};

/** Stores a Job, and reloads what is worked out from jobs. */
export const receiveJob = (job) => (dispatch) => {
  dispatch(storeJob(job));
  dispatch(api.util.invalidateTags(JOB_DEPENDENTS));
};

function replaceInPages(pages, job) {
  for (const { items } of pages) {
    const index = items.findIndex(({ id }) => id === job.id);
    if (index >= 0 && items[index].version < job.version) items[index] = job;
  }
}
