import { memo, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { useFormat, useLatest } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles } from '../../styles';
import { Card, IconButton, Row, Stack, Text, Touchable } from '../ui';
import { monthOf, nextMonth, previousMonth, weeksOf } from './months';

/**
 * One month, with arrows between the months of `first` and `last`. Weeks before `first` are left out.
 * @param describe gives a day's `{blocked, note, spoken}`: struck out, a few letters under it, and words to read aloud
 * @param range `{from, to}`, drawn as a band
 */
export function MonthCalendar({ month, onMonth, first, last, today, range, describe, onPressDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  // A new month's title answers the tap, and its days follow. The old ones can't be chosen meanwhile.
  const drawn = useDeferredValue(month);
  const turning = drawn !== month;
  const press = useLatest((day) => turning || onPressDay(day));
  // Likewise the chosen days come first, and then what the choice rules out.
  const described = useDeferredValue(describe);
  const weeks = useMemo(
    () =>
      weeksOf(drawn)
        .filter((week) => !first || week[6] >= first)
        .map((week) => week.map((day) => ({ day, look: day < first ? null : described(day) }))),
    [described, drawn, first],
  );
  const title = format.day(month, 'LLLL yyyy');

  return (
    <Card flush style={styles.calendar}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('calendar.previous')}
          disabled={Boolean(first) && month <= first}
          onPress={() => onMonth(previousMonth(month))}
        />
        <Text aria-live="polite" variant="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.next')}
          disabled={Boolean(last) && month >= monthOf(last)}
          onPress={() => onMonth(nextMonth(month))}
        />
      </Row>
      <Weekdays />
      <Stack testID="days" gap={2} aria-busy={turning} style={turning && styles.turning}>
        {weeks.map((week) => (
          <Row key={week[0].day} gap={0}>
            {week.map(({ day, look }) =>
              day < first ? (
                <View key={day} style={styles.cell} />
              ) : (
                <Day
                  key={day}
                  day={day}
                  month={drawn}
                  today={today}
                  {...placeIn(range, day)}
                  {...look}
                  onPress={onPressDay && press}
                />
              ),
            )}
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const ANY_WEEK = weeksOf('2000-01-01')[0];

const Weekdays = memo(function Weekdays() {
  const format = useFormat();
  const styles = useStyles();
  return (
    <Row aria-hidden gap={0}>
      {ANY_WEEK.map((day) => (
        <Text
          key={day}
          variant="caption"
          color="quiet"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.weekday}
        >
          {format.day(day, 'EEE')}
        </Text>
      ))}
    </Row>
  );
});

function placeIn({ from, to = from } = {}, day) {
  return { starts: day === from, ends: day === to, banded: from < to && from <= day && day <= to };
}

const Day = memo(function Day({ day, month, today, starts, ends, banded, blocked, note, spoken, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const isEnd = starts || ends;
  const ink = isEnd ? (blocked ? 'onDanger' : 'onPrimary') : blocked ? 'quiet' : 'text';
  const under =
    note ?? (day === today ? t('calendar.today') : monthOf(day) !== month && format.day(day, 'MMM'));
  const Frame = onPress ? Touchable : View;
  const role = onPress
    ? { haptic: 'select', onPress: () => onPress(day) }
    : { accessible: true, role: 'img' };

  return (
    <Frame aria-label={[format.day(day), spoken].filter(Boolean).join('. ')} style={styles.cell} {...role}>
      {banded && <View style={[styles.band, starts && styles.bandStart, ends && styles.bandEnd]} />}
      <View style={[styles.face, isEnd && (blocked ? styles.refused : styles.chosen)]}>
        <Text
          variant={blocked ? 'body' : 'strong'}
          color={ink}
          maxFontSizeMultiplier={1.2}
          style={blocked && styles.struck}
        >
          {Number(day.slice(8))}
        </Text>
        {Boolean(under) && (
          <Text
            color={isEnd ? ink : 'quiet'}
            maxFontSizeMultiplier={1.1}
            numberOfLines={1}
            style={styles.note}
          >
            {under}
          </Text>
        )}
      </View>
    </Frame>
  );
});

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  calendar: { gap: 2, padding: space.xs, paddingBottom: space.sm },
  title: { textTransform: 'capitalize' },
  turning: { opacity: 0.4 },
  weekday: { flex: 1, textTransform: 'capitalize' },
  cell: { flex: 1, height: size.target, alignItems: 'center' },
  band: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, backgroundColor: colors.primarySoft },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  face: {
    flex: 1,
    width: '100%',
    maxWidth: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: space.xs,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.primary },
  refused: { backgroundColor: colors.danger },
  struck: { textDecorationLine: 'line-through' },
  note: { position: 'absolute', bottom: 1, fontSize: 11, lineHeight: 13 },
}));
