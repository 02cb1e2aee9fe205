import { randomUUID } from 'node:crypto';
import { STAFF } from '#domain/roles.js';

async function recipientsOf({ db, business }, job, audience) {
  if (audience === 'driver') return job.driverId ? [job.driverId] : [];
  const query =
    audience === 'staff'
      ? db.selectFrom('memberships').where('role', 'in', STAFF).where('status', '=', 'active')
      : db.selectFrom('customers').where('id', '=', job.customerId).where('userId', 'is not', null);
  const rows = await query.select('userId').where('businessId', '=', business.id).execute();
  return rows.map(({ userId }) => userId);
}

/**
 * Tells a job's `customer`, its `driver` or the `staff` what has happened, leaving out whoever did it.
 * The words are `notice.<kind>`, filled from `params` and the job's number.
 */
export async function notify(work, job, audience, kind, params) {
  const recipients = await recipientsOf(work, job, audience);
  for (const userId of recipients.filter((id) => id !== work.actor?.userId)) {
    const id = randomUUID();
    await work.db
      .insertInto('notifications')
      .values({
        id,
        businessId: work.business.id,
        userId,
        jobId: job.id,
        kind,
        params: JSON.stringify({ number: job.number, ...params }),
        at: work.now,
      })
      .execute();
    work.emit({ type: 'notification.created', notificationId: id, userId });
  }
}
