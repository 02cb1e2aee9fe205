import { useState } from 'react';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { CrewRow } from '../../components/crew/CrewRow';
import { CrewSheet } from '../../components/crew/CrewSheet';
import { OpenInvites } from '../../components/crew/OpenInvites';
import { Button, Menu, Section } from '../../components/ui';
import { useSession } from '../../hooks';
import { useInviteCrew } from '../../hooks/useInviteCrew';
import { useTranslation } from '../../localization/useTranslation';
import { useListDriversQuery } from '../../store/endpoints/people';

export default function DriversScreen() {
  const { t } = useTranslation();
  const { role } = useSession();
  const query = useListDriversQuery();
  const { invite, shareInvite, busy } = useInviteCrew();
  const [openId, setOpenId] = useState(null);
  const opened = query.data?.find(({ userId }) => userId === openId);

  const addDriver = {
    title: t('setup.drivers.add'),
    icon: 'user-plus',
    busy: busy === 'driver',
    onPress: () => invite('driver'),
  };
  const rows = (people) => (
    <Menu>
      {people.map((person) => (
        <CrewRow key={person.userId} person={person} onPress={() => setOpenId(person.userId)} />
      ))}
    </Menu>
  );

  return (
    <Screen title={t('common.tabs.Drivers')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(crew) => (
          <>
            {crew.some(isDriver) ? (
              <>
                {rows(crew.filter(isDriver))}
                <Button {...addDriver} />
              </>
            ) : (
              <EmptyState
                icon="truck"
                title={t('setup.drivers.none')}
                message={t('setup.drivers.noneHint')}
                action={addDriver}
              />
            )}
            <OpenInvites onShare={shareInvite} />
            <Section title={t('setup.drivers.staff')} hint={t('setup.drivers.staffHint')}>
              {rows(crew.filter((person) => !isDriver(person)))}
              {role === 'owner' && (
                <Button
                  variant="ghost"
                  icon="plus"
                  title={t('setup.drivers.addAdmin')}
                  busy={busy === 'admin'}
                  onPress={() => invite('admin')}
                />
              )}
            </Section>
          </>
        )}
      </QueryState>
      {opened && <CrewSheet person={opened} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}

const isDriver = ({ role }) => role === 'driver';
