import { daysBetween } from '#domain/dates.js';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { RentalDates } from '../calendar';
import { QueryState } from '../common';
import { Notice, Skeleton, Text } from '../ui';

export function DatesStep({ flow }) {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const { calendarQuery, form, change, refusal } = flow;
  const { size, dropDate, pickupDate } = form;
  return (
    <QueryState query={calendarQuery} skeleton={<Skeleton height={360} />}>
      {(calendar) => (
        <>
          <RentalDates
            calendar={calendar}
            value={{ dropDate, pickupDate }}
            usualDays={form.again?.days ?? size.includedDays}
            serverRefusal={refusal?.field ? refusal : undefined}
            onChange={change}
            onWaive={isStaff ? () => change({ waiveRules: true }) : undefined}
          />
          <Text aria-live="polite" variant="small" color="quiet" align="center">
            {lengthText(t, form)}
          </Text>
          {form.waiveRules && <Notice tone="warning" icon="unlock" message={t('booking.dates.waived')} />}
        </>
      )}
    </QueryState>
  );
}

function lengthText(t, { size, dropDate, pickupDate }) {
  const days = dropDate ? daysBetween(dropDate, pickupDate) : 0;
  const included = t('booking.dates.included', { count: size.includedDays, rate: size.extraDayCents });
  return days > 0 ? `${t('booking.days', { count: days })} · ${included}` : included;
}
