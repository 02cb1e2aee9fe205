import { BEFORE_DROP, ON_SITE, OPEN, partyOf, STATUSES, UNDELIVERED } from './job-status.js';

const ACCEPTED = OPEN.filter((status) => status !== 'requested');
const WORKED = [...ACCEPTED, 'completed'];

const awaitsCard = (job) => job.status === 'requested' && ['unpaid', 'failed'].includes(job.paymentState);

/** What can be done to a job besides moving its status, by the name of its route. */
export const ACTIONS = {
  assign: { by: ['staff'], during: ACCEPTED },
  details: { by: ['staff'], during: OPEN },
  reschedule: { by: ['staff'], during: [...UNDELIVERED, 'on_site'], when: (job) => !job.swapDate },
  extend: { by: ['customer', 'staff'], during: [...BEFORE_DROP, 'on_site'], when: (job) => !job.swapDate },
  swap: { by: ['customer', 'staff'], during: ['on_site'], when: (job) => !job.swapDate },
  'pickup-request': { by: ['customer', 'staff'], during: ['on_site'], when: (job) => !job.swapDate },
  pay: {
    by: ['customer', 'staff'],
    during: STATUSES,
    when: (job) => awaitsCard(job) || job.balanceCents > 0,
  },
  refund: { by: ['staff'], during: STATUSES, when: (job) => job.paidCents > 0 },
  discount: {
    by: ['staff'],
    during: [...OPEN, 'completed', 'cancelled'],
    when: (job) => job.status !== 'cancelled' || job.balanceCents > 0,
  },
  weight: { by: ['driver', 'staff'], during: ['en_route_pick', 'completed'] },
  'waive-late-days': { by: ['staff'], during: [...ON_SITE, 'completed'], when: (job) => !job.lateDaysWaived },
  fees: { by: ['driver', 'staff'], during: WORKED },
  problem: { by: ['driver', 'staff'], during: ACCEPTED },
};

export const mayEver = (role, action) => ACTIONS[action].by.includes(partyOf(role));

export function isActionOpen(job, action) {
  const { during, when } = ACTIONS[action];
  return during.includes(job.status) && (when?.(job) ?? true);
}

export const canDo = (job, role, action) => mayEver(role, action) && isActionOpen(job, action);

/** Cash or a check that staff entered as received. Only these can be taken back as entered by mistake. */
export const isRecordedByHand = ({ kind, method }) => kind !== 'refund' && method !== 'card';

export const standingEntries = ({ payments = [] }) =>
  payments.filter((payment) => isRecordedByHand(payment) && payment.state === 'paid');

/** What a card would be asked for now: a request's whole total, or else the balance. */
export function amountDue(job) {
  if (!isActionOpen(job, 'pay')) return 0;
  return job.status === 'requested' ? job.totalCents : job.balanceCents;
}
