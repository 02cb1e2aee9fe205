import { conflict, notFound, Refusal } from '#domain/refusal.js';
import { copyToJobs } from './job-copies.js';
import { describePerson, isEnteredByStaff, recordsOfPerson } from './people.js';
import { editRecord, findCustomer, findNamedCustomer, linkCustomerRecords } from './records.js';

const updateRecords = ({ db, business }, ids, values) =>
  db
    .updateTable('customers')
    .set(values)
    .where('businessId', '=', business.id)
    .where('id', 'in', ids)
    .execute();

/** The account loses the record's jobs, and with them what it was told about them. */
async function dropLink(work, record) {
  const { db, business } = work;
  const jobIds = db
    .selectFrom('jobs')
    .select('id')
    .where('businessId', '=', business.id)
    .where('customerId', '=', record.id);
  await db
    .deleteFrom('notifications')
    .where('userId', '=', record.userId)
    .where('jobId', 'in', jobIds)
    .execute();
  await updateRecords(work, [record.id], { userId: null });
  // Word of one job is enough to make their open app reload its lists.
  const [latest] = await jobIds.orderBy('number', 'desc').limit(1).execute();
  if (latest) work.emit({ type: 'job.updated', jobId: latest.id, formerAccountId: record.userId });
}

async function checkPhone(work, record, phone) {
  if (!phone) throw new Refusal('required', { field: 'phone' });
  const holder = await findNamedCustomer(work, { phone });
  if (holder && holder.id !== record.id) {
    throw conflict('customer_phone_taken', { field: 'phone', params: { name: holder.name } });
  }
}

async function matchesAccount({ db }, { userId, phone, email }) {
  const account = await db
    .selectFrom('users')
    .select(['phone', 'email'])
    .where('id', '=', userId)
    .executeTakeFirst();
  return Boolean((phone && phone === account.phone) || (email && email === account.email));
}

async function changeRecord(work, record, changes) {
  const changed = { ...record, ...changes };
  const entered = isEnteredByStaff(record);
  if (entered && changed.phone !== record.phone) await checkPhone(work, record, changed.phone);
  await editRecord(work, record, changes);
  // A link rests on a shared phone or email, so correcting a mistyped one ends it.
  if (entered && record.userId && !(await matchesAccount(work, changed))) await dropLink(work, record);
  await copyToJobs(work, record, changed);
}

export async function changePerson(work, id, { taxExempt, linkBlocked, ...details }) {
  const records = await recordsOfPerson(work, id);
  const [leading] = records;
  await changeRecord(work, leading, details);
  if (linkBlocked === false) await updateRecords(work, [leading.id], { linkBlocked: 0 });
  await linkCustomerRecords(work, { customerId: leading.id });

  if (taxExempt !== undefined) {
    // Granted on one record, so that it leaves with that record if the link is undone; withdrawn from all.
    const ids = taxExempt ? [leading.id] : records.map((record) => record.id);
    await updateRecords(work, ids, { taxExempt: Number(taxExempt) });
  }
  return describePerson(work, leading.id);
}

export async function unlinkRecord(work, id) {
  const record = await findCustomer(work, id);
  if (!record) throw notFound();
  if (!record.userId || !isEnteredByStaff(record)) throw conflict('customer_not_linked');
  await dropLink(work, record);
  await updateRecords(work, [id], { linkBlocked: 1 });
  return describePerson(work, id);
}
