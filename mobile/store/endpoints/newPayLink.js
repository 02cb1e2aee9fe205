import { api } from '../api';

export const { useCreatePayLinkMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    createPayLink: build.mutation({ query: (id) => ({ url: `/jobs/${id}/pay-link`, method: 'POST' }) }),
  }),
});
