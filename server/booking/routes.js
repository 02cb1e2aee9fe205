import { eachDay } from '#domain/dates.js';
import { notFound } from '#domain/refusal.js';
import { STAFF } from '#domain/roles.js';
import { availabilityQuery, bookingRequest, quoteRequest } from '#domain/schemas/booking.js';
import { actionQuery } from '#domain/schemas/jobs.js';
import { requireVisibleJob } from '../jobs/queries.js';
import { replyWithJob } from '../jobs/reply.js';
import { bookJob, quoteFor } from './book.js';
import { busyDays, freeFor } from './calendar.js';
import { loadHolds } from './holds.js';
import { loadOffer } from './offer.js';

const config = { access: [...STAFF, 'customer'] };

async function availability(scope, { sizeId, from, to, jobId, swapOfId }) {
  const sizes = scope.db.selectFrom('sizes').select('id').where('businessId', '=', scope.business.id);
  if (!(await sizes.where('id', '=', sizeId).executeTakeFirst())) throw notFound();
  const job = jobId && (await requireVisibleJob(scope, jobId));
  // A swap takes over a job's pickup, but not its container.
  const changing = swapOfId ? await requireVisibleJob(scope, swapOfId) : job;
  const holds = await loadHolds(scope, sizeId);
  const freeOn = freeFor(scope, holds, sizeId, job);
  return {
    items: eachDay(from, to).map((date) => ({ date, free: freeOn(date) })),
    nextCursor: null,
    ...(changing && busyDays(scope, holds, changing.id)),
  };
}

export default async function bookingRoutes(app) {
  app.get('/offer', { config }, async (request) => loadOffer(await request.read()));

  app.get('/availability', { config, schema: { querystring: availabilityQuery } }, async (request) =>
    availability(await request.read(), request.query),
  );

  app.post('/quotes', { config, schema: { body: quoteRequest } }, async (request) =>
    quoteFor(await request.read(), request.body, request.t),
  );

  app.post('/jobs', { config, schema: { body: bookingRequest, querystring: actionQuery } }, (request) =>
    replyWithJob(request, (work) => bookJob(work, request.body, request.t)),
  );
}
