import { useTranslation } from '../../localization/useTranslation';
import { EmptyState, Screen } from '../common';
import { Button, Notice } from '../ui';

/** A booking was sent and no reply came. Nothing can be changed until the server says what became of it. */
export function Unanswered({ checkout: { error, busy, resend } }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Notice tone="danger" message={error?.message} />
      <Button icon="refresh-cw" title={t('booking.unanswered.finish')} busy={busy} onPress={resend} />
    </>
  );
  return (
    <Screen title={t('booking.unanswered.title')} footer={footer}>
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={t('booking.unanswered.heading')}
        message={t('booking.unanswered.hint')}
      />
    </Screen>
  );
}
