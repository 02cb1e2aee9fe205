const TOGGLES = { jobs: 'notifyJobs', payments: 'notifyPayments', reminders: 'notifyReminders' };

export function categoryOf(kind) {
  if (kind.startsWith('payment_')) return 'payments';
  return kind.startsWith('reminder_') ? 'reminders' : 'jobs';
}

/** The column of `users` that switches this kind of notice on and off. */
export const toggleOf = (kind) => TOGGLES[categoryOf(kind)];

export const noticeText = (t, { kind, params }) => t(`notice.${kind}`, params);

/** News about money that no invoice or receipt brings. */
export const MAILED_KINDS = new Set([
  'declined',
  'payment_due',
  'payment_due_staff',
  'payment_failed',
  'payment_failed_staff',
  'payment_refund_failed',
  'unanswered_cancelled',
  'unpaid_cancelled',
]);
