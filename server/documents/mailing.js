export const MAIL_DOCUMENT = 'document.mail';

/** The address that a job's customer takes mail at, and their language if they have an account. */
export const mailboxOf = ({ db }, job) =>
  db
    .selectFrom('customers')
    .leftJoin('users', 'users.id', 'customers.userId')
    .select(({ fn }) => ['users.language', fn.coalesce('customers.email', 'users.email').as('email')])
    .where('customers.businessId', '=', job.businessId)
    .where('customers.id', '=', job.customerId)
    .executeTakeFirst();

/**
 * Mails an invoice or credit note (`invoiceId`) or a receipt (`paymentId`) to the job's customer, after commit.
 * Gives the address that it will go to, or null where there is no mail server or no address.
 */
export async function queueDocumentMail(work, job, { invoiceId, paymentId }) {
  if (!work.adapters.mailer) return null;
  const email = (await mailboxOf(work, job))?.email;
  if (!email) return null;
  const documentId = invoiceId ?? paymentId;
  const payload = { businessId: work.business.id, jobId: job.id, documentId };
  await work.schedule(MAIL_DOCUMENT, payload, { key: `${MAIL_DOCUMENT}:${documentId}` });
  return email;
}
