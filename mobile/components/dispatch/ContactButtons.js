import * as Linking from 'expo-linking';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { IconButton } from '../ui';

/** Call and text, for a screen's header. */
export function ContactButtons({ name, phone }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!phone) return null;
  // A tablet has no app for calls.
  const open = (scheme) =>
    Linking.openURL(`${scheme}:${phone}`).catch(() =>
      toast.error(t('dispatch.contact.noApp', { phone: format.phone(phone) })),
    );
  return (
    <>
      <IconButton
        variant="header"
        icon="message-circle"
        label={t('dispatch.contact.text', { name })}
        onPress={() => open('sms')}
      />
      <IconButton
        variant="header"
        icon="phone"
        label={t('dispatch.contact.call', { name })}
        onPress={() => open('tel')}
      />
    </>
  );
}
