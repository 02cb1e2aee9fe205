import { useNavigation } from '@react-navigation/native';
import { isOut } from '#domain/job-status.js';
import { useFormat } from '../../../hooks';
import { useTranslation } from '../../../localization/useTranslation';
import { useGetHomeQuery } from '../../../store/endpoints/home';
import { isOffered } from '../../../utils/staffActions';
import { Photo } from '../../photos';
import { Button, Menu, MenuRow, Notice, Row } from '../../ui';
import { ALERT_LOOK, alertText } from '../alertLook';

/** The action that most often settles a stored alert. */
const REMEDY = { problem: 'reschedule', driver_removed: 'driver', pin_far: 'details' };

/** Everything about the job that needs a decision, each with the buttons that make it. */
export function JobNotices({ job, onAction }) {
  const { t } = useTranslation();
  const format = useFormat();
  const risks = useGetHomeQuery().data?.alerts.find(({ kind }) => kind === 'at_risk');
  const risk = risks?.items.find(({ jobId }) => jobId === job.id);
  const button = (name, title, props) => (
    <Button
      key={name}
      flex
      size="small"
      variant="outline"
      title={title}
      onPress={() => onAction(name, job, props)}
    />
  );
  const offer = (name) => name && isOffered(job, name) && button(name, t(`dispatch.fix.${name}`));
  const notice = (key, kind, message, buttons, picture) => (
    <Notice key={key} {...ALERT_LOOK[kind]} title={t(`dispatch.alert.${kind}.one`)} message={message}>
      {picture}
      {buttons.some(Boolean) && <Row align="stretch">{buttons}</Row>}
    </Notice>
  );

  return (
    <>
      {job.alerts.map((alert) =>
        notice(alert.id, alert.kind, alertText(t, alert.kind, alert), [
          offer(REMEDY[alert.kind]),
          button(
            'resolve',
            t(alert.kind === 'stranded' ? 'dispatch.fix.backInYard' : 'dispatch.fix.resolve'),
            { alert },
          ),
        ]),
      )}
      {risk && notice('risk', 'at_risk', alertText(t, 'at_risk', risk), [offer('reschedule')])}
      {job.fees
        .filter(({ state }) => state === 'reported')
        .map((fee) =>
          notice(
            fee.id,
            'fee_reported',
            alertText(t, 'fee_reported', fee),
            [
              button('rejectFee', t('dispatch.fix.reject'), { fee }),
              button('approveFee', t('dispatch.fix.approve'), { fee }),
            ],
            fee.photoId && <Photo id={fee.photoId} label={fee.label} />,
          ),
        )}
      {job.weightPending &&
        notice('weight', 'weight_heavy', alertText(t, 'weight_heavy', job), [
          button('weight', t('dispatch.fix.confirmWeight')),
        ])}
      {job.paymentState === 'failed' &&
        notice(
          'payment',
          'payment_failed',
          job.payBy
            ? t('dispatch.job.payBy', { time: format.dateTime(job.payBy) })
            : alertText(t, 'payment_failed', { cents: job.totalCents }),
          [offer('card'), offer('payLink')],
        )}
      {isOut(job) &&
        job.state === 'open' &&
        job.nextStopDate < job.today &&
        notice(
          'overdue',
          'overdue',
          alertText(t, 'overdue', { lateDays: job.lateDays, date: job.nextStopDate }),
          [offer('extend'), isOffered(job, 'waive') && button('waiveNow', t('dispatch.action.waive'))],
        )}
      {job.paymentState !== 'processing' &&
        job.balanceCents > 0 &&
        notice(
          'owed',
          'balance_due',
          alertText(t, 'balance_due', { cents: job.balanceCents, date: job.balanceSince }),
          [offer('payLink')],
        )}
      {job.paymentState === 'refund_due' &&
        notice('owedBack', 'refund_due', alertText(t, 'refund_due', { cents: -job.balanceCents }), [])}
      {Boolean(job.declineReason) && (
        <Notice tone="neutral" title={t(`status.${job.status}`)} message={job.declineReason} />
      )}
      <SwapLinks job={job} />
    </>
  );
}

function SwapLinks({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = ['swapOf', 'swap'].filter((link) => job[link]);
  if (links.length === 0) return null;
  return (
    <Menu>
      {links.map((link) => {
        const { id, number, status, containerCode } = job[link];
        return (
          <MenuRow
            key={link}
            icon="repeat"
            tone="info"
            title={t(`dispatch.job.${link}`, { number })}
            subtitle={[t(`status.${status}`), containerCode].filter(Boolean).join(' · ')}
            onPress={() => navigation.push('JobDetail', { id })}
          />
        );
      })}
    </Menu>
  );
}
