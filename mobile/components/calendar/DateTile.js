import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles } from '../../styles';
import { Icon, Row, Text, Touchable } from '../ui';
import { DatePicker } from './DatePicker';

/** One end of a rental. Its text points the calendar at that end, and its icon opens the phone's own picker. */
export function DateTile({ label, day, min, active, faulty, disabled, onActivate, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const text = day ? format.shortDay(day) : t('calendar.choose');
  return (
    <Row gap={0} style={[styles.tile, active && styles.active, faulty && styles.faulty]}>
      <Touchable
        role="radio"
        haptic="select"
        aria-label={`${label}: ${text}`}
        aria-checked={active}
        disabled={disabled}
        onPress={onActivate}
        style={styles.tileText}
      >
        <Text
          variant="caption"
          color={faulty ? 'danger' : active ? 'primary' : 'quiet'}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
        <Text variant="strong" color={day ? 'text' : 'quiet'} maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </Touchable>
      {!disabled && (
        <DatePicker
          label={t('calendar.dateOf', { label })}
          value={day}
          min={min}
          onChange={onChange}
          style={styles.picker}
        >
          <Icon name="calendar" size={18} color="quiet" />
        </DatePicker>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  tile: {
    flex: 1,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.primary },
  faulty: { borderColor: colors.danger },
  tileText: { flex: 1, paddingVertical: space.sm, paddingLeft: 10 },
  picker: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
}));
