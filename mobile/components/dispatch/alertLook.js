import { nextStop } from '#domain/job-status.js';

export const ALERT_LOOK = {
  problem: { icon: 'alert-triangle', tone: 'danger' },
  stranded: { icon: 'dumpster', tone: 'danger' },
  conflict: { icon: 'git-merge', tone: 'danger' },
  unconfirmed: { icon: 'alert-circle', tone: 'danger' },
  at_risk: { icon: 'alert-octagon', tone: 'danger' },
  overdue: { icon: 'clock', tone: 'danger' },
  payment_failed: { icon: 'credit-card', tone: 'danger' },
  driver_removed: { icon: 'user-x', tone: 'warning' },
  unassigned: { icon: 'truck', tone: 'warning' },
  pin_far: { icon: 'map-pin', tone: 'warning' },
  fee_reported: { icon: 'plus-circle', tone: 'warning' },
  weight_heavy: { icon: 'weight', tone: 'warning' },
  weight_missing: { icon: 'weight', tone: 'info' },
  refund_due: { icon: 'rotate-ccw', tone: 'warning' },
  balance_due: { icon: 'dollar-sign', tone: 'warning' },
};

/** One line about an alert of this kind, from Home or from a job. */
export function alertText(t, kind, { reason, note, status, lateDays, date, cents, pounds, label }) {
  if (kind === 'overdue' && lateDays > 0) return t('dispatch.home.lateRunning', { count: lateDays, date });
  if (kind === 'unassigned') return t(`dispatch.card.${nextStop({ status })}On`, { date });
  const what = reason
    ? t(`problem.${reason}`)
    : t(`dispatch.alert.${kind}.detail`, { date, cents, pounds, label });
  return [what, note].filter(Boolean).join(' · ');
}
