import { canDo } from '#domain/job-actions.js';
import { movesFor } from '#domain/job-status.js';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { Menu, MenuRow } from '../ui';

const CHANGES = [
  { action: 'swap', icon: 'repeat' },
  { action: 'extend', icon: 'clock' },
  { action: 'pickup-request', icon: 'corner-up-left' },
];

/** The changes that the customer may make now. Each opens the sheet of its name. */
export function OrderChanges({ job, onSheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const changes = CHANGES.filter(({ action }) => canDo(job, 'customer', action) && !job.payBy);
  const canCancel = movesFor(job, 'customer').length > 0;
  if (changes.length === 0 && !canCancel) return null;

  const asked = job.pickupRequestedDate ? { context: 'again', date: job.pickupRequestedDate } : {};

  function cancelTerms() {
    if (job.status === 'requested' || job.prices.lateCancelFeeCents === 0) return t('orders.cancelFree');
    return t('orders.cancelTerms', {
      at: format.dateTime(job.freeCancelUntil),
      cents: job.prices.lateCancelFeeCents,
    });
  }

  return (
    <Menu>
      {changes.map(({ action, icon }) => (
        <MenuRow
          key={action}
          icon={icon}
          title={t(`orders.change.${action}.title`, asked)}
          subtitle={t(`orders.change.${action}.hint`, asked)}
          aria-label={t(`orders.change.${action}.title`, asked)}
          onPress={() => onSheet(action)}
        />
      ))}
      {canCancel && (
        <MenuRow
          icon="x-circle"
          tone="danger"
          title={t('orders.cancel')}
          subtitle={cancelTerms()}
          onPress={() => onSheet('cancel')}
        />
      )}
    </Menu>
  );
}
