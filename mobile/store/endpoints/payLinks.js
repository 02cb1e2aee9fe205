import { api } from '../api';

// The link is the only credential, whoever may be signed in on this phone.
const byLink = (token, path = '') => ({ url: `/pay-links/${token}${path}`, token: null, businessId: null });

const payLinksApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPayLinkExpiry: build.query({ query: (id) => `/jobs/${id}/pay-link`, keepUnusedDataFor: 0 }),
    createPayLink: build.mutation({ query: (id) => ({ url: `/jobs/${id}/pay-link`, method: 'POST' }) }),
    getPayLink: build.query({ query: (token) => byLink(token), providesTags: ['Job'] }),
    actOnPayLink: build.mutation({
      query: ({ token, action, body }) => ({
        ...byLink(token, `/${action}`),
        method: 'POST',
        body,
        idempotencyKey: null,
      }),
      onQueryStarted: ({ token }, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) =>
            dispatch(
              payLinksApi.util.upsertQueryEntries([{ endpointName: 'getPayLink', arg: token, value: data }]),
            ),
          // After a refusal or a lost reply, the job may not be as it is shown.
          () => dispatch(api.util.invalidateTags(['Job'])),
        ),
    }),
  }),
});

export const {
  useActOnPayLinkMutation,
  useCreatePayLinkMutation,
  useGetPayLinkExpiryQuery,
  useGetPayLinkQuery,
} = payLinksApi;
