import { useState } from 'react';
import { LIMITS } from '#domain/schemas/common.js';
import { useDebounced, useFormat } from '../../hooks';
import { knownCustomer } from '../../hooks/booking/useBookingStart';
import { useTranslation } from '../../localization/useTranslation';
import { useListCustomersInfiniteQuery } from '../../store/endpoints/customers';
import { BLANK_DRAFT } from '../../store/slices/bookingDrafts';
import { EmptyState, QueryState } from '../common';
import { Choices, Field, FieldError, Menu, SearchField, Segmented, ToggleRow } from '../ui';

const MATCHES_SHOWN = 8;

/** Who is on the phone: someone new, or someone who has booked before. */
export function CustomerStep({ flow }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(flow.form.customer.id ? 'known' : 'new');
  const options = ['new', 'known'].map((value) => ({ value, label: t(`booking.customer.${value}`) }));

  function switchTo(next) {
    setKind(next);
    if (next === 'new' && flow.form.customer.id)
      flow.change({ customer: BLANK_DRAFT.customer, contactPhone: null });
  }

  return (
    <>
      <Segmented label={t('booking.customer.title')} options={options} value={kind} onChange={switchTo} />
      {kind === 'new' ? <NewCustomer flow={flow} /> : <KnownCustomer flow={flow} />}
    </>
  );
}

function NewCustomer({ flow: { form, change, errorOf } }) {
  const { t } = useTranslation();
  const setterOf = (name) => (value) => change({ customer: { ...form.customer, [name]: value } });
  const field = (name) => ({
    kind: name,
    label: t(`booking.customer.${name}`),
    // The phone would offer the owner's own details.
    autoComplete: 'off',
    value: form.customer[name],
    error: errorOf(`customer.${name}`),
    onChangeText: setterOf(name),
  });
  return (
    <>
      <Field {...field('name')} maxLength={LIMITS.name} />
      <Field {...field('phone')} />
      <Field {...field('email')} hint={t('booking.customer.emailHint')} />
      <Menu>
        <ToggleRow
          icon="percent"
          title={t('booking.customer.taxExempt')}
          value={Boolean(form.customer.taxExempt)}
          onChange={setterOf('taxExempt')}
        />
      </Menu>
    </>
  );
}

function KnownCustomer({ flow: { form, advance, refusal } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState(form.customer.id ? form.customer.name : '');
  const query = useListCustomersInfiniteQuery({ q: useDebounced(typed.trim()), limit: MATCHES_SHOWN });
  const people = query.data?.pages[0].items ?? [];
  const choose = (id) =>
    advance({ customer: knownCustomer(people.find((person) => person.id === id)), contactPhone: null });
  const describe = ({ phone, email, balanceCents }) =>
    [
      phone ? format.phone(phone) : email,
      balanceCents > 0 && t('booking.customer.owes', { cents: balanceCents }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <SearchField
        label={t('booking.customer.search')}
        maxLength={LIMITS.name}
        value={typed}
        onChangeText={setTyped}
      />
      <FieldError message={refusal?.field && t('booking.customer.needed')} />
      <QueryState
        query={query}
        isEmpty={() => people.length === 0}
        empty={
          <EmptyState
            icon="users"
            title={t('booking.customer.none')}
            message={t('booking.customer.noneHint')}
          />
        }
      >
        {() => (
          <Choices
            label={t('booking.customer.known')}
            chosen={form.customer.id}
            onChoose={choose}
            options={people.map((person) => ({
              id: person.id,
              icon: 'user',
              title: person.name,
              subtitle: describe(person),
            }))}
          />
        )}
      </QueryState>
    </>
  );
}
