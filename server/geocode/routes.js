import { STAFF } from '#domain/roles.js';
import { geocodeRequest, savedAddressesQuery } from '#domain/schemas/booking.js';
import { geocode } from './geocode.js';
import { savedAddresses } from './saved.js';

const ADDRESSES_LISTED = 5;

export default async function geocodeRoutes(app) {
  const config = { access: [...STAFF, 'customer'] };

  app.post('/geocode', { config, schema: { body: geocodeRequest } }, async (request) =>
    geocode(await request.read(), request.body),
  );

  app.get('/addresses', { config, schema: { querystring: savedAddressesQuery } }, async (request) => {
    const places = await savedAddresses(await request.read(), request.query.customerId);
    return { items: places.slice(0, ADDRESSES_LISTED), nextCursor: null };
  });
}
