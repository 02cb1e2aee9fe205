import { useState } from 'react';
import { useTranslation } from '../../localization/useTranslation';
import { Button } from '../ui';

/** An action on a job in a list. It is busy until `onPress` resolves, since its sheet needs the whole job. */
export function JobButton({ number, onPress, ...button }) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  function press() {
    setBusy(true);
    onPress().finally(() => setBusy(false));
  }
  return (
    <Button
      size="small"
      aria-label={t('dispatch.card.actionOn', { action: button.title, number })}
      busy={busy}
      onPress={press}
      {...button}
    />
  );
}
