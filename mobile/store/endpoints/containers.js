import { api } from '../api';

const whenSaved = (saved) => (saved ? ['Analytics', 'Availability', 'Container', 'Home', 'Offer'] : []);

export const containersApi = api.injectEndpoints({
  endpoints: (build) => ({
    listContainers: build.query({ query: () => '/containers', providesTags: ['Container'] }),
    addContainers: build.mutation({
      query: (body) => ({ url: '/containers', method: 'POST', body }),
      invalidatesTags: whenSaved,
    }),
    changeContainer: build.mutation({
      query: ({ id, ...body }) => ({ url: `/containers/${id}`, method: 'PATCH', body }),
      invalidatesTags: whenSaved,
    }),
  }),
});

export const { useAddContainersMutation, useChangeContainerMutation, useListContainersQuery } = containersApi;
