import { z } from 'zod';
import { MEMBERS } from '#domain/roles.js';
import { id, pageSize } from '#domain/schemas/common.js';
import { deliverNotices } from './delivery.js';
import { countUnread, listNotices, markRead } from './inbox.js';

const page = z.object({ limit: pageSize, cursor: z.coerce.number().int().min(0).max(2e9).optional() });
const marks = z.object({ id, upTo: id }).partial();

export default async function notificationRoutes(app) {
  const config = { access: MEMBERS };
  deliverNotices(app);

  app.get('/notifications', { config, schema: { querystring: page } }, async (request) =>
    listNotices(await request.read(), request.t, request.query),
  );

  app.get('/notifications/unread', { config }, async (request) => countUnread(await request.read()));

  app.post('/notifications/read', { config, schema: { body: marks } }, (request) =>
    request.write((work) => markRead(work, request.body)),
  );
}
