import { isStaff } from '#domain/roles.js';
import { categoryOf, noticeText } from './kinds.js';

const ownNotices = (query, { actor, business }) =>
  query.where('notifications.userId', '=', actor.userId).where('notifications.businessId', '=', business.id);

/** What someone was told in a role that they have lost, or about a job that is no longer theirs, is left out. */
function visibleNotices(scope) {
  const { db, actor, business } = scope;
  const notices = ownNotices(db.selectFrom('notifications'), scope).leftJoin('jobs', 'jobs.id', 'jobId');
  if (isStaff(actor.role)) return notices;
  const inRole = notices.where('audience', '=', actor.role);
  if (actor.role === 'driver') {
    return inRole.where((row) => row.or([row('jobId', 'is', null), row('driverId', '=', actor.userId)]));
  }
  const records = db.selectFrom('customers').select('id').where('customers.businessId', '=', business.id);
  return inRole.where('customerId', 'in', records.where('customers.userId', '=', actor.userId));
}

const present = (t, { id, jobId, kind, params, at, readAt }) => ({
  id,
  jobId,
  kind,
  category: categoryOf(kind),
  text: noticeText(t, { kind, params: JSON.parse(params) }),
  at,
  read: Boolean(readAt),
});

export async function listNotices(scope, t, { limit, cursor }) {
  const rows = await visibleNotices(scope)
    .selectAll('notifications')
    .$if(cursor !== undefined, (query) => query.where('position', '<', cursor))
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return {
    items: rows.slice(0, limit).map((row) => present(t, row)),
    nextCursor: rows.length > limit ? String(rows[limit - 1].position) : null,
  };
}

/** Gives `(t) => notice`, or undefined for one that the actor may not see. */
export async function findNotice(scope, id) {
  const notice = visibleNotices(scope).selectAll('notifications').where('notifications.id', '=', id);
  const row = await notice.executeTakeFirst();
  return row && ((t) => present(t, row));
}

export const countUnread = (scope) =>
  visibleNotices(scope)
    .select(({ fn }) => fn.countAll().as('count'))
    .where('readAt', 'is', null)
    .executeTakeFirst();

/** Marks one notice, or all `upTo` one, or with neither all. */
export async function markRead(work, { id, upTo }) {
  const { db, actor, now } = work;
  const last = (noticeId) => db.selectFrom('notifications').select('position').where('id', '=', noticeId);
  await ownNotices(db.updateTable('notifications').set({ readAt: now }), work)
    .where('readAt', 'is', null)
    .$if(Boolean(id), (query) => query.where('id', '=', id))
    .$if(Boolean(upTo), (query) => query.where('position', '<=', last(upTo)))
    .execute();
  work.emit({ type: 'notification.read', userId: actor.userId });
  return countUnread(work);
}
