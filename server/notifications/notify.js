import { randomUUID } from 'node:crypto';
import { STAFF } from '#domain/roles.js';
import { queueMail, queuePush } from './delivery.js';
import { MAILED_KINDS, toggleOf } from './kinds.js';

const KEPT_FOR_EACH = 1000;
const TRIM_EVERY = 100;

const toldIn = new WeakMap();

/** A customer whom staff entered has no account, so they are a recipient with no `userId`. */
function recipientsOf({ db, business }, job, audience, kind) {
  const settings = ['users.id as userId', 'language', `${toggleOf(kind)} as wanted`];
  if (audience === 'customer') {
    return db
      .selectFrom('customers')
      .leftJoin('users', 'users.id', 'customers.userId')
      .select(({ fn }) => [...settings, fn.coalesce('customers.email', 'users.email').as('email')])
      .where('businessId', '=', business.id)
      .where('customers.id', '=', job.customerId)
      .execute();
  }
  if (audience === 'driver' && !job.driverId) return [];
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select([...settings, 'email'])
    .where('businessId', '=', business.id)
    .where('status', '=', 'active')
    .where((member) =>
      audience === 'driver' ? member('userId', '=', job.driverId) : member('role', 'in', STAFF),
    )
    .execute();
}

/** An owner who drives is both staff and driver, and needs telling only once. */
function isRepeat({ db }, ...news) {
  const told = toldIn.get(db) ?? new Set();
  const key = JSON.stringify(news);
  const repeat = told.has(key);
  toldIn.set(db, told.add(key));
  return repeat;
}

async function addToInbox({ db, business, now }, notice) {
  const theirs = (query) => query.where('userId', '=', notice.userId).where('businessId', '=', business.id);
  const newest = await theirs(db.selectFrom('notifications').select('position'))
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  const position = (newest?.position ?? 0) + 1;
  await db
    .insertInto('notifications')
    .values({ ...notice, businessId: business.id, position, at: now })
    .execute();
  if (position % TRIM_EVERY === 0) {
    await theirs(db.deleteFrom('notifications'))
      .where('position', '<=', position - KEPT_FOR_EACH)
      .execute();
  }
}

/**
 * Tells a job's `customer`, its `driver` or the `staff` what has happened, leaving out whoever did it.
 * The words are `notice.<kind>`, filled from `params` and the job's number.
 * Someone who has switched this kind off gets no push, banner or mail, and finds it in their list already read.
 */
export async function notify(work, job, audience, kind, params) {
  const words = { number: job.number, ...params };
  for (const recipient of await recipientsOf(work, job, audience, kind)) {
    const { userId } = recipient;
    if ((userId && userId === work.actor?.userId) || isRepeat(work, userId, kind, words)) continue;
    const wanted = recipient.wanted !== 0;
    if (wanted && MAILED_KINDS.has(kind))
      await queueMail(work, recipient, { job, audience, kind, params: words });
    if (!userId) continue;

    const id = randomUUID();
    // A driver who is taken off a job can no longer open it.
    const jobId = kind === 'stop_removed' ? null : job.id;
    const readAt = wanted ? null : work.now;
    await addToInbox(work, { id, userId, audience, jobId, kind, params: JSON.stringify(words), readAt });
    work.emit({ type: 'notification.created', notificationId: id, userId });
    if (wanted) await queuePush(work, { id, userId, kind, number: job.number });
  }
}
