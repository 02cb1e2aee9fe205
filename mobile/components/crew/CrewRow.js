import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { MenuRow, Pill } from '../ui';

const LOOKS = {
  idle: { icon: 'pause-circle', tone: 'neutral' },
  en_route: { icon: 'navigation', tone: 'info' },
};

export const nameOf = (person) => person.name || person.phone || person.email;

export function CrewRow({ person, onPress }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const role = person.userId === user.id ? t('setup.drivers.you') : t(`auth.roles.${person.role}`);
  const stops = t('setup.drivers.stops', { count: person.stops });
  const status = t(`setup.drivers.status.${person.status}`);
  return (
    <MenuRow
      icon={person.role === 'driver' ? 'truck' : 'briefcase'}
      title={nameOf(person)}
      subtitle={person.role === 'driver' ? stops : `${role} · ${stops}`}
      value={<Pill {...LOOKS[person.status]} label={status} />}
      right={false}
      onPress={onPress}
    />
  );
}
