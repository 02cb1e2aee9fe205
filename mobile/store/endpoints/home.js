import { api } from '../api';

export const { useGetHomeQuery } = api.injectEndpoints({
  endpoints: (build) => ({ getHome: build.query({ query: () => '/home', providesTags: ['Home'] }) }),
});
