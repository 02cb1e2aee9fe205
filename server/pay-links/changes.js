// What the holder of a link can do. Nobody is signed in, so `work` has no actor.
import { amountDue } from '#domain/job-actions.js';
import { mayMovePin } from '#domain/pay-link.js';
import { conflict, Refusal } from '#domain/refusal.js';
import { findCard, saveCard } from '../billing/cards.js';
import { payByCard, refuseIfProcessing } from '../billing/collect.js';
import { correctDetails } from '../jobs/changes.js';
import { openJob, saveJob } from '../jobs/store.js';

/** Declined cards are counted against the job, so that a new link brings no new tries. */
export const payerOf = ({ jobId }) => `link:${jobId}`;

export async function placePin(work, link, pin) {
  const job = await openJob(work, link.jobId);
  if (!mayMovePin(job)) throw conflict('pin_too_late');
  if (Object.keys(pin).every((field) => pin[field] === job[field])) return;
  await correctDetails(work, job, pin);
  await saveJob(work, job);
}

export async function keepCard(work, link, tokenized) {
  const card = await saveCard(work, tokenized);
  await work.db.updateTable('payLinks').set({ cardId: card.id }).where('jobId', '=', link.jobId).execute();
  return card;
}

export async function payDue(work, link, { cardToken, expectedDueCents }) {
  const job = await openJob(work, link.jobId);
  refuseIfProcessing(job);
  if (amountDue(job) === 0) throw conflict('nothing_owed');
  if (amountDue(job) !== expectedDueCents) throw conflict('amount_changed');
  const card = cardToken === link.cardId && (await findCard(work, cardToken));
  if (!card) throw new Refusal('card_unknown', { field: 'cardToken' });
  await payByCard(work, job, card, payerOf(link));
  await saveJob(work, job);
}
