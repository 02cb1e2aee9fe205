import { Screen } from '../../components/common';
import { AccountSection } from '../../components/settings/AccountSection';
import { BusinessSwitcher, StaffLinks } from '../../components/settings/BusinessMenus';
import { NotificationsSection } from '../../components/settings/NotificationsSection';
import { Preferences } from '../../components/settings/Preferences';
import { ProfileSection } from '../../components/settings/ProfileSection';
import { Text } from '../../components/ui';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { business, isStaff } = useSession();
  return (
    <Screen title={t('common.tabs.Settings')} subtitle={business?.name}>
      {isStaff && <StaffLinks />}
      <ProfileSection />
      {business && <NotificationsSection />}
      <Preferences />
      {business && <BusinessSwitcher />}
      <AccountSection />
      <Text variant="small" color="quiet" align="center">
        {t('settings.credits')}
      </Text>
    </Screen>
  );
}
