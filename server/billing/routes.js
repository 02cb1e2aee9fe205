import { z } from 'zod';
import { STAFF } from '#domain/roles.js';
import { card } from '#domain/schemas/booking.js';
import { id } from '#domain/schemas/common.js';
import { presentCard, saveCard, savedCards, tokenizeCard } from './cards.js';

const config = { access: [...STAFF, 'customer'] };

export default async function cardRoutes(app) {
  app.post('/cards', { config, schema: { body: card } }, async (request) => {
    const tokenized = await tokenizeCard(await request.read(), request.body, request.actor.userId);
    const { last4, expMonth, expYear } = tokenized;
    return request.write(async (work) => presentCard(await saveCard(work, tokenized)), {
      fingerprint: [last4, expMonth, expYear],
    });
  });

  const querystring = z.object({ customerId: id.optional() });
  app.get('/cards', { config, schema: { querystring } }, async (request) => {
    const cards = await savedCards(await request.read(), request.query.customerId);
    return { items: cards.map(presentCard), nextCursor: null };
  });
}
