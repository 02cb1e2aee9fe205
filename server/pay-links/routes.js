import { STAFF } from '#domain/roles.js';
import { card } from '#domain/schemas/booking.js';
import { idParams } from '#domain/schemas/common.js';
import { linkParams, linkPayment, linkPin } from '#domain/schemas/pay-links.js';
import { presentCard, tokenizeCard } from '../billing/cards.js';
import { settleJob } from '../billing/settle.js';
import { attemptLimit } from '../platform/attempts.js';
import { readScope, transact } from '../platform/work.js';
import { keepCard, payDue, payerOf, placePin } from './changes.js';
import { createLink, linkExpiry, requireLink } from './links.js';
import { viewLink } from './view.js';

const linkWrites = attemptLimit({ code: 'pay_link_busy', max: 40, minutes: 60 });

export default async function payLinkRoutes(app) {
  const ofJob = { config: { access: STAFF }, schema: { params: idParams } };

  app.get('/jobs/:id/pay-link', ofJob, async (request) => ({
    expiresAt: await linkExpiry(await request.read(), request.params.id),
  }));

  // Not through request.write, which would keep the reply, and with it the token.
  app.post('/jobs/:id/pay-link', ofJob, async ({ actor, params }) => {
    const scope = { businessId: actor.businessId, actor };
    const { token, expiresAt } = await transact(app, scope, (work) => createLink(work, params.id));
    return { link: `${app.publicUrl()}/app/pay/${token}`, expiresAt };
  });

  app.decorateRequest('link', null);
  async function openLink(request, reply) {
    reply.header('cache-control', 'no-store');
    request.link = await requireLink(app.db, request.params.token, app.clock());
    if (request.method === 'POST') await linkWrites.take(app.db, request.link.jobId, app.clock());
  }
  const byLink = (body) => ({
    config: { access: 'public' },
    schema: { params: linkParams, ...(body && { body }) },
    preHandler: openLink,
  });
  const read = ({ link }) => readScope(app, { businessId: link.businessId });
  const write = ({ link }, change, input) =>
    transact(app, { businessId: link.businessId }, (work) => change(work, link, input));
  const view = async (request) => viewLink(await read(request), request.link, request.t);

  app.get('/pay-links/:token', byLink(), view);

  app.post('/pay-links/:token/pin', byLink(linkPin), async (request) => {
    await write(request, placePin, request.body);
    return view(request);
  });

  app.post('/pay-links/:token/cards', byLink(card), async (request) => {
    const tokenized = await tokenizeCard(await read(request), request.body, payerOf(request.link));
    return presentCard(await write(request, keepCard, tokenized));
  });

  app.post('/pay-links/:token/pay', byLink(linkPayment), async (request) => {
    await write(request, payDue, request.body);
    await settleJob(app, request.link.jobId);
    return view(request);
  });
}
