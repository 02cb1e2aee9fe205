import { holdOf } from '#domain/availability.js';
import { shortageRefusal } from '#domain/booking-dates.js';
import { later } from '#domain/dates.js';
import { liveHold } from '#domain/ledger.js';
import { quoteRental } from '#domain/quote.js';
import { conflict } from '#domain/refusal.js';
import { refuseIfProcessing } from '../billing/collect.js';
import { issueInvoice } from '../billing/invoices.js';
import { loadHolds } from '../booking/holds.js';
import { notify } from '../notifications/notify.js';
import { reserveContainer } from './reservations.js';
import { setStatus } from './timeline.js';

export async function finishAccepting(work, job) {
  Object.assign(job, { acceptingBy: null, payBy: null });
  setStatus(work, job, 'accepted');
  await issueInvoice(work, job, { purpose: 'rental', lines: quoteRental(job).lines });
  await notify(work, job, 'customer', 'accepted', { date: job.dropDate });
}

async function whyNoContainer(work, job) {
  const { freeOn } = (await loadHolds(work, job.sizeId)).ofSize(job.sizeId, job.id);
  const { from, to } = holdOf(job, work.today);
  const shortage = shortageRefusal(later(from, work.today), to, undefined, {
    freeOn,
    sizeLabel: job.sizeLabel,
  });
  return conflict('none_to_reserve', {
    params: shortage?.params ?? { date: job.dropDate, size: job.sizeLabel },
  });
}

/** Reserves a container at once. With a card hold, the job becomes accepted only when the capture succeeds. */
export async function acceptJob(work, job, { unpaid }) {
  if (job.acceptingBy) throw conflict('already_accepting');
  refuseIfProcessing(job);
  if (job.payBy && !unpaid) throw conflict('card_failed');
  if (!(await reserveContainer(work, job))) throw await whyNoContainer(work, job);
  const hold = liveHold(job);
  if (hold) {
    hold.step = 'capture_hold';
    job.acceptingBy = work.actor.userId;
    return;
  }
  if (job.payBy) job.cardId = null;
  await finishAccepting(work, job);
}
