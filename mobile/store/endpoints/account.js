import { api, onSuccess } from '../api';
import { businessEntered, signedOut } from '../slices/session';

const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    createBusiness: build.mutation({
      query: (body) => ({ url: '/businesses', method: 'POST', body }),
      onQueryStarted: onSuccess((business, { dispatch }) =>
        dispatch(businessEntered({ business, role: 'owner', path: '/' })),
      ),
    }),
    saveBusiness: build.mutation({
      query: (body) => ({ url: '/business', method: 'PATCH', body }),
      invalidatesTags: ['Business', 'Offer'],
    }),
    closeBusiness: build.mutation({
      query: () => ({ url: '/business', method: 'DELETE' }),
      invalidatesTags: ['Me'],
    }),
    addContact: build.mutation({
      query: (body) => ({ url: '/me/contacts', method: 'POST', body }),
      // Phone bookings made under this contact are now theirs.
      invalidatesTags: ['Me', 'JobList'],
    }),
    deleteAccount: build.mutation({
      query: () => ({ url: '/me', method: 'DELETE' }),
      onQueryStarted: onSuccess((_reply, { dispatch }) => dispatch(signedOut())),
    }),
  }),
});

export const {
  useAddContactMutation,
  useCloseBusinessMutation,
  useCreateBusinessMutation,
  useDeleteAccountMutation,
  useSaveBusinessMutation,
} = accountApi;
