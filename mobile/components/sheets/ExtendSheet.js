import { useState } from 'react';
import { nearestPickups } from '#domain/booking-dates.js';
import { addDays, later } from '#domain/dates.js';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { RentalDates, useRentalCalendar } from '../calendar';
import { QueryState } from '../common';
import { Skeleton } from '../ui';
import { ActionSheet } from './ActionSheet';
import { withPrice } from './moneyLabel';

export function ExtendSheet({ job, onClose }) {
  const { t } = useTranslation();
  const { isStaff, business } = useSession();
  const [booked] = useState(job.pickupDate);
  const [chosen, setChosen] = useState(null);
  const [waived, setWaived] = useState(false);
  const calendar = useRentalCalendar({ sizeId: job.sizeId, sizeLabel: job.sizeLabel, jobId: job.id, waived });
  const soonest = {
    dropDate: job.dropDate,
    pickupDate: later(addDays(booked, 1), business.today),
    after: booked,
  };
  const [workable = soonest] = calendar.data ? nearestPickups(soonest, calendar.data, 1) : [];
  const pickupDate = chosen ?? workable.pickupDate;

  return (
    <ActionSheet
      job={job}
      action="extend"
      body={{ pickupDate, waiveRules: waived || undefined }}
      fields={calendar.data ? ['pickupDate'] : []}
      title={t(isStaff ? 'sheets.extend.staffTitle' : 'sheets.extend.title')}
      subtitle={t('sheets.extend.hint', { date: booked })}
      confirmLabel={withPrice(t, t('sheets.extend.confirm', { date: pickupDate }))}
      doneMessage={t('sheets.extend.done', { date: pickupDate })}
      onClose={onClose}
    >
      {({ refusal }) => (
        <QueryState query={calendar} skeleton={<Skeleton height={320} />}>
          {(loaded) => (
            <RentalDates
              calendar={loaded}
              value={{ dropDate: job.dropDate, pickupDate }}
              after={booked}
              serverRefusal={refusal?.field === 'pickupDate' ? refusal : undefined}
              onChange={(dates) => setChosen(dates.pickupDate)}
              onWaive={isStaff ? () => setWaived(true) : undefined}
            />
          )}
        </QueryState>
      )}
    </ActionSheet>
  );
}
