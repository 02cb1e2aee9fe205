import { api } from '../api';

const documentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDocuments: build.query({ query: (jobId) => `/jobs/${jobId}/documents`, providesTags: ['Document'] }),
    getDocument: build.query({ query: (id) => `/documents/${id}`, providesTags: ['Document'] }),
    mailDocument: build.mutation({ query: (id) => ({ url: `/documents/${id}/mail`, method: 'POST' }) }),
  }),
});

export const { useGetDocumentQuery, useListDocumentsQuery, useMailDocumentMutation } = documentsApi;
