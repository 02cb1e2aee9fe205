import { loadJobRecord } from '../jobs/queries.js';
import { translatorFor } from '../platform/localization.js';
import { readScope } from '../platform/work.js';
import { mailboxOf } from './mailing.js';
import { documentsOf } from './model.js';
import { documentPage, documentText } from './page.js';

const PHOTO_CID = 'photo@document';

/** The mail that carries a document, or undefined if its customer no longer has an address. */
export async function composeLetter(app, photos, { businessId, jobId, documentId }) {
  const scope = await readScope(app, { businessId });
  const job = await loadJobRecord(scope, jobId);
  const { email, language } = await mailboxOf(scope, job);
  if (!email) return undefined;

  const t = translatorFor(language ?? undefined);
  const document = documentsOf(job, t).find(({ id }) => id === documentId);
  const { title, number, business, photo, stamp } = document;
  return {
    to: { address: email },
    replyTo: scope.business.email ?? undefined,
    subject: t('document.subject', {
      title,
      number,
      business: business.name,
      context: stamp?.code,
      stamp: stamp?.label,
    }),
    text: documentText(document),
    html: documentPage(document, t, `cid:${PHOTO_CID}`),
    attachments: photo
      ? [{ cid: PHOTO_CID, filename: 'photo.jpg', content: await photos.get(photo.id) }]
      : [],
  };
}
