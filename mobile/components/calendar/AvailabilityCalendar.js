import { useState } from 'react';
import { later } from '#domain/dates.js';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useGetAvailabilityQuery } from '../../store/endpoints/booking';
import { QueryState } from '../common';
import { Skeleton } from '../ui';
import { MonthCalendar } from './MonthCalendar';
import { monthOf, weeksOf } from './months';

/** How many containers of a size are free on each day from today on. `onPressDay(day)` and `range` are optional. */
export function AvailabilityCalendar({ sizeId, ...rest }) {
  const { t } = useTranslation();
  const { today } = useSession().business;
  const [month, setMonth] = useState(monthOf(today));
  const days = weeksOf(month).flat();
  const query = useGetAvailabilityQuery({ sizeId, from: later(days[0], today), to: days.at(-1) });

  function describe(day) {
    const free = query.currentData?.free[day];
    if (free === undefined) return {};
    const count = Math.abs(free);
    const spoken = t(free < 0 ? 'calendar.short' : 'calendar.free', { count });
    return { blocked: free < 1, note: free < 0 ? spoken : t('calendar.freeInBrief', { count }), spoken };
  }

  return (
    <QueryState query={query} skeleton={<Skeleton height={300} />}>
      {() => <MonthCalendar {...{ month, today, describe }} first={today} onMonth={setMonth} {...rest} />}
    </QueryState>
  );
}
