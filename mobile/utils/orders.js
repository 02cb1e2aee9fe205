import { addDays } from '#domain/dates.js';
import { amountDue, canDo } from '#domain/job-actions.js';

/** How a card payment went, from the job that came back: `paid`, `held`, `processing` or `declined`. */
export function paymentOutcome(job) {
  if (job.paymentState === 'processing') return 'processing';
  if (amountDue(job) > 0 || job.payments.at(-1)?.state === 'failed') return 'declined';
  return job.status === 'requested' ? 'held' : 'paid';
}

/** The day before pickup, and on the day itself, a customer who hasn't said so is asked whether it is ready. */
export const awaitsReadyAnswer = (job, today) =>
  canDo(job, 'customer', 'pickup-request') &&
  !job.pickupRequestedDate &&
  (job.pickupDate === today || job.pickupDate === addDays(today, 1));

const needsCustomer = (job) => job.state === 'open' || job.balanceCents > 0;

/** Orders that are under way or unpaid come first. Otherwise their order is kept. */
export const currentFirst = (jobs) => [
  ...jobs.filter(needsCustomer),
  ...jobs.filter((job) => !needsCustomer(job)),
];

/** Which of `orders.now` tells the customer where their order stands. */
export function situationOf(job, today) {
  if (job.status === 'requested' && job.paymentState === 'failed') return 'payment_failed';
  if (job.status !== 'on_site') return job.status;
  if (job.swapDate) return 'swap_coming';
  if (job.pickupRequestedDate) return 'pickup_asked';
  return job.pickupDate < today ? 'pickup_overdue' : 'on_site';
}

/** `{title, detail}` for an order. */
export function orderHeadline(t, job, { today, name }) {
  const situation = situationOf(job, today);
  const words = {
    business: name,
    driver: job.driverName ?? t('orders.yourDriver'),
    drop: job.dropDate,
    pickup: job.nextStopDate ?? job.pickupDate,
    swap: job.swapDate ?? job.pickupDate,
  };
  return {
    title: t(`orders.now.${situation}.title`, words),
    detail: job.declineReason || t(`orders.now.${situation}.detail`, words),
  };
}
