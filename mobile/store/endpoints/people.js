import { api } from '../api';

const itemsOf = ({ items }) => items;

const peopleApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDrivers: build.query({
      query: (date) => ({ url: '/drivers', params: { date } }),
      transformResponse: itemsOf,
      providesTags: ['Driver'],
    }),
    removeDriver: build.mutation({
      query: (userId) => ({ url: `/drivers/${userId}`, method: 'DELETE' }),
      invalidatesTags: ['Driver', 'Home', 'Job', 'JobList', 'Route'],
    }),
    listInvites: build.query({
      query: () => '/invites',
      transformResponse: itemsOf,
      // Someone joining the crew uses up an invite.
      providesTags: ['Invite', 'Driver'],
    }),
    createInvite: build.mutation({
      query: (role) => ({ url: '/invites', method: 'POST', body: { role } }),
      invalidatesTags: ['Invite'],
    }),
    withdrawInvite: build.mutation({
      query: (code) => ({ url: `/invites/${code}`, method: 'DELETE' }),
      invalidatesTags: ['Invite'],
    }),
  }),
});

export const {
  useCreateInviteMutation,
  useListDriversQuery,
  useListInvitesQuery,
  useRemoveDriverMutation,
  useWithdrawInviteMutation,
} = peopleApi;
