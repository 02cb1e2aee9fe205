import { isActionOpen, mayEver } from '#domain/job-actions.js';
import { findMove, MOVES, partyOf } from '#domain/job-status.js';
import { conflict, notFound, Refusal } from '#domain/refusal.js';
import { findUsableCard } from '../billing/cards.js';
import { payByCard, recordCashOrCheck } from '../billing/collect.js';
import { refundJob } from '../billing/refund.js';
import { acceptJob } from './accept.js';
import { assignJob } from './assign.js';
import { correctDetails, discountJob, extendJob, requestPickup, rescheduleJob } from './changes.js';
import { closeJob } from './close.js';
import { hasEvidence, isRoadReport, keepEvidence } from './conflicts.js';
import { complete, deliver, depart, reportProblem } from './driving.js';
import { addFee } from './fees.js';
import { maySee } from './queries.js';
import { openJob, saveJob } from './store.js';
import { swapJob } from './swap.js';
import { recordEvent } from './timeline.js';
import { waiveLateDays, weighJob } from './weight.js';

const notYourRole = () => new Refusal('not_your_role', { status: 403 });
const notNow = (job) => conflict('not_now', { params: { context: job.status } });

// A job becomes scheduled by being given a driver.
function refuseWithoutDriver() {
  throw new Refusal('driver_needed', { field: 'driverId' });
}

const EFFECTS = {
  accept: acceptJob,
  close: closeJob,
  schedule: refuseWithoutDriver,
  depart,
  deliver,
  complete,
};
const MISSING = { reason: 'reason_needed', photoId: 'photo_needed' };

function moveJob(work, job, body) {
  const isOurs = ({ by }) => by.includes(partyOf(work.actor.role));
  const moves = MOVES.filter(({ to }) => to === body.status);
  if (moves.length > 0 && !moves.some(isOurs)) throw notYourRole();
  const move = findMove(job.status, body.status);
  if (!move) throw notNow(job);
  if (move.needs && !body[move.needs]) throw new Refusal(MISSING[move.needs], { field: move.needs });
  return EFFECTS[move.causes](work, job, body);
}

async function payJob(work, job, { cardToken, ...cash }) {
  if (cardToken)
    return payByCard(work, job, await findUsableCard(work, cardToken, job.customerId), work.actor.userId);
  if (work.actor.role === 'customer') throw notYourRole();
  return recordCashOrCheck(work, job, cash);
}

const HANDLERS = {
  assign: assignJob,
  details: correctDetails,
  reschedule: rescheduleJob,
  extend: extendJob,
  swap: swapJob,
  'pickup-request': requestPickup,
  pay: payJob,
  refund: refundJob,
  discount: discountJob,
  weight: weighJob,
  'waive-late-days': waiveLateDays,
  fees: addFee,
  problem: reportProblem,
};

function whyClosed(job, action) {
  if (action === 'pay')
    return conflict(job.paymentState === 'processing' ? 'payment_in_progress' : 'nothing_owed');
  if (action === 'refund') return conflict('nothing_paid');
  if (action === 'waive-late-days' && job.lateDaysWaived) return conflict('already_waived');
  return job.swapDate && job.status === 'on_site' ? conflict('swap_pending') : notNow(job);
}

async function apply(work, job, action, body) {
  if (action === 'status') return moveJob(work, job, body);
  if (!mayEver(work.actor.role, action)) throw notYourRole();
  if (!isActionOpen(job, action)) throw whyClosed(job, action);
  return HANDLERS[action](work, job, body);
}

/**
 * Does what a POST under /jobs/:id asks. Gives the job to reply with, or `{kept}` for a report from the road
 * that lost to the server's state, and whose evidence this transaction has to keep all the same.
 */
export async function actOnJob(work, id, action, body) {
  const job = await openJob(work, id);
  const isReport = isRoadReport(job, work.actor, action, body);
  try {
    if (!maySee(job, work.actor)) throw isReport ? conflict('not_your_stop') : notFound();
    const result = await apply(work, job, action, body);
    await saveJob(work, job);
    return action === 'swap' ? result : job;
  } catch (error) {
    // The road's steps raise every conflict before they change anything.
    const isLost = error.status === 409 || error.field === 'containerId';
    if (!isLost || !isReport || !hasEvidence(body)) throw error;
    await keepEvidence(work, job, action, body, error);
    const { code, field, params } = error;
    return { kept: { code, field, params } };
  }
}

export function resolveAlert(work, job, alertId) {
  const alert = job.alerts.find(({ id }) => id === alertId);
  if (!alert) throw notFound();
  if (alert.kind === 'stranded' && !alert.resolvedAt) {
    job.stranded = 0;
    recordEvent(work, job, 'container_back');
  }
  alert.resolvedAt ??= work.now;
}
