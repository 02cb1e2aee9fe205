import { memo } from 'react';
import { LIMITS } from '#domain/schemas/common.js';
import { useFormat, useLatest, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useGetSavedAddressesQuery } from '../../store/endpoints/booking';
import { Field, Menu, MenuRow, Notice, Section } from '../ui';

export function AddressStep({ flow }) {
  const { t } = useTranslation();
  const { phone } = useFormat();
  const { form, place, unserved, change, locate, next, errorOf } = flow;
  const error = errorOf('address') ?? unserved;
  const reuse = useLatest(({ address, instructions, contactPhone }) =>
    locate(address, {
      instructions: form.instructions || instructions,
      contactPhone: form.contactPhone || phone(contactPhone),
    }),
  );
  return (
    <>
      <Field
        label={t('booking.address.label')}
        hint={place ? undefined : t('booking.address.hint')}
        placeholder={t('booking.address.example')}
        icon="map-pin"
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        maxLength={LIMITS.address}
        value={form.address}
        error={error}
        onChangeText={(address) => change({ address })}
        onSubmitEditing={next}
      />
      {place && !error && (
        <Notice
          tone="success"
          title={t('booking.address.served', { place: place.town ?? place.zip })}
          message={
            place.zone.feeCents > 0
              ? t('booking.address.fee', { cents: place.zone.feeCents })
              : t('booking.address.noFee')
          }
        />
      )}
      <SavedAddresses customerId={form.customer.id} onChoose={reuse} />
    </>
  );
}

const SavedAddresses = memo(function SavedAddresses({ customerId, onChoose }) {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const places =
    useGetSavedAddressesQuery(customerId, { skip: isStaff && !customerId }).currentData?.items ?? [];
  if (places.length === 0) return null;
  return (
    <Section title={t('booking.address.saved')}>
      <Menu>
        {places.map((place) => (
          <MenuRow key={place.address} icon="clock" title={place.address} onPress={() => onChoose(place)} />
        ))}
      </Menu>
    </Section>
  );
});
