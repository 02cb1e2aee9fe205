import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { PinEditor } from '../map';
import { FieldError, Notice } from '../ui';

export function PinStep({ flow }) {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const { form, place, change, errorOf } = flow;
  return (
    <>
      {place && !place.centre && <Notice message={t('booking.pin.noMatch')} />}
      <FieldError message={errorOf('lat')} />
      <PinEditor pin={form.pin} centre={place?.centre} onChange={(pin) => change({ pin })} />
      {isStaff && <Notice message={t('booking.pin.staff')} />}
    </>
  );
}
