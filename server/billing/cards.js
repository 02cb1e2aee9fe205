import { randomUUID } from 'node:crypto';
import { cardBrand, isCardExpired } from '#domain/card.js';
import { Refusal } from '#domain/refusal.js';
import { isStaff } from '#domain/roles.js';
import { customerRecordIds } from '../jobs/list.js';
import { attemptLimit } from '../platform/attempts.js';
import { askProvider } from './provider.js';

const RECENT_JOBS = 50;

export const declinedCards = attemptLimit({ code: 'too_many_declines', max: 10, minutes: 60 });

/**
 * Has the provider turn a card into a token, outside any transaction. Gives all that we keep of it:
 * the number and CVC go no further than this call.
 */
export async function tokenizeCard({ db, adapters, now, today }, card, payerId) {
  const { provider } = adapters;
  if (!provider) throw new Refusal('cards_not_taken');
  if (isCardExpired(card, today)) throw new Refusal('card_expired', { field: 'expYear' });
  await declinedCards.refuseIfSpent(db, payerId, now);
  // The provider's own error may quote the card, so it is dropped here.
  const { token } = await askProvider(() => provider.tokenize(card)).catch(() => {
    throw new Refusal('provider_down', { status: 503 });
  });
  if (!token) {
    await declinedCards.count(db, payerId, now);
    throw new Refusal('card_refused', { field: 'number' });
  }
  const { number, expMonth, expYear } = card;
  const test = Number(Boolean(provider.test));
  return { providerToken: token, brand: cardBrand(number), last4: number.slice(-4), expMonth, expYear, test };
}

export async function saveCard(work, tokenized) {
  const card = {
    ...tokenized,
    id: randomUUID(),
    businessId: work.business.id,
    enteredBy: work.actor?.userId ?? null,
  };
  await work.db
    .insertInto('cards')
    .values({ ...card, createdAt: work.now })
    .execute();
  return card;
}

export const presentCard = ({ id, brand, last4, expMonth, expYear }) => ({
  cardToken: id,
  brand,
  last4,
  expMonth,
  expYear,
});

/** A card that the present provider can charge. A test card never pays a real provider's bill, nor the reverse. */
export function findCard({ db, business, adapters: { provider } }, id) {
  if (!provider || !id) return undefined;
  return db
    .selectFrom('cards')
    .selectAll()
    .where('id', '=', id)
    .where('businessId', '=', business.id)
    .where('test', '=', Number(Boolean(provider.test)))
    .executeTakeFirst();
}

/** The cards that have worked on a customer's recent jobs. Customers get only those they typed in themselves. */
export async function savedCards(scope, customerId) {
  const { db, business, actor, today } = scope;
  const staff = isStaff(actor.role);
  const recordIds =
    staff && !customerId ? [] : await customerRecordIds(db, business.id, staff ? { customerId } : actor);
  if (recordIds.length === 0) return [];
  const jobs = await db
    .selectFrom('jobs')
    .select('cardId')
    .where('businessId', '=', business.id)
    .where('customerId', 'in', recordIds)
    .orderBy('number', 'desc')
    .limit(RECENT_JOBS)
    .execute();
  const cards = new Map();
  for (const id of new Set(jobs.map(({ cardId }) => cardId))) {
    const card = await findCard(scope, id);
    if (!card || isCardExpired(card, today) || !(staff || card.enteredBy === actor.userId)) continue;
    const sameCard = [card.brand, card.last4, card.expMonth, card.expYear].join();
    if (!cards.has(sameCard)) cards.set(sameCard, card);
  }
  return [...cards.values()];
}

/** The card behind a token: one that the actor typed in, or for staff one on file for this customer. */
export async function findUsableCard(scope, cardToken, customerId) {
  if (!scope.adapters.provider) throw new Refusal('cards_not_taken', { field: 'cardToken' });
  const card = await findCard(scope, cardToken);
  const isOnFile = async () => (await savedCards(scope, customerId)).some(({ id }) => id === card.id);
  if (card && (card.enteredBy === scope.actor.userId || (await isOnFile()))) return card;
  throw new Refusal('card_unknown', { field: 'cardToken' });
}
