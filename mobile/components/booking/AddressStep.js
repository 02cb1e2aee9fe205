import { LIMITS } from '#domain/schemas/common.js';
import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useGetSavedAddressesQuery } from '../../store/endpoints/booking';
import { Field, Menu, MenuRow, Notice, Section } from '../ui';

export function AddressStep({ flow }) {
  const { t } = useTranslation();
  const { form, place, unserved, change, next, errorOf } = flow;
  const error = errorOf('address') ?? unserved;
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
      <SavedAddresses flow={flow} />
    </>
  );
}

function SavedAddresses({ flow: { form, locate } }) {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const { phone } = useFormat();
  const { id } = form.customer;
  const places = useGetSavedAddressesQuery(id, { skip: isStaff && !id }).currentData?.items ?? [];
  if (places.length === 0) return null;
  return (
    <Section title={t('booking.address.saved')}>
      <Menu>
        {places.map(({ address, instructions, contactPhone }) => (
          <MenuRow
            key={address}
            icon="clock"
            title={address}
            onPress={() =>
              locate(address, {
                instructions: form.instructions || instructions,
                contactPhone: form.contactPhone || phone(contactPhone),
              })
            }
          />
        ))}
      </Menu>
    </Section>
  );
}
