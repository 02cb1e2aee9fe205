import { startTransition, useOptimistic } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A quick choice. Given `selected` it is a checkbox (or pass role="radio"); without, a button. */
export function Chip({ label, icon, selected, style, ...rest }) {
  const styles = useStyles();
  const ink = selected ? 'primary' : 'text';
  const shownIcon = icon ?? (selected && 'check');
  const state = selected === undefined ? {} : { role: 'checkbox', 'aria-checked': selected };
  return (
    <Touchable
      haptic="select"
      aria-label={label}
      style={[styles.chip, selected && styles.chosen, rest.disabled && styles.disabled, style]}
      {...state}
      {...rest}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={ink} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One choice out of two to four `{value, label}`. It shows the choice at once, before what the choice changes. */
export function Segmented({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const [shown, show] = useOptimistic(value);
  const choose = (next) =>
    startTransition(() => {
      show(next);
      onChange(next);
    });
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === shown;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            haptic="select"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => choose(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              variant="label"
              color={chosen ? 'primary' : 'quiet'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  disabled: { opacity: 0.5 },
  // Large text goes on to a second line.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.md + 3,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
}));
