import { openJob, relabelJob, saveJob } from '../jobs/store.js';

/** Jobs keep a copy of their customer's name and phone. Issued invoices never change. */
export async function copyToJobs(work, record, { name, phone }) {
  if (name === record.name && phone === record.phone) return;
  const { db, business } = work;
  const jobs = await db
    .selectFrom('jobs')
    .selectAll()
    .where('businessId', '=', business.id)
    .where('customerId', '=', record.id)
    .execute();

  for (const job of jobs) {
    // A job may have a site contact of its own.
    const contactPhone = phone && job.contactPhone === record.phone ? phone : job.contactPhone;
    const copy = { customerName: name, contactPhone };
    if (job.state === 'open') await saveJob(work, await openJob(work, job.id), copy);
    else await relabelJob(work, job, copy);
  }
}
