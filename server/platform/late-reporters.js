import { HOUR_MS, instantAfter } from '#domain/dates.js';
import { attemptLimit } from './attempts.js';

export const LATE_REPORT_DAYS = 7;
// Several days of stops. Past it the phone is refused like any outsider, and keeps what it has.
const MAX_LATE_REQUESTS = 200;
const lateRequests = attemptLimit({
  code: 'late_reports',
  max: MAX_LATE_REQUESTS,
  minutes: LATE_REPORT_DAYS * 24 * 60,
});

/** `{businessId, role, stoppedDrivingAt}` for a removed driver who may still hand in what their phone has queued. */
export async function admitLateReporter({ db, clock }, userId, businessId) {
  const now = clock();
  const removed = await db
    .selectFrom('memberships')
    .innerJoin('businesses', 'businesses.id', 'memberships.businessId')
    .select(['businessId', 'stoppedDrivingAt'])
    .where('userId', '=', userId)
    .where('businessId', '=', businessId)
    .where('stoppedDrivingAt', '>', instantAfter(now, -LATE_REPORT_DAYS * 24 * HOUR_MS))
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  if (!removed || (await lateRequests.count(db, `${businessId}:${userId}`, now)) > MAX_LATE_REQUESTS)
    return null;
  return { ...removed, role: 'removed' };
}
