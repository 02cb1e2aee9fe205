import { useTranslation } from '../../../localization/useTranslation';
import { useGetConfigQuery } from '../../../store/endpoints/session';
import { actionLabel, STAFF_ACTIONS } from '../../../utils/staffActions';
import { useResendInvoice } from '../../documents/DocumentList';
import { Menu, MenuRow, Sheet } from '../../ui';

const TONE_OF_GROUP = { dispatch: 'success', money: 'info', end: 'danger' };

/** Everything that can be done to the job now. */
export function ActionMenu({ job, sheet, onRun }) {
  const { t } = useTranslation();
  const cards = useGetConfigQuery().data?.cards;
  const { resend } = useResendInvoice(job);
  const offered = Object.entries(STAFF_ACTIONS).filter(
    ([, { when, needsCards }]) => when(job) && (cards || !needsCards),
  );

  function choose(name) {
    if (name !== 'resend') return onRun(name, job);
    sheet.onClose();
    return resend();
  }

  return (
    <Sheet {...sheet} title={t('dispatch.job.actions')}>
      {Object.entries(TONE_OF_GROUP).map(([group, tone]) => {
        const rows = offered
          .filter(([, action]) => action.group === group)
          .map(([name, { icon }]) => (
            <MenuRow
              key={name}
              icon={icon}
              tone={tone}
              title={actionLabel(t, job, name)}
              onPress={() => choose(name)}
              style={COMPACT}
            />
          ));
        return rows.length > 0 && <Menu key={group}>{rows}</Menu>;
      })}
    </Sheet>
  );
}

const COMPACT = { minHeight: 52, paddingVertical: 6 };
