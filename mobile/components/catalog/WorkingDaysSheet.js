import { addDays } from '#domain/dates.js';
import { workingDaysForm } from '#domain/schemas/setup-forms.js';
import { timeOfDayText } from '#domain/typed.js';
import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useSaveRulesMutation } from '../../store/endpoints/catalog';
import { DateField } from '../calendar';
import { FormSheet } from '../common/FormSheet';
import { Button, Chip, Field, FieldPair, IconButton, Row, Stack } from '../ui';
import { BookedOnClosedDays } from './BookedOnClosedDays';
import { ChipGroup, toggled } from './choices';

const A_SUNDAY = '2023-01-01';
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const weekdayName = (format, weekday) => format.day(addDays(A_SUNDAY, weekday), 'EEE');

export function WorkingDaysSheet({ rules, onClose }) {
  const { t } = useTranslation();
  const { today } = useSession().business;
  const [save] = useSaveRulesMutation();
  const initial = {
    dayStart: timeOfDayText(rules.dayStart),
    dayEnd: timeOfDayText(rules.dayEnd),
    closedWeekdays: rules.closedWeekdays,
    holidays: rules.holidays.filter((day) => day >= today),
    maxStopsPerDay: String(rules.maxStopsPerDay ?? ''),
  };
  return (
    <FormSheet
      title={t('setup.days.title')}
      subtitle={t('setup.days.hint')}
      schema={workingDaysForm}
      {...{ initial, save, onClose }}
    >
      {(form) => (
        <>
          <OpenWeekdays form={form} />
          <BookedOnClosedDays rules={rules} closing={{ closedWeekdays: form.values.closedWeekdays }} />
          <FieldPair>
            {['dayStart', 'dayEnd'].map((name) => (
              <Field
                key={name}
                label={t(`setup.days.${name}`)}
                autoCapitalize="none"
                autoCorrect={false}
                {...form.field(name)}
              />
            ))}
          </FieldPair>
          <Holidays form={form} today={today} rules={rules} />
          <Field
            label={t('setup.days.maxStops')}
            hint={t('setup.days.maxStopsHint')}
            kind="integer"
            {...form.field('maxStopsPerDay')}
          />
        </>
      )}
    </FormSheet>
  );
}

function OpenWeekdays({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const closed = form.values.closedWeekdays;
  return (
    <ChipGroup label={t('setup.days.open')} error={form.errorOf('closedWeekdays')}>
      {WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          label={weekdayName(format, weekday)}
          selected={!closed.includes(weekday)}
          onPress={() => form.set('closedWeekdays', toggled(closed, weekday))}
        />
      ))}
    </ChipGroup>
  );
}

function Holidays({ form, today, rules }) {
  const { t } = useTranslation();
  const { holidays } = form.values;
  const change = (days) => form.set('holidays', days);
  return (
    <Stack gap="sm">
      {holidays.map((day, index) => (
        <Row key={index} align="flex-end">
          <DateField
            label={t('setup.days.holiday', { number: index + 1 })}
            value={day}
            min={today}
            onChange={(chosen) => change(holidays.map((each, at) => (at === index ? chosen : each)))}
            style={{ flex: 1 }}
          />
          <IconButton
            icon="trash-2"
            label={t('setup.days.removeHoliday', { number: index + 1 })}
            onPress={() => change(holidays.filter((_day, at) => at !== index))}
          />
        </Row>
      ))}
      <BookedOnClosedDays rules={rules} closing={{ holidays }} />
      <Button
        variant="secondary"
        size="small"
        icon="plus"
        title={t('setup.days.addHoliday')}
        onPress={() => change([...holidays, ''])}
      />
    </Stack>
  );
}
