import { conflict } from '#domain/refusal.js';
import { endSessions } from '../auth/sessions.js';
import { enterBusinessesOf } from '../businesses/enter.js';
import { endMemberships, requireSettled } from '../businesses/leave.js';
import { relabelJob } from '../jobs/store.js';
import { changeIdentity } from './profile.js';

const ERASED_NAME = 'Deleted account';

async function leave(work, role) {
  const { db, business } = work;
  const { userId } = work.actor;
  if (role === 'owner') throw conflict('delete_owns_business', { params: { business: business.name } });
  const records = db.selectFrom('customers').select('id').where('userId', '=', userId);
  await requireSettled(work, 'delete', (jobs) => jobs.where('customerId', 'in', records));
  await requireSettled(work, 'delete', (jobs) =>
    jobs.where('driverId', '=', userId).where('state', '=', 'open'),
  );
  await endMemberships(work, userId);
}

/** Erases what the person gave us. Issued invoices stay, and so does what a business entered itself. */
async function erase(work, userId) {
  const { db, now } = work;
  await changeIdentity(work, userId, { name: ERASED_NAME, phone: null, email: null, deletedAt: now });
  const businesses = db.selectFrom('memberships').select('businessId').where('userId', '=', userId);
  const ownJobs = db
    .selectFrom('jobs')
    .where('businessId', 'in', businesses)
    .where('customerId', '=', userId);
  for (const job of await ownJobs.selectAll().execute()) {
    await relabelJob(work, job, { customerName: ERASED_NAME, contactPhone: '', instructions: '' });
  }
  await db.updateTable('customers').set({ userId: null }).where('userId', '=', userId).execute();
  await db.updateTable('cards').set({ enteredBy: null }).where('enteredBy', '=', userId).execute();
  await db.deleteFrom('notifications').where('userId', '=', userId).execute();
  // The staff's notices of these jobs name them.
  await db.deleteFrom('notifications').where('jobId', 'in', ownJobs.select('id')).execute();
  await db.deleteFrom('idempotency').where('userId', '=', userId).execute();
}

export async function deleteAccount(work) {
  const { userId } = work.actor;
  for (const { role, inside } of await enterBusinessesOf(work, userId)) await leave(inside, role);
  await erase(work, userId);
  await endSessions(work, { userId });
  return { ok: true };
}
