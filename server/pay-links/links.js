import { randomBytes } from 'node:crypto';
import { HOUR_MS, instantAfter } from '#domain/dates.js';
import { PAY_LINK_DAYS, wantsPayLink } from '#domain/pay-link.js';
import { conflict, notFound, Refusal } from '#domain/refusal.js';
import { loadJobRow } from '../jobs/queries.js';
import { hashToken } from '../platform/access.js';

/** Makes the job's link and ends any earlier one, which is how a link sent to the wrong person is taken back. */
export async function createLink(work, jobId) {
  const job = await loadJobRow(work, jobId);
  if (!job) throw notFound();
  if (!wantsPayLink(job)) throw conflict('nothing_owed');
  const token = randomBytes(24).toString('base64url');
  const expiresAt = instantAfter(work.now, PAY_LINK_DAYS * 24 * HOUR_MS);
  const fresh = { tokenHash: hashToken(token), cardId: null, expiresAt };
  await work.db
    .insertInto('payLinks')
    .values({ jobId, businessId: job.businessId, ...fresh })
    .onConflict((existing) => existing.column('jobId').doUpdateSet(fresh))
    .execute();
  return { token, expiresAt };
}

/** When the job's link ends, or null if it has none that works. */
export async function linkExpiry(scope, jobId) {
  if (!(await loadJobRow(scope, jobId))) throw notFound();
  const link = await scope.db
    .selectFrom('payLinks')
    .select('expiresAt')
    .where('jobId', '=', jobId)
    .where('expiresAt', '>', scope.now)
    .executeTakeFirst();
  return link?.expiresAt ?? null;
}

/** The link that a token opens. One that is unknown, replaced or expired gets the same refusal. */
export async function requireLink(db, token, now) {
  const link = await db
    .selectFrom('payLinks')
    .innerJoin('businesses', 'businesses.id', 'payLinks.businessId')
    .selectAll('payLinks')
    .where('tokenHash', '=', hashToken(token))
    .where('payLinks.expiresAt', '>', now)
    .where('businesses.closedAt', 'is', null)
    .executeTakeFirst();
  if (!link) throw new Refusal('pay_link_ended', { status: 404, params: { days: PAY_LINK_DAYS } });
  return link;
}
