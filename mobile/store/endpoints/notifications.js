import { api } from '../api';

const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotices: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
      providesTags: ['Notification'],
    }),
    countUnread: build.query({ query: () => '/notifications/unread', providesTags: ['Notification'] }),
    markNoticesRead: build.mutation({
      // Doing this twice changes nothing, so it needs no key.
      query: (body) => ({ url: '/notifications/read', method: 'POST', body, idempotencyKey: null }),
      invalidatesTags: ['Notification'],
    }),
  }),
});

export const { useCountUnreadQuery, useListNoticesInfiniteQuery, useMarkNoticesReadMutation } =
  notificationsApi;
