import { CREW } from '#domain/roles.js';
import { routeQuery, stopOrder } from '#domain/schemas/driver.js';
import { saveOrder, viewRoute } from './route.js';

export default async function routingRoutes(app) {
  const config = { access: CREW };

  app.get('/route', { config, schema: { querystring: routeQuery } }, async (request) =>
    viewRoute(await request.read(), request.query),
  );

  app.post('/route/order', { config, schema: { body: stopOrder } }, (request) =>
    request.write((work) => saveOrder(work, request.body)),
  );
}
