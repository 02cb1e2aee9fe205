import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { memo, useState } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useTheme } from '../../styles';
import { Button, Sheet, Touchable } from '../ui';

// The picker works in the phone's time zone, so days go in and come out on the phone's clock.
const localTime = (day, time) => (day ? new Date(`${day}T${time}`) : undefined);
const dayOf = (date) => format(date, 'yyyy-MM-dd');

/** The picker shows a day outside its limits as the limit, without telling, so it must never start on one. */
function openingDay(value, min, max) {
  const day = value || min || max;
  if (day < min) return min;
  return day > max ? max : day;
}

// Each render with new callbacks opens Android's dialog again, on the day that it started with.
const AndroidDialog = memo(DateTimePicker, () => true);

/** Makes its children a button that opens the system's date picker. Days are `YYYY-MM-DD`. */
export function DatePicker({ label, value, min, max, onChange, ...button }) {
  const { t, language } = useTranslation();
  const formats = useFormat();
  const { colors, dark } = useTheme();
  const [shown, setShown] = useState(null);
  const close = () => setShown(null);
  function finish(date) {
    close();
    onChange(dayOf(date));
  }
  const picker = {
    testID: 'date-picker',
    mode: 'date',
    value: shown,
    minimumDate: localTime(min, '00:00:00'),
    maximumDate: localTime(max, '23:59:59'),
  };

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={value ? formats.day(value) : undefined}
        onPress={() => setShown(localTime(openingDay(value, min, max), '12:00:00') ?? new Date())}
        {...button}
      />
      {shown && Platform.OS === 'android' && (
        <AndroidDialog {...picker} onValueChange={(_event, date) => finish(date)} onDismiss={close} />
      )}
      {shown && Platform.OS === 'ios' && (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button title={t('common.done')} onPress={() => finish(shown)} />}
        >
          <DateTimePicker
            {...picker}
            display="inline"
            locale={language}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setShown(date)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
