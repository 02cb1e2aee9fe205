import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles } from '../../styles';
import { Button, Notice, Row, Stack, Text, Touchable } from '../ui';

/** Why dates were refused, with others that work. With no `message` it draws nothing. */
export function DatesRefusal({ message, suggestions = [], onChoose, onWaive }) {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" message={message}>
      {suggestions.length > 0 && (
        <Stack gap={6}>
          <Text variant="label">{t('calendar.theseWork')}</Text>
          <Row gap={6} align="stretch">
            {suggestions.map((dates) => (
              <Suggestion
                key={dates.dropDate + dates.pickupDate}
                dates={dates}
                onPress={() => onChoose(dates)}
              />
            ))}
          </Row>
        </Stack>
      )}
      {onWaive && (
        <Button size="small" variant="outline" icon="unlock" title={t('calendar.waive')} onPress={onWaive} />
      )}
    </Notice>
  );
}

function Suggestion({ dates: { dropDate, pickupDate }, onPress }) {
  const { t } = useTranslation();
  const { dayRange, monthDay } = useFormat();
  const styles = useStyles();
  return (
    <Touchable
      haptic="select"
      aria-label={dayRange(dropDate, pickupDate)}
      onPress={onPress}
      style={styles.suggestion}
    >
      <Text variant="label" align="center">
        {monthDay(dropDate)}
      </Text>
      <Text variant="label" color="primary" align="center">
        {t('calendar.until', { day: monthDay(pickupDate) })}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  suggestion: {
    flex: 1,
    minHeight: size.control,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
}));
