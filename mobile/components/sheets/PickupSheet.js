import { useState } from 'react';
import { lastPickupRequestDate, stopRefusal } from '#domain/booking-dates.js';
import { eachDay } from '#domain/dates.js';
import { useTranslation } from '../../localization/useTranslation';
import { useGetOfferQuery } from '../../store/endpoints/booking';
import { MonthCalendar } from '../calendar';
import { DatesRefusal } from '../calendar/DatesRefusal';
import { monthOf } from '../calendar/months';
import { QueryState } from '../common';
import { Skeleton } from '../ui';
import { ActionSheet } from './ActionSheet';

/** Asks for the container to be picked up as soon as it is ready. */
export function PickupSheet({ job, onClose }) {
  const { t } = useTranslation();
  const offer = useGetOfferQuery();
  const [chosen, setChosen] = useState(job.pickupRequestedDate);
  const today = offer.data?.today ?? job.today;
  const last = lastPickupRequestDate(job, today);
  const isOpen = (day) => day <= last && (day === job.pickupDate || !stopRefusal(day, 'date', offer.data));
  const date = chosen ?? (offer.data && (eachDay(today, last).find(isOpen) ?? today));
  const [month, setMonth] = useState(monthOf(today));

  const describe = (day) => (isOpen(day) ? {} : { blocked: true, spoken: t('calendar.unavailable') });

  return (
    <ActionSheet
      job={job}
      action="pickup-request"
      body={{ date }}
      fields={['date']}
      title={t('sheets.pickup.title')}
      subtitle={t(job.pickupDate < today ? 'sheets.pickup.overdueHint' : 'sheets.pickup.hint')}
      confirmLabel={date ? t('sheets.pickup.confirm', { date }) : t('common.continue')}
      doneMessage={date && t('sheets.pickup.done', { date })}
      onClose={onClose}
    >
      {({ refusal }) => (
        <QueryState query={offer} skeleton={<Skeleton height={280} />}>
          {() => (
            <>
              {refusal?.field === 'date' && <DatesRefusal message={refusal.message} />}
              <MonthCalendar
                {...{ month, today, last, describe }}
                first={today}
                range={{ from: date }}
                onMonth={setMonth}
                onPressDay={setChosen}
              />
            </>
          )}
        </QueryState>
      )}
    </ActionSheet>
  );
}
