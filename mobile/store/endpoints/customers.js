import { api } from '../api';

const customersApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCustomers: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({ url: '/customers', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Customer'],
    }),
    getCustomer: build.query({ query: (id) => `/customers/${id}`, providesTags: ['Customer'] }),
    updateCustomer: build.mutation({
      query: ({ id, ...body }) => ({ url: `/customers/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Customer', 'Home', 'Job', 'JobList'],
    }),
    unlinkCustomer: build.mutation({
      query: (id) => ({ url: `/customers/${id}/unlink`, method: 'POST' }),
      invalidatesTags: ['Customer', 'JobList'],
    }),
  }),
});

export const {
  useGetCustomerQuery,
  useListCustomersInfiniteQuery,
  useUnlinkCustomerMutation,
  useUpdateCustomerMutation,
} = customersApi;
