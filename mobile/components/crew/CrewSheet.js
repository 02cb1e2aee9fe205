import { useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useState } from 'react';
import { rolesManagedBy } from '#domain/roles.js';
import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { useRemoveDriverMutation } from '../../store/endpoints/people';
import { breakEmails } from '../common/breakEmails';
import { Button, ConfirmSheet, Menu, MenuRow, Sheet } from '../ui';
import { nameOf } from './CrewRow';

/** What staff can do about one member of the crew. */
export function CrewSheet({ person, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { role } = useSession();
  const [removing, setRemoving] = useState(false);
  if (removing) return <RemoveQuestion person={person} onClose={onClose} />;

  const { userId: driverId, phone, email, jobId, jobNumber } = person;
  const goTo = (screen, params) => () => {
    onClose();
    navigation.navigate(screen, params);
  };
  const call = () => Linking.openURL(`tel:${phone}`).catch(() => toast.error(t('setup.drivers.noCalls')));

  return (
    <Sheet
      title={nameOf(person)}
      subtitle={breakEmails([t(`auth.roles.${person.role}`), email].filter(Boolean).join(' · '))}
      onClose={onClose}
    >
      <Menu>
        {jobId && (
          <MenuRow
            icon="navigation"
            tone="info"
            title={t('setup.drivers.headingTo', { number: jobNumber })}
            onPress={goTo('JobDetail', { id: jobId })}
          />
        )}
        <MenuRow
          icon="map"
          title={t('setup.drivers.route')}
          subtitle={t('setup.drivers.stops', { count: person.stops })}
          onPress={goTo('Route', { driverId })}
        />
        <MenuRow
          icon="clipboard"
          title={t('setup.drivers.jobs')}
          value={String(person.openJobs)}
          onPress={goTo('Jobs', { driverId })}
        />
        {phone && (
          <MenuRow
            icon="phone"
            title={t('setup.drivers.call')}
            subtitle={format.phone(phone)}
            onPress={call}
          />
        )}
      </Menu>
      {rolesManagedBy(role).includes(person.role) && (
        <Button
          variant="dangerSoft"
          icon="user-minus"
          title={t('setup.drivers.remove')}
          onPress={() => setRemoving(true)}
        />
      )}
    </Sheet>
  );
}

function RemoveQuestion({ person, onClose }) {
  const { t } = useTranslation();
  const [remove, { isLoading, error }] = useRemoveDriverMutation();
  const name = nameOf(person);
  const effect = t('setup.drivers.removeEffect', { count: person.openJobs });

  async function confirm() {
    if ((await remove(person.userId)).error) return;
    onClose();
    toast.success(t('setup.drivers.removed', { name }));
  }

  return (
    <ConfirmSheet
      danger
      title={t('setup.drivers.removeQuestion', { name })}
      message={person.openJobs > 0 ? `${effect}\n\n${t('setup.drivers.removeUnsent')}` : effect}
      confirmLabel={t('setup.drivers.confirmRemove')}
      busy={isLoading}
      error={error?.message}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
