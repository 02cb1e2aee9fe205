import { canDo, standingEntries } from '#domain/job-actions.js';
import { BEFORE_DROP, movesFor, nextDriverMove, stateOf } from '#domain/job-status.js';
import { wantsPayLink } from '#domain/pay-link.js';

// Owners and admins may do the same things to a job.
const ROLE = 'admin';
const can = (action) => (job) => canDo(job, ROLE, action);
const canMoveTo = (status) => (job) => movesFor(job, ROLE).some(({ to }) => to === status);
const canPay = can('pay');
const canAssign = can('assign');

/** What staff can do to a job, in the order of its menu. Each is worded by `dispatch.action.<name>`. */
export const STAFF_ACTIONS = {
  accept: { group: 'dispatch', icon: 'check', when: canMoveTo('accepted') },
  driver: { group: 'dispatch', icon: 'truck', when: canAssign },
  container: {
    group: 'dispatch',
    icon: 'dumpster',
    when: (job) => canAssign(job) && BEFORE_DROP.includes(job.status),
  },
  step: {
    group: 'dispatch',
    icon: 'navigation',
    when: (job) => Boolean(job.driverId && nextDriverMove(job)),
  },
  reschedule: { group: 'dispatch', icon: 'calendar', when: can('reschedule') },
  extend: { group: 'dispatch', icon: 'clock', when: can('extend') },
  pickup: { group: 'dispatch', icon: 'corner-up-left', when: can('pickup-request') },
  swap: { group: 'dispatch', icon: 'repeat', when: can('swap') },
  details: { group: 'dispatch', icon: 'map-pin', when: can('details') },
  again: { group: 'dispatch', icon: 'copy', when: () => true },
  payment: { group: 'money', icon: 'dollar-sign', when: (job) => canPay(job) && job.balanceCents > 0 },
  card: { group: 'money', icon: 'credit-card', when: canPay, needsCards: true },
  payLink: { group: 'money', icon: 'link', when: wantsPayLink },
  weight: { group: 'money', icon: 'weight', when: can('weight') },
  fee: { group: 'money', icon: 'plus-circle', when: can('fees') },
  discount: { group: 'money', icon: 'tag', when: can('discount') },
  waive: { group: 'money', icon: 'gift', when: (job) => can('waive-late-days')(job) && job.lateDays > 0 },
  refund: { group: 'money', icon: 'rotate-ccw', when: can('refund') },
  mistake: { group: 'money', icon: 'delete', when: (job) => standingEntries(job).length > 0 },
  resend: { group: 'money', icon: 'mail', when: (job) => job.invoices?.length > 0 },
  decline: { group: 'end', icon: 'slash', when: canMoveTo('declined') },
  cancel: { group: 'end', icon: 'x-circle', when: canMoveTo('cancelled') },
};

export const isOffered = (job, name) => STAFF_ACTIONS[name].when(job);

/** What the job waits for from the office, or null. A job summary is enough. */
export function nextStaffAction(job) {
  if (isOffered(job, 'accept')) return 'accept';
  if (stateOf(job.status) === 'open' && !job.driverId) return job.swapDate ? null : 'driver';
  if (job.balanceCents > 0) return 'payment';
  if (job.balanceCents < 0) return 'refund';
  return job.status === 'completed' && job.tons === null ? 'weight' : null;
}

export function actionLabel(t, job, name) {
  if (name === 'driver' && job.driverId) return t('dispatch.action.changeDriver');
  if (name === 'refund' && job.balanceCents < 0) return t('dispatch.action.recordRefund');
  if (name === 'weight' && job.tons !== null) return t('dispatch.action.correctWeight');
  return t(`dispatch.action.${name}`);
}
