import { useState } from 'react';
import { pinOf } from '#domain/pin.js';
import { useTranslation } from '../../localization/useTranslation';
import { useActOnPayLinkMutation } from '../../store/endpoints/payLinks';
import { Screen } from '../common';
import { PinEditor } from '../map';
import { Button, Notice, Text } from '../ui';

export function LinkPin({ token, link, onBack, onDone }) {
  const { t } = useTranslation();
  const [pin, setPin] = useState(link.pin);
  const [send, { error, isLoading }] = useActOnPayLinkMutation();

  async function confirm() {
    const { data } = await send({ token, action: 'pin', body: pinOf(pin) });
    if (data) onDone();
  }

  const frame = { title: t('booking.pin.title'), subtitle: link.business.name, onBack };
  // The truck set out, or the job ended, while this page was open.
  if (!link.pin) {
    return (
      <Screen {...frame} footer={<Button title={t('common.continue')} onPress={onDone} />}>
        <Notice tone="warning" message={t('booking.link.pinLocked')} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Notice tone="danger" message={error?.message} />
      <Button title={t('booking.pin.confirm')} busy={isLoading} onPress={confirm} />
    </>
  );
  return (
    <Screen {...frame} footer={footer}>
      <Text>
        {t('booking.link.pinIntro', { size: link.sizeLabel, address: link.address, date: link.dropDate })}
      </Text>
      <PinEditor pin={pin} centre={link.centre} onChange={setPin} />
    </Screen>
  );
}
