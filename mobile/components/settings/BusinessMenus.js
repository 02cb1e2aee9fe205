import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { businessEntered } from '../../store/slices/session';
import { Icon, Menu, MenuRow, Section } from '../ui';

const STAFF_LINKS = [
  { screen: 'Pricing', icon: 'dollar-sign' },
  { screen: 'ShareCode', icon: 'share-2' },
  { screen: 'Customers', icon: 'users' },
  { screen: 'Route', icon: 'navigation' },
];

export function StaffLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Menu>
      {STAFF_LINKS.map(({ screen, icon }) => (
        <MenuRow
          key={screen}
          icon={icon}
          title={t(`settings.links.${screen}.title`)}
          subtitle={t(`settings.links.${screen}.hint`)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Menu>
  );
}

export function BusinessSwitcher() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { memberships, businessId } = useSession();
  const standing = ({ business, role }) =>
    business.id === businessId
      ? {
          subtitle: t('settings.businesses.current', { role: t(`auth.roles.${role}`) }),
          right: <Icon name="check" color="primary" />,
        }
      : {
          subtitle: t(`auth.roles.${role}`),
          onPress: () => dispatch(businessEntered({ business, role, path: '/' })),
        };

  return (
    <Section title={t('settings.businesses.title')}>
      <Menu>
        {memberships.map((membership) => (
          <MenuRow
            key={membership.business.id}
            icon="briefcase"
            tone="info"
            title={membership.business.name}
            {...standing(membership)}
          />
        ))}
        <MenuRow
          icon="plus"
          tone="info"
          title={t('auth.welcome.another')}
          onPress={() => navigation.navigate('Welcome')}
        />
      </Menu>
    </Section>
  );
}
