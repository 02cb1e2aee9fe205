import { STAFF } from '#domain/roles.js';
import { idParams } from '#domain/schemas/common.js';
import { customerChanges, customersQuery } from '#domain/schemas/customers.js';
import { changePerson, unlinkRecord } from './changes.js';
import { describePerson, listPeople } from './people.js';

export default async function customerRoutes(app) {
  const config = { access: STAFF };
  const params = idParams;

  app.get('/customers', { config, schema: { querystring: customersQuery } }, async (request) =>
    listPeople(await request.read(), request.query),
  );

  app.get('/customers/:id', { config, schema: { params } }, async (request) =>
    describePerson(await request.read(), request.params.id),
  );

  app.patch('/customers/:id', { config, schema: { params, body: customerChanges } }, (request) =>
    request.write((work) => changePerson(work, request.params.id, request.body)),
  );

  app.post('/customers/:id/unlink', { config, schema: { params } }, (request) =>
    request.write((work) => unlinkRecord(work, request.params.id)),
  );
}
