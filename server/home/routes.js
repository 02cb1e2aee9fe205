import { STAFF } from '#domain/roles.js';
import { describeHome } from './summary.js';

export default async function homeRoutes(app) {
  app.get('/home', { config: { access: STAFF } }, async (request) => describeHome(await request.read()));
}
