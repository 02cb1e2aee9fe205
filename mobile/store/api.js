import { createApi } from '@reduxjs/toolkit/query/react';
import { request } from './request';

/** The one cache of server data. Each file in endpoints/ injects a resource's routes. */
export const api = createApi({
  baseQuery: request,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  // A screen opens at once on what is cached, then catches up.
  refetchOnMountOrArgChange: 5,
  tagTypes: [
    'Analytics',
    'Availability',
    'Business',
    'Card',
    'Container',
    'Customer',
    'Document',
    'Driver',
    'FeeType',
    'Home',
    'Invite',
    'Job',
    'JobList',
    'Me',
    'Member',
    'Notification',
    'Offer',
    'Route',
    'Rules',
    'Size',
    'WasteType',
    'Zone',
  ],
  endpoints: () => ({}),
});

/** An `onQueryStarted` that runs `handle(data, lifecycle, arg)` on success. The caller shows any failure. */
export const onSuccess = (handle) => async (arg, lifecycle) => {
  const reply = await lifecycle.queryFulfilled.catch(() => null);
  if (reply) handle(reply.data, lifecycle, arg);
};
