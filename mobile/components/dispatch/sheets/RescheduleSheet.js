import { useState } from 'react';
import { addDays, daysBetween, earlier } from '#domain/dates.js';
import { useTranslation } from '../../../localization/useTranslation';
import { RentalDates, useRentalCalendar } from '../../calendar';
import { QueryState } from '../../common';
import { ActionSheet } from '../../sheets';
import { withPrice } from '../../sheets/moneyLabel';
import { Skeleton } from '../../ui';

const FIELDS = ['dropDate', 'pickupDate'];

/** A drop date that stays as it was booked needs no new notice. */
const keepingDrop = (calendar, dropDate) =>
  dropDate ? { ...calendar, firstDropDate: earlier(calendar.firstDropDate, dropDate) } : calendar;

export function RescheduleSheet({ job, sheet }) {
  const { t } = useTranslation();
  const { id: jobId, sizeId, sizeLabel, dropDate, pickupDate } = job;
  const [dates, setDates] = useState({ dropDate, pickupDate });
  const [waived, setWaived] = useState(false);
  const calendar = useRentalCalendar({ jobId, sizeId, sizeLabel, waived });
  const delivered = job.status === 'on_site';

  return (
    <ActionSheet
      {...sheet}
      job={job}
      action="reschedule"
      body={{ ...dates, waiveRules: waived }}
      fields={calendar.data ? FIELDS : []}
      title={t('dispatch.action.reschedule')}
      confirmLabel={withPrice(t, t('dispatch.reschedule.confirm'), job)}
      doneMessage={t('dispatch.reschedule.done')}
    >
      {({ refusal }) => (
        <QueryState query={calendar} skeleton={<Skeleton height={360} />}>
          {(loaded) => (
            <RentalDates
              calendar={keepingDrop(loaded, dates.dropDate === dropDate && dropDate)}
              value={dates}
              onChange={setDates}
              usualDays={daysBetween(dropDate, pickupDate)}
              after={delivered ? addDays(job.today, -1) : undefined}
              serverRefusal={FIELDS.includes(refusal?.field) ? refusal : undefined}
              onWaive={() => setWaived(true)}
            />
          )}
        </QueryState>
      )}
    </ActionSheet>
  );
}
