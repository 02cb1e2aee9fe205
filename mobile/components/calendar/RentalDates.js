import { useState } from 'react';
import { dropRefusal, nearestDates, nearestPickups, pickupRefusal } from '#domain/booking-dates.js';
import { addDays } from '#domain/dates.js';
import { Refusal, refusalText } from '#domain/refusal.js';
import { useTranslation } from '../../localization/useTranslation';
import { haptics } from '../../services/haptics';
import { Row, Stack } from '../ui';
import { dayNote } from './dayNote';
import { DatesRefusal } from './DatesRefusal';
import { DateTile } from './DateTile';
import { MonthCalendar } from './MonthCalendar';
import { monthOf, weeksOf } from './months';

/** Why these dates can't be booked, or null. With `after`, the drop is settled and pickup must fall later than it. */
export function rentalRefusal({ dropDate, pickupDate }, calendar, after) {
  if (after && pickupDate <= after) {
    return new Refusal('date_past', { field: 'pickupDate', params: { date: addDays(after, 1) } });
  }
  const drop = dropDate && !after ? dropRefusal(dropDate, calendar) : null;
  return drop ?? (dropDate && pickupDate ? pickupRefusal({ dropDate, pickupDate }, calendar) : null);
}

/**
 * Picks `value`, `{dropDate, pickupDate}`, on a `calendar` from useRentalCalendar. A day that can't be booked is
 * struck out, and choosing it tells why and offers the nearest dates that work.
 * @param usualDays the length that a new drop day starts with
 * @param after for an extension: only the pickup moves, to a day later than this one
 * @param serverRefusal shown when the calendar sees nothing wrong
 * @param onWaive lets staff set aside a rule of their own
 */
export function RentalDates({
  calendar,
  value,
  onChange,
  usualDays = 7,
  after,
  dropLabel,
  serverRefusal,
  onWaive,
}) {
  const { t } = useTranslation();
  const { dropDate, pickupDate } = value;
  const [end, setEnd] = useState(after ? 'pickupDate' : 'dropDate');
  const [month, setMonth] = useState(() => monthOf(openingDay(value[end], calendar)));
  const labels = { dropDate: dropLabel ?? t('calendar.dropDate'), pickupDate: t('calendar.pickupDate') };
  const refusal = rentalRefusal(value, calendar, after);

  function change(dates, shown) {
    onChange(dates);
    if (!weeksOf(month).flat().includes(shown) && shown >= calendar.today) setMonth(monthOf(shown));
  }

  function choose(which, day) {
    if (which === 'pickupDate') return change({ dropDate, pickupDate: day }, day);
    const usual = { dropDate: day, pickupDate: addDays(day, usualDays) };
    const refused = dropRefusal(day, calendar);
    if (refused) haptics.error();
    setEnd(refused ? 'dropDate' : 'pickupDate');
    change(refused ? usual : workableNear(usual, calendar), day);
  }

  // While the pickup is being chosen, a day before the drop can only mean a new drop.
  const endFor = (day) => (after || (end === 'pickupDate' && day >= dropDate) ? 'pickupDate' : 'dropDate');

  function describe(day) {
    // The chosen drop may have taken its day's last stop, which rules out only a pickup on that same day.
    const isDrop = endFor(day) === 'dropDate' || (day === dropDate && day !== pickupDate);
    const why = rentalRefusal(isDrop ? { dropDate: day } : { dropDate, pickupDate: day }, calendar, after);
    const chosen = Object.keys(labels).filter((which) => value[which] === day);
    return {
      // The days that an extension already has are not struck out.
      blocked: Boolean(why) && !(day >= dropDate && day <= after),
      note: dayNote(t, day, why),
      spoken: [...chosen.map((which) => labels[which]), ...(why ? [t('calendar.unavailable')] : [])].join(
        '. ',
      ),
    };
  }

  const tile = (which) => (
    <DateTile
      label={labels[which]}
      day={value[which]}
      min={calendar.today}
      active={end === which}
      faulty={(refusal ?? serverRefusal)?.field === which}
      disabled={which === 'dropDate' ? Boolean(after) : !dropDate}
      onActivate={() => {
        setEnd(which);
        if (value[which] >= calendar.today) setMonth(monthOf(value[which]));
      }}
      onChange={(day) => choose(which, day)}
    />
  );

  return (
    <Stack>
      <Row role="radiogroup" aria-label={t('calendar.choosing')} align="stretch">
        {tile('dropDate')}
        {tile('pickupDate')}
      </Row>
      <DatesRefusal
        message={refusal ? refusalText(t, refusal) : serverRefusal?.message}
        suggestions={refusal ? suggest(refusal, value, calendar, after) : serverRefusal?.details?.suggestions}
        onWaive={(refusal ?? serverRefusal)?.details?.waivable ? onWaive : undefined}
        onChoose={(dates) => change(dates, dates[after ? 'pickupDate' : 'dropDate'])}
      />
      <MonthCalendar
        month={month}
        onMonth={setMonth}
        first={calendar.today}
        last={calendar.waived ? undefined : calendar.lastDay}
        today={calendar.today}
        range={{
          from: dropDate ?? undefined,
          to: (refusal?.field !== 'dropDate' && pickupDate) || undefined,
        }}
        describe={describe}
        onPressDay={(day) => choose(endFor(day), day)}
      />
    </Stack>
  );
}

/** The nearest pickup that works, leaning early, since a day over the usual length costs more. */
function workableNear(usual, calendar) {
  if (!pickupRefusal(usual, calendar)) return usual;
  const nearest = nearestPickups(usual, calendar);
  const early = nearest.findLast(
    ({ pickupDate }) => usual.dropDate < pickupDate && pickupDate <= usual.pickupDate,
  );
  return early ?? nearest[0] ?? usual;
}

/** The chosen day, or else the first that can be booked. */
function openingDay(chosen, calendar) {
  if (chosen >= calendar.today) return chosen;
  const { firstDropDate } = calendar;
  return (
    nearestDates({ dropDate: firstDropDate, pickupDate: firstDropDate }, calendar, 1)[0]?.dropDate ??
    firstDropDate
  );
}

function suggest(refusal, dates, calendar, after) {
  const wanted = { ...dates, pickupDate: dates.pickupDate ?? dates.dropDate };
  const keepDrop = after || (refusal.field === 'pickupDate' && refusal.code !== 'no_container');
  return keepDrop ? nearestPickups({ ...wanted, after }, calendar) : nearestDates(wanted, calendar);
}
