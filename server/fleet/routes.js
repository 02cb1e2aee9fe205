import { CREW, STAFF } from '#domain/roles.js';
import { idParams } from '#domain/schemas/common.js';
import { containerChanges, newContainers } from '#domain/schemas/fleet.js';
import { addContainers, changeContainer } from './containers.js';
import { listContainers } from './views.js';

export default async function fleetRoutes(app) {
  const config = { access: STAFF };

  app.get('/containers', { config: { access: CREW } }, async (request) => ({
    items: await listContainers(await request.read()),
    nextCursor: null,
  }));

  app.post('/containers', { config, schema: { body: newContainers } }, (request) =>
    request.write((work) => addContainers(work, request.body)),
  );

  app.patch('/containers/:id', { config, schema: { params: idParams, body: containerChanges } }, (request) =>
    request.write((work) => changeContainer(work, request.params.id, request.body)),
  );
}
