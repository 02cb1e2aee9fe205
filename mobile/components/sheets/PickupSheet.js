import { useState } from 'react';
import { lastPickupRequestDate, pickupRequestRefusal } from '#domain/booking-dates.js';
import { eachDay } from '#domain/dates.js';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { MonthCalendar, useRentalCalendar } from '../calendar';
import { DatesRefusal } from '../calendar/DatesRefusal';
import { dayNote } from '../calendar/dayNote';
import { monthOf } from '../calendar/months';
import { QueryState } from '../common';
import { Skeleton } from '../ui';
import { ActionSheet } from './ActionSheet';

/** Asks for the container to be picked up as soon as it is ready. */
export function PickupSheet({ job, onClose }) {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const [chosen, setChosen] = useState(job.pickupRequestedDate);
  const [waived, setWaived] = useState(false);
  const calendar = useRentalCalendar({ sizeId: job.sizeId, jobId: job.id, waived });
  const today = calendar.data?.today ?? job.today;
  const last = lastPickupRequestDate(job, today);
  const refusalOn = (day) => pickupRequestRefusal(day, job, calendar.data);
  const date = chosen ?? (calendar.data && (eachDay(today, last).find((day) => !refusalOn(day)) ?? today));
  const [month, setMonth] = useState(monthOf(today));

  function describe(day) {
    const why = refusalOn(day);
    return why ? { blocked: true, note: dayNote(t, day, why), spoken: t('calendar.unavailable') } : {};
  }

  return (
    <ActionSheet
      job={job}
      action="pickup-request"
      body={{ date, waiveRules: waived || undefined }}
      fields={['date']}
      title={t('sheets.pickup.title')}
      subtitle={t(job.pickupDate < today ? 'sheets.pickup.overdueHint' : 'sheets.pickup.hint')}
      confirmLabel={date ? t('sheets.pickup.confirm', { date }) : t('common.continue')}
      doneMessage={date && t('sheets.pickup.done', { date })}
      onClose={onClose}
    >
      {({ refusal }) => (
        <QueryState query={calendar} skeleton={<Skeleton height={280} />}>
          {() => (
            <>
              {refusal?.field === 'date' && (
                <DatesRefusal
                  message={refusal.message}
                  onWaive={isStaff && refusal.details?.waivable ? () => setWaived(true) : undefined}
                />
              )}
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
