import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { nearestDates } from '#domain/booking-dates.js';
import { addDays } from '#domain/dates.js';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useGetOfferQuery } from '../../store/endpoints/booking';
import { RentalDates, useRentalCalendar } from '../calendar';
import { QueryState } from '../common';
import { Chip, Row, Skeleton } from '../ui';
import { ActionSheet } from './ActionSheet';
import { withPrice } from './moneyLabel';

const DATE_FIELDS = ['date', 'dropDate', 'pickupDate'];

function soonest(calendar, days) {
  const wanted = { dropDate: calendar.firstDropDate, pickupDate: addDays(calendar.firstDropDate, days) };
  return nearestDates(wanted, calendar, 1)[0] ?? wanted;
}

/** Books an empty container that comes on the day that the full one leaves, then opens the new job. */
export function SwapSheet({ job, onClose }) {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const navigation = useNavigation();
  const [size, setSize] = useState({ id: job.sizeId, label: job.sizeLabel, ...job.prices });
  const [chosen, setChosen] = useState(null);
  const [waived, setWaived] = useState(false);
  const calendar = useRentalCalendar({ sizeId: size.id, sizeLabel: size.label, swapOfId: job.id, waived });
  const dates = chosen ?? (calendar.data && soonest(calendar.data, size.includedDays));

  function openSwap({ id }) {
    onClose();
    navigation.push(isStaff ? 'JobDetail' : 'OrderTracking', { id });
  }

  return (
    <ActionSheet
      job={job}
      action="swap"
      body={{
        date: dates?.dropDate,
        pickupDate: dates?.pickupDate,
        sizeId: size.id,
        waiveRules: waived || undefined,
      }}
      fields={DATE_FIELDS}
      title={t(isStaff ? 'sheets.swap.staffTitle' : 'sheets.swap.title')}
      subtitle={t('sheets.swap.hint')}
      confirmLabel={withPrice(t, t('sheets.swap.confirm'))}
      onDone={openSwap}
      onClose={onClose}
    >
      {({ refusal }) => (
        <>
          <SizeChoice job={job} value={size.id} onChange={setSize} />
          <QueryState query={calendar} skeleton={<Skeleton height={320} />}>
            {(loaded) => (
              <RentalDates
                calendar={loaded}
                value={dates}
                usualDays={size.includedDays}
                dropLabel={t('sheets.swap.day')}
                serverRefusal={DATE_FIELDS.includes(refusal?.field) ? refusal : undefined}
                onChange={setChosen}
                onWaive={isStaff ? () => setWaived(true) : undefined}
              />
            )}
          </QueryState>
        </>
      )}
    </ActionSheet>
  );
}

function SizeChoice({ job, value, onChange }) {
  const { t } = useTranslation();
  const offer = useGetOfferQuery().data;
  const allowed = offer?.wasteTypes.find(({ id }) => id === job.wasteTypeId)?.allowedSizeIds ?? [];
  const sizes = offer?.sizes.filter(({ id }) => allowed.length === 0 || allowed.includes(id)) ?? [];
  if (sizes.every(({ id }) => id === job.sizeId)) return null;
  return (
    <Row wrap role="radiogroup" aria-label={t('sheets.swap.size')}>
      {sizes.map((size) => (
        <Chip
          key={size.id}
          role="radio"
          label={size.label}
          selected={size.id === value}
          onPress={() => onChange(size)}
        />
      ))}
    </Row>
  );
}
