// Notices that leave the server: pushes and mail. Both go after commit.
import { randomUUID } from 'node:crypto';
import { loadBusiness } from '../platform/business.js';
import { defineMailTask } from '../mail/send.js';
import { translatorFor } from '../platform/localization.js';
import { noticeText } from './kinds.js';

// A push that is minutes late is of no use, and the notice is in the list anyway.
const MAX_PUSH_TRIES = 6;

// Every process hears every event, and only the one that sent a local push should log it.
const THIS_PROCESS = randomUUID();

/** The local version has nothing to retry, so it needs no task. Its log line holds none of the notice's words. */
export function queuePush(work, { id, userId, kind, number }) {
  if (work.adapters.push) return work.schedule('notice.push', { id });
  return work.emit({ type: 'push.logged', by: THIS_PROCESS, line: `Push to ${userId}: ${kind} #${number}` });
}

export async function queueMail(work, { email, language }, { job, audience, kind, params }) {
  if (!work.adapters.mailer || !email) return;
  // Someone with no account has no screen to open.
  const path = language && `${audience === 'customer' ? 'orders' : 'jobs'}/${job.id}`;
  await work.schedule('notice.mail', { businessId: work.business.id, email, language, kind, params, path });
}

/** Drops the notices that are still waiting to be mailed to an address, or about any of these jobs. */
export async function dropQueuedMail(work, address, jobs) {
  const jobIds = new Set(jobs.map(({ id }) => id));
  const queued = await work.db.selectFrom('tasks').selectAll().where('kind', '=', 'notice.mail').execute();
  for (const { key, payload } of queued) {
    const { email, path } = JSON.parse(payload);
    if (email === address || jobIds.has(path?.split('/')[1])) await work.unschedule(key);
  }
}

async function sendPush({ db, adapters }, { id }) {
  const notice = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('businesses', 'businesses.id', 'notifications.businessId')
    .select(['userId', 'businessId', 'jobId', 'kind', 'params', 'language', 'pushToken'])
    .select('businesses.name as title')
    .where('notifications.id', '=', id)
    .executeTakeFirst();
  if (!notice) return;
  const { userId, businessId, jobId, kind, params, language, pushToken, title } = notice;
  const body = noticeText(translatorFor(language), { kind, params: JSON.parse(params) });
  await adapters.push?.notify(userId, { id, title, body, kind, businessId, jobId, pushToken });
}

async function composeMail(app, { businessId, email, language, path, ...notice }) {
  const t = translatorFor(language ?? undefined);
  const business = await loadBusiness(app.db, businessId);
  const link = path && t('noticeMail.open', { link: `${app.publicUrl()}/app/${path}` });
  return {
    to: { address: email },
    replyTo: business.email ?? undefined,
    subject: t('noticeMail.subject', { business: business.name, number: notice.params.number }),
    text: [noticeText(t, notice), link, business.name].filter(Boolean).join('\n\n'),
  };
}

export function deliverNotices(app) {
  if (!app.settings.isPublic || app.settings.pushModule === 'local')
    app.bus.on('push.logged', ({ by, line }) => by === THIS_PROCESS && app.adapters.print(line));
  app.tasks.define('notice.push', (payload, { tries }) => tries < MAX_PUSH_TRIES && sendPush(app, payload));
  defineMailTask(app, 'notice.mail', (payload) => composeMail(app, payload));
}
