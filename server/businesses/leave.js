import { sql } from 'kysely';
import { conflict } from '#domain/refusal.js';
import { HOLDING } from '../jobs/queries.js';

/** Refuses with `<cause>_open_job` or `<cause>_balance` while any of the jobs that `narrow` picks is unfinished. */
export async function requireSettled({ db, business }, cause, narrow = (jobs) => jobs) {
  const jobs = narrow(
    db.selectFrom('jobs').select(['number', 'stranded']).where('businessId', '=', business.id),
  ).limit(1);
  const unfinished = {
    open_job: HOLDING,
    balance: sql`"balanceCents" <> 0`,
  };
  for (const [kind, condition] of Object.entries(unfinished)) {
    const job = await jobs.where(condition).executeTakeFirst();
    if (!job) continue;
    const context = job.stranded ? 'stranded' : undefined;
    throw conflict(`${cause}_${kind}`, { params: { number: job.number, business: business.name, context } });
  }
}

/** The same for the actor's own orders. */
export function requireOrdersSettled(work, cause) {
  const records = work.db.selectFrom('customers').select('id').where('userId', '=', work.actor.userId);
  return requireSettled(work, cause, (jobs) => jobs.where('customerId', 'in', records));
}

/** Ends one person's membership, or with no `userId` everyone's. */
export async function endMemberships(work, userId) {
  const ended = await work.db
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where('businessId', '=', work.business.id)
    .where('status', '=', 'active')
    .$if(Boolean(userId), (query) => query.where('userId', '=', userId))
    .returning(['userId', 'role'])
    .execute();
  for (const member of ended) {
    work.emit({ type: 'access.revoked', userId: member.userId });
    if (member.role !== 'customer') work.emit({ type: 'driver.status', userId: member.userId });
  }
}

/** Its jobs and invoices stay in the database, but nobody can open or join it again. */
export async function closeBusiness(work) {
  const { db, business, now } = work;
  await requireSettled(work, 'close');
  await db.updateTable('businesses').set({ closedAt: now }).where('id', '=', business.id).execute();
  await db.deleteFrom('invites').where('businessId', '=', business.id).execute();
  await endMemberships(work);
  return { ok: true };
}
