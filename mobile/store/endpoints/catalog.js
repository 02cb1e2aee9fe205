import { api } from '../api';

const KINDS = {
  size: { url: '/sizes', tag: 'Size', alsoChanges: ['Container'] },
  wasteType: { url: '/waste-types', tag: 'WasteType' },
  zone: { url: '/zones', tag: 'Zone' },
  feeType: { url: '/fee-types', tag: 'FeeType' },
};

const list = ({ url, tag }) => ({
  query: () => url,
  transformResponse: ({ items }) => items,
  providesTags: [tag],
});

// Each list is a plain array. For staff it includes what is switched off.
const catalogApi = api.injectEndpoints({
  endpoints: (build) => ({
    listSizes: build.query(list(KINDS.size)),
    listWasteTypes: build.query(list(KINDS.wasteType)),
    listZones: build.query(list(KINDS.zone)),
    listFeeTypes: build.query(list(KINDS.feeType)),
    saveCatalogItem: build.mutation({
      query({ kind, id, body }) {
        const { url } = KINDS[kind];
        return id ? { url: `${url}/${id}`, method: 'PATCH', body } : { url, method: 'POST', body };
      },
      invalidatesTags: (_item, _error, { kind }) => [
        KINDS[kind].tag,
        'Offer',
        ...(KINDS[kind].alsoChanges ?? []),
      ],
    }),
    getRules: build.query({ query: () => '/rules', providesTags: ['Rules'] }),
    saveRules: build.mutation({
      query: (body) => ({ url: '/rules', method: 'PATCH', body }),
      invalidatesTags: ['Rules', 'Offer'],
    }),
  }),
});

export const {
  useGetRulesQuery,
  useListFeeTypesQuery,
  useListSizesQuery,
  useListWasteTypesQuery,
  useListZonesQuery,
  useSaveCatalogItemMutation,
  useSaveRulesMutation,
} = catalogApi;
