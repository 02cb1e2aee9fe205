// What a deleted account takes with it. docs/rules.md lists what stays, and why.
import { earlier } from '#domain/dates.js';
import { forgetContact } from '../auth/codes.js';
import { forgetCardsLater } from '../billing/forget-cards.js';
import { zipCentre } from '../geocode/zips.js';
import { relabelJob } from '../jobs/store.js';
import { dropQueuedMail } from '../notifications/delivery.js';
import { scrubRepliesLater } from '../platform/scrub-replies.js';
import { changeIdentity, loadUser } from './profile.js';

const ERASED_NAME = 'Deleted account';

// About ten kilometres, for a ZIP with no known centre.
const blurred = ({ lat, lng }) => ({ lat: Number(lat.toFixed(1)), lng: Number(lng.toFixed(1)) });

function erasedColumns(job, isOwn) {
  // The name and phone that staff entered are the business's own record.
  if (!isOwn) return { instructions: '' };
  const contact = { customerName: ERASED_NAME, contactPhone: '', instructions: '' };
  // The books need the address only of a job that was billed.
  if (job.invoiceId) return contact;
  return { ...contact, address: job.zip, ...(zipCentre(job.zip) ?? blurred(job)), pinSource: 'zip_centre' };
}

/** Erases one customer record's jobs, and gives their rows. */
async function eraseJobs(work, record) {
  const { db } = work;
  const { businessId, id, userId } = record;
  const theirs = db.selectFrom('jobs').where('businessId', '=', businessId).where('customerId', '=', id);
  const jobs = await theirs
    .selectAll()
    .select((job) =>
      job.selectFrom('invoices').select('id').whereRef('jobId', '=', 'jobs.id').limit(1).as('invoiceId'),
    )
    .execute();
  for (const job of jobs) await relabelJob(work, job, erasedColumns(job, id === userId));

  const ofThoseJobs = (query) => query.where('jobId', 'in', theirs.select('id'));
  await ofThoseJobs(db.updateTable('jobEvents').set({ note: null }))
    .where('actorId', '=', userId)
    .execute();
  // The one notice to the crew that names the customer.
  await ofThoseJobs(db.deleteFrom('notifications')).where('kind', '=', 'requested').execute();
  return jobs;
}

export async function erasePerson(work, userId) {
  const { db, now } = work;
  const { phone, email, createdAt } = await loadUser(work, userId);
  const records = await db.selectFrom('customers').selectAll().where('userId', '=', userId).execute();
  const jobs = [];
  for (const record of records) jobs.push(...(await eraseJobs(work, record)));
  await forgetCardsLater(work, userId, records, jobs);

  const theirRecords = db.updateTable('customers').where('userId', '=', userId);
  await theirRecords.set({ contactPhones: '' }).where('id', '=', userId).execute();
  await changeIdentity(work, userId, { name: ERASED_NAME, phone: null, email: null, deletedAt: now });
  await theirRecords.set({ userId: null }).execute();

  await db.deleteFrom('notifications').where('userId', '=', userId).execute();
  await db.deleteFrom('idempotency').where('userId', '=', userId).execute();
  for (const contact of [phone, email].filter(Boolean)) await forgetContact(db, contact);
  await dropQueuedMail(work, email, jobs);
  await scrubRepliesLater(work, {
    email,
    ids: [userId, ...[...records, ...jobs].map(({ id }) => id)],
    since: records.reduce((first, record) => earlier(first, record.createdAt), createdAt),
  });
}
