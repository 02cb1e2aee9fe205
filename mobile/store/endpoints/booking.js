import { api } from '../api';

// These change nothing, and are POSTs only to keep an address out of the URL.
const ask = (url, body) => ({ url, method: 'POST', body, idempotencyKey: null });

export const bookingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOffer: build.query({
      query: () => '/offer',
      providesTags: ['Offer', 'Rules', 'Size', 'WasteType', 'FeeType'],
    }),
    getAvailability: build.query({
      query: (params) => ({ url: '/availability', params }),
      transformResponse: ({ items, fullDays, lastStopDays }) => ({
        free: Object.fromEntries(items.map(({ date, free }) => [date, free])),
        busyDays: fullDays && { fullDays, lastStopDays },
      }),
      providesTags: ['Availability', 'Container'],
    }),
    geocode: build.query({ query: (body) => ask('/geocode', body), providesTags: ['Zone'] }),
    getSavedAddresses: build.query({
      query: (customerId) => ({ url: '/addresses', params: { customerId } }),
      providesTags: ['JobList'],
    }),
    getQuote: build.query({
      query: (body) => ask('/quotes', body),
      providesTags: ['Rules', 'Size', 'WasteType', 'Zone'],
      keepUnusedDataFor: 0,
    }),
    getSavedCards: build.query({
      query: (customerId) => ({ url: '/cards', params: { customerId } }),
      transformResponse: (reply) => reply.items,
      providesTags: ['Card'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useGeocodeQuery,
  useGetAvailabilityQuery,
  useGetOfferQuery,
  useGetQuoteQuery,
  useGetSavedAddressesQuery,
  useGetSavedCardsQuery,
  useLazyGeocodeQuery,
} = bookingApi;
