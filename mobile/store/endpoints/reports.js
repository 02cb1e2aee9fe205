import { api } from '../api';
import { sendRequest } from '../request';

const EXPORT_TIMEOUT_MS = 120_000;

export const { useGetAnalyticsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getAnalytics: build.query({
      query: (range) => ({ url: '/analytics', params: range }),
      providesTags: ['Analytics'],
    }),
  }),
});

/** Fetched as bytes, since reading it as text would drop the mark that tells Excel its encoding. */
export const fetchReport = (report, range) =>
  sendRequest({
    url: `/reports/${report}.csv`,
    params: range,
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
  });
