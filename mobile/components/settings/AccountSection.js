import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useCloseBusinessMutation, useDeleteAccountMutation } from '../../store/endpoints/account';
import { signOut } from '../../store/endpoints/session';
import { selectUnsent } from '../../store/outbox/slice';
import { ExportButtons } from '../reports';
import { UnsentChanges } from '../route/UnsentChanges';
import { ConfirmSheet, Menu, MenuRow, Section } from '../ui';

export function AccountSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { role } = useSession();
  const hasUnsent = useSelector(selectUnsent).length > 0;
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  return (
    <Section title={t('settings.account')}>
      {/* Here too, since someone removed from their business has no Route to find their photos on. */}
      <UnsentChanges />
      <Menu>
        <MenuRow
          icon="log-out"
          tone="neutral"
          title={t('auth.signOut')}
          subtitle={hasUnsent && t('driver.outbox.afterSignOut')}
          onPress={() => dispatch(signOut())}
        />
        {role === 'owner' && (
          <MenuRow
            icon="x-octagon"
            tone="danger"
            title={t('settings.close.title')}
            onPress={() => setAsking('close')}
          />
        )}
        <MenuRow
          icon="trash-2"
          tone="danger"
          title={t('settings.delete.title')}
          onPress={() => setAsking('delete')}
        />
      </Menu>
      {asking === 'close' && <CloseBusinessSheet onClose={close} />}
      {asking === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Section>
  );
}

function CloseBusinessSheet({ onClose }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const [closeBusiness, { isLoading, isSuccess, error }] = useCloseBusinessMutation();
  return (
    <ConfirmSheet
      danger
      title={t('settings.close.question', { business: business.name })}
      message={t('settings.close.effect')}
      confirmLabel={t('settings.close.confirm')}
      // It stays busy until the refreshed account takes this screen away.
      busy={isLoading || isSuccess}
      error={error?.message}
      onConfirm={() => closeBusiness()}
      onClose={onClose}
    >
      <ExportButtons />
    </ConfirmSheet>
  );
}

function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
  return (
    <ConfirmSheet
      danger
      title={t('settings.delete.question')}
      message={t('settings.delete.effect')}
      confirmLabel={t('settings.delete.confirm')}
      busy={isLoading}
      error={error?.message}
      onConfirm={() => deleteAccount()}
      onClose={onClose}
    />
  );
}
