import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { zipOf } from '#domain/address.js';
import { LIMITS } from '#domain/schemas/common.js';
import { useDebounced, useSession } from '../../hooks';
import { useGeocodeQuery, useGetSavedAddressesQuery } from '../../store/endpoints/booking';
import { Field, Menu, MenuRow, Notice, Section } from '../ui';

export function AddressStep({ flow }) {
  const { t } = useTranslation();
  const { form, change, next, errorOf } = flow;
  const { place, refusal } = useServiceCheck(form);
  const error = errorOf('address') ?? refusal;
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

/** Asks about the address as soon as it holds a ZIP. */
function useServiceCheck({ address: typed, customer }) {
  const address = useDebounced(typed);
  const zip = /\p{L}/u.test(address) ? zipOf(address) : null;
  const { data, error, isFetching } = useGeocodeQuery(zip ? { address, customerId: customer.id } : skipToken);
  if (!zip || zipOf(typed) !== zip) return {};
  return {
    place: data?.zip === zip ? data : null,
    refusal: !isFetching && error?.field ? error.message : undefined,
  };
}

function SavedAddresses({ flow: { form, locate } }) {
  const { t } = useTranslation();
  const { isStaff } = useSession();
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
            onPress={() => locate(address, { instructions, contactPhone })}
          />
        ))}
      </Menu>
    </Section>
  );
}
