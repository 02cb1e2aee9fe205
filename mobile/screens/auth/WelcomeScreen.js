import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { firstName } from '#domain/text.js';
import { Hero } from '../../components/auth/Hero';
import { JoinSheet } from '../../components/auth/JoinSheet';
import { Screen } from '../../components/common';
import { Button, Card, MenuRow, Notice, Row, Stack } from '../../components/ui';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { signOut } from '../../store/endpoints/session';
import { selectUnsent } from '../../store/outbox/slice';
import { selectLostBusiness } from '../../store/slices/session';

const CHOICES = [
  { role: 'owner', icon: 'briefcase', tone: 'success' },
  { role: 'driver', icon: 'truck', tone: 'info' },
  { role: 'customer', icon: 'dumpster', tone: 'warning' },
];

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { user, business } = useSession();
  const lost = useSelector(selectLostBusiness);
  const hasUnsent = useSelector(selectUnsent).length > 0;
  const [joiningAs, setJoiningAs] = useState(null);
  const choose = (role) => (role === 'owner' ? navigation.navigate('BusinessSetup') : setJoiningAs(role));

  const greeting = t('auth.welcome.title', { name: firstName(user.name) });
  const heading = business
    ? { title: t('auth.welcome.another') }
    : { header: <Hero title={greeting} message={t('auth.welcome.question')} /> };

  return (
    <Screen {...heading}>
      {lost && !business && (
        <Notice
          tone="warning"
          title={t('auth.lost.title', lost)}
          message={t(hasUnsent ? 'auth.lost.unsent' : 'auth.lost.hint')}
        />
      )}
      <Stack>
        {CHOICES.map(({ role, ...look }) => (
          <Card key={role} flush>
            <MenuRow
              {...look}
              title={t(`auth.welcome.${role}.title`)}
              subtitle={t(`auth.welcome.${role}.hint`)}
              onPress={() => choose(role)}
              style={{ minHeight: 88 }}
            />
          </Card>
        ))}
      </Stack>
      {!business && (
        <Row justify="center">
          <Button
            variant="ghost"
            title={t('common.tabs.Settings')}
            onPress={() => navigation.navigate('Settings')}
          />
          <Button variant="ghost" title={t('auth.signOut')} onPress={() => dispatch(signOut())} />
        </Row>
      )}
      {joiningAs && <JoinSheet as={joiningAs} onClose={() => setJoiningAs(null)} />}
    </Screen>
  );
}
