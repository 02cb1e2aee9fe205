// The cards of someone who has deleted their account.
import { sql } from 'kysely';
import { addDays, later } from '#domain/dates.js';
import { transact } from '../platform/work.js';

const TASK = 'cards.forget';
// The landfill's ticket comes after the pickup, and deleting an account is no way out of paying for it.
const DAYS_TO_WEIGH = 30;
const BLANK = { providerToken: '', brand: '', last4: '', expMonth: 0, expYear: 0 };

async function cardsOfRecord({ db }, { businessId, id }) {
  const jobs = db.selectFrom('jobs').where('businessId', '=', businessId).where('customerId', '=', id);
  const namedIn = (table) => db.selectFrom(table).select('cardId').where('jobId', 'in', jobs.select('id'));
  const cards = await jobs.select('cardId').union(namedIn('payments')).union(namedIn('payLinks')).execute();
  await db.deleteFrom('payLinks').where('jobId', 'in', jobs.select('id')).execute();
  return cards.map(({ cardId }) => cardId).filter(Boolean);
}

/** Schedules the end of each card that the person typed in, or that was used for their `jobs`. */
export async function forgetCardsLater(work, userId, records, jobs) {
  const typed = await work.db
    .updateTable('cards')
    .set({ enteredBy: null })
    .where('enteredBy', '=', userId)
    .returning(['id', 'businessId'])
    .execute();
  for (const businessId of new Set([...typed, ...records].map((row) => row.businessId))) {
    const here = (rows) => rows.filter((row) => row.businessId === businessId);
    const cardIds = here(typed).map(({ id }) => id);
    for (const record of here(records)) cardIds.push(...(await cardsOfRecord(work, record)));
    const dueAt = here(jobs)
      .filter(({ pickedUpDate }) => pickedUpDate)
      .reduce(
        (due, job) => later(due, `${addDays(job.pickedUpDate, DAYS_TO_WEIGH)}T00:00:00.000Z`),
        work.now,
      );
    const jobIds = here(jobs).map(({ id }) => id);
    await work.schedule(TASK, { businessId, cardIds: [...new Set(cardIds)], jobIds }, { dueAt });
  }
}

async function forgetCard({ db }, cardId, theirJobIds) {
  const payments = db.selectFrom('payments').select('id').where('cardId', '=', cardId);
  if (await payments.where(sql`"step" is not null`).executeTakeFirst())
    throw new Error('A payment on the card is still under way.');

  const jobs = await db.selectFrom('jobs').select('id').where('cardId', '=', cardId).execute();
  for (const { id } of jobs.filter((job) => theirJobIds.has(job.id))) {
    const withoutCard = (job) => ({ cardId: null, version: job('version', '+', 1) });
    await db.updateTable('jobs').set(withoutCard).where('id', '=', id).execute();
  }
  // An admin who leaves has typed in other people's cards, and those stay on file.
  if (jobs.every(({ id }) => theirJobIds.has(id)))
    await db.updateTable('cards').set(BLANK).where('id', '=', cardId).execute();
}

export function defineCardForgetting(app) {
  app.tasks.define(TASK, async ({ businessId, cardIds, jobIds }) => {
    const theirJobIds = new Set(jobIds);
    for (const cardId of cardIds)
      await transact(app, { businessId }, (work) => forgetCard(work, cardId, theirJobIds));
  });
}
