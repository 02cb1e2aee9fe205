import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { STAFF } from '#domain/roles.js';
import { precompile } from '../db/precompile.js';
import { queueMail, queuePush } from './delivery.js';
import { MAILED_KINDS, toggleOf } from './kinds.js';

const KEPT_FOR_EACH = 1000;
const TRIM_EVERY = 100;

const toldIn = new WeakMap();

const SETTINGS = ['users.id as userId', 'language', 'notifyJobs', 'notifyPayments', 'notifyReminders'];

const membersOf = (db, slot) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select([...SETTINGS, 'email'])
    .where('businessId', '=', slot('businessId'))
    .where('status', '=', 'active');

/** Each audience as a query of a job. A customer whom staff entered has no account, and so no `userId`. */
const RECIPIENTS = {
  customer: precompile((db, slot) =>
    db
      .selectFrom('customers')
      .leftJoin('users', 'users.id', 'customers.userId')
      .select(({ fn }) => [...SETTINGS, fn.coalesce('customers.email', 'users.email').as('email')])
      .where('businessId', '=', slot('businessId'))
      .where('customers.id', '=', slot('customerId')),
  ),
  driver: precompile((db, slot) => membersOf(db, slot).where('userId', '=', slot('driverId'))),
  staff: precompile((db, slot) => membersOf(db, slot).where('role', 'in', STAFF)),
};

const inboxOf = (query, valueOf) =>
  query.where('userId', '=', valueOf('userId')).where('businessId', '=', valueOf('businessId'));

const newestPosition = (db, slot) =>
  inboxOf(db.selectFrom('notifications').select('position'), slot)
    .orderBy('position', 'desc')
    .limit(sql.lit(1));

const NOTICE_COLUMNS = ['id', 'businessId', 'userId', 'audience', 'jobId', 'kind', 'params', 'at', 'readAt'];

const appendNotice = precompile((db, slot) =>
  db
    .insertInto('notifications')
    .values({
      ...Object.fromEntries(NOTICE_COLUMNS.map((column) => [column, slot(column)])),
      position: sql`1 + coalesce(${newestPosition(db, slot)}, 0)`,
    })
    .returning('position'),
);

/** An owner who drives is both staff and driver, and needs telling only once. */
function isRepeat({ db }, ...news) {
  const told = toldIn.get(db) ?? new Set();
  const key = JSON.stringify(news);
  const repeat = told.has(key);
  toldIn.set(db, told.add(key));
  return repeat;
}

async function addToInbox({ db, business, now }, fields) {
  const notice = { ...fields, businessId: business.id, at: now };
  const [{ position }] = await appendNotice(db, notice);
  if (position % TRIM_EVERY === 0) {
    await inboxOf(db.deleteFrom('notifications'), (name) => notice[name])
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
  if (audience === 'driver' && !job.driverId) return;
  const words = { number: job.number, ...params };
  for (const recipient of await RECIPIENTS[audience](work.db, job)) {
    const { userId } = recipient;
    if ((userId && userId === work.actor?.userId) || isRepeat(work, userId, kind, words)) continue;
    const wanted = recipient[toggleOf(kind)] !== 0;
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

export const notifyOfRequest = (work, job) =>
  notify(work, job, 'staff', 'requested', {
    name: job.customerName,
    context: job.swapOfId ? 'swap' : undefined,
  });
