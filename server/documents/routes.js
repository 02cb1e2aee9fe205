import { conflict, notFound } from '#domain/refusal.js';
import { STAFF } from '#domain/roles.js';
import { idParams } from '#domain/schemas/common.js';
import { requireVisibleJob } from '../jobs/queries.js';
import { defineMailTask } from '../mail/send.js';
import { openPhotoStore } from '../photos/store.js';
import { composeLetter } from './letter.js';
import { MAIL_DOCUMENT, queueDocumentMail } from './mailing.js';
import { documentsOf } from './model.js';
import { documentPage } from './page.js';

async function requireDocument(scope, t, id) {
  const jobIdIn = (table) => scope.db.selectFrom(table).select('jobId').where('id', '=', id);
  const found = await jobIdIn('invoices').unionAll(jobIdIn('payments')).executeTakeFirst();
  const job = found && (await requireVisibleJob(scope, found.jobId));
  const document = job && documentsOf(job, t).find((one) => one.id === id);
  if (!document) throw notFound();
  return { job, document };
}

async function mailAgain(work, t, id) {
  const { job, document } = await requireDocument(work, t, id);
  const which = document.kind.endsWith('receipt') ? { paymentId: id } : { invoiceId: id };
  const email = await queueDocumentMail(work, job, which);
  if (!email) throw conflict(work.adapters.mailer ? 'customer_has_no_email' : 'mail_not_set_up');
  return { email };
}

export default async function documentRoutes(app) {
  const photos = openPhotoStore(app.settings, app.db);
  defineMailTask(app, MAIL_DOCUMENT, (payload) => composeLetter(app, photos, payload));

  const schema = { params: idParams };
  const readers = { config: { access: [...STAFF, 'customer'] }, schema };
  const documentFor = async (request) =>
    (await requireDocument(await request.read(), request.t, request.params.id)).document;

  app.get('/jobs/:id/documents', readers, async (request) => {
    const job = await requireVisibleJob(await request.read(), request.params.id);
    return { items: documentsOf(job, request.t), nextCursor: null };
  });

  app.get('/documents/:id', readers, documentFor);

  // The photo is inlined, because a printer can't sign in to fetch it.
  app.get('/documents/:id/page', readers, async (request) => {
    const document = await documentFor(request);
    const jpeg = document.photo && (await photos.get(document.photo.id));
    const source = jpeg && `data:image/jpeg;base64,${jpeg.toString('base64')}`;
    return { html: documentPage(document, request.t, source) };
  });

  app.post('/documents/:id/mail', { config: { access: STAFF }, schema }, (request) =>
    request.write((work) => mailAgain(work, request.t, request.params.id)),
  );
}
