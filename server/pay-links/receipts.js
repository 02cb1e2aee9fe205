import { anonymousReceipt } from '../documents/model.js';
import { documentPage } from '../documents/page.js';
import { payerOf } from './changes.js';

/** The receipts for whatever has been charged or refunded to a card that was entered through the job's link. */
export function receiptsOfLink(job, t) {
  const payerId = payerOf({ jobId: job.id });
  const cardIds = job.payments.filter((one) => one.payerId === payerId).map(({ cardId }) => cardId);
  return job.payments
    .filter(({ receiptNumber, cardId }) => receiptNumber && cardIds.includes(cardId))
    .map((payment) => anonymousReceipt(job, payment, t))
    .map((receipt) => ({ ...receipt, html: documentPage(receipt, t) }));
}
