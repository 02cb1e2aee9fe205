import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from '../../localization/useTranslation';
import { ConfirmSheet } from '../ui';

/** Asks before a screen with typed text is left, by any way back. */
export function LeaveQuestion({ when }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      visible={Boolean(leaving)}
      danger
      title={t('common.discardQuestion')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
