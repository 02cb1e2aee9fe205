import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles } from '../../styles';
import { FieldError, Icon, Stack, Text } from '../ui';
import { DatePicker } from './DatePicker';

/** A labelled day, `YYYY-MM-DD`, with `onChange(day)` and optional `min` and `max`. */
export function DateField({ label, value, error, style, ...picker }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Stack gap={6} style={style}>
      <Text variant="label">{label}</Text>
      <DatePicker label={label} value={value} style={[styles.box, error && styles.faulty]} {...picker}>
        <Icon name="calendar" size={18} color="quiet" />
        <Text color={value ? 'text' : 'quiet'}>{value ? format.date(value) : t('calendar.choose')}</Text>
      </DatePicker>
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.ms,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  faulty: { borderColor: colors.danger },
}));
