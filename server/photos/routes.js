import { hash, randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { notFound } from '#domain/refusal.js';
import { CREW, MEMBERS } from '#domain/roles.js';
import { idParams } from '#domain/schemas/common.js';
import { findVisibleJob } from '../jobs/queries.js';
import { cleanPhoto } from './clean.js';
import { openPhotoStore } from './store.js';
import { readUpload, UPLOAD_LIMITS } from './upload.js';

/** A photo is its uploader's alone until it is attached, and then goes with its job. */
async function maySee(scope, id) {
  const photo = await scope.db
    .selectFrom('photos')
    .select(['uploaderId', 'jobId'])
    .where('id', '=', id)
    .where('businessId', '=', scope.business.id)
    .executeTakeFirst();
  return photo?.jobId ? findVisibleJob(scope, photo.jobId) : photo?.uploaderId === scope.actor.userId;
}

export default async function photoRoutes(app) {
  const store = openPhotoStore(app.settings, app.db);
  await app.register(multipart, { limits: UPLOAD_LIMITS });

  app.post('/photos', { config: { access: CREW } }, async (request) => {
    const { userId, businessId } = request.actor;
    const upload = await readUpload(request);
    const fingerprint = hash('sha256', upload);
    // A repeat comes to the same id, so it leaves no second copy behind.
    const key = request.headers['idempotency-key'] || randomUUID();
    const id = hash('sha256', JSON.stringify([userId, businessId, key, fingerprint])).slice(0, 32);

    // The bytes are safe before any row speaks of them.
    await store.put(id, await cleanPhoto(upload));
    const record = async (work) => {
      await work.db
        .insertInto('photos')
        .values({ id, businessId, uploaderId: userId, createdAt: work.now })
        .onConflict((existing) => existing.doNothing())
        .execute();
      return { id };
    };
    return request.write(record, { fingerprint });
  });

  app.get(
    '/photos/:id',
    { config: { access: MEMBERS }, schema: { params: idParams } },
    async (request, reply) => {
      if (!(await maySee(await request.read(), request.params.id))) throw notFound();
      const jpeg = await store.get(request.params.id);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .header('vary', 'authorization')
        .header('x-content-type-options', 'nosniff')
        .send(jpeg);
    },
  );
}
