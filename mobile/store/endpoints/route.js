import { api } from '../api';
import { routeLoaded } from '../slices/routes';
import { selectScope } from '../slices/session';

export const { useGetRouteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Fills the routes slice, which is what screens read. */
    getRoute: build.query({
      query: (driverId) => ({ url: '/route', params: { driverId } }),
      providesTags: ['Route'],
      async onQueryStarted(_driverId, { dispatch, getState, queryFulfilled }) {
        const scope = selectScope(getState());
        const { data } = await queryFulfilled.catch(() => ({}));
        if (data?.items && scope === selectScope(getState())) {
          dispatch(routeLoaded({ reply: data, receivedAt: Date.now() }));
        }
      },
    }),
  }),
});
