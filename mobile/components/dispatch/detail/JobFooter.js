import { useSession } from '../../../hooks';
import { useTranslation } from '../../../localization/useTranslation';
import { size } from '../../../styles';
import { actionLabel, isOffered, nextStaffAction, STAFF_ACTIONS } from '../../../utils/staffActions';
import { Button, IconButton, Row } from '../../ui';

/** The job's next action, and the way to all the others. */
export function JobFooter({ job, onAction }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const drivingIt = job.driverId === user.id && isOffered(job, 'step');
  const next = drivingIt ? 'step' : nextStaffAction(job);
  const openMenu = () => onAction('menu', job);

  if (!next)
    return (
      <Button
        variant="secondary"
        icon="more-horizontal"
        title={t('dispatch.job.actions')}
        onPress={openMenu}
      />
    );
  return (
    <Row>
      <IconButton
        variant="soft"
        size={size.control}
        icon="more-horizontal"
        label={t('dispatch.job.actions')}
        onPress={openMenu}
      />
      {next === 'accept' && (
        <Button
          flex
          variant="outline"
          title={t('dispatch.action.decline')}
          onPress={() => onAction('decline', job)}
        />
      )}
      <Button
        flex
        icon={next === 'accept' ? undefined : STAFF_ACTIONS[next].icon}
        title={actionLabel(t, job, next)}
        onPress={() => onAction(next, job)}
      />
    </Row>
  );
}
