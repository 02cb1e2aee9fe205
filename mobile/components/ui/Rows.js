import { Children, Fragment, isValidElement, useId } from 'react';
import { Switch, useWindowDimensions, View } from 'react-native';
import { makeStyles, useTheme } from '../../styles';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Divider, Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Larger text has no room for a long word between an icon and a switch.
const LARGEST_TEXT_WITH_BOTH = 1.4;

/** A card of MenuRows or ToggleRows, with a line between each two. */
export function Menu({ children, style }) {
  return (
    <Card flush style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A tinted icon, a title with any `value`, a subtitle, then `right`. With `onPress` it is a button with a chevron. */
export function MenuRow({ icon, tone, title, subtitle, value, right, onPress, style, ...rest }) {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  const subtitleId = useId();
  // A label takes the place of all the row's words, so the subtitle is read as its description.
  const described = Boolean(rest['aria-label'] && subtitle) &&
    typeof subtitle === 'string' && {
      accessibilityHint: subtitle,
      'aria-describedby': subtitleId,
    };
  const name = <Text variant="strong">{title}</Text>;
  return (
    <Frame
      style={[styles.row, style]}
      {...(onPress && { onPress, haptic: 'select' })}
      {...described}
      {...rest}
    >
      {icon && <IconTile name={icon} tone={tone} />}
      <Stack flex gap={1}>
        {value === undefined ? (
          name
        ) : (
          <Row wrap gap={0} justify="space-between" style={styles.pair}>
            {name}
            {isValidElement(value) ? value : <Text color="quiet">{value}</Text>}
          </Row>
        )}
        {Boolean(subtitle) && (
          <Text id={subtitleId} variant="small" color="quiet">
            {subtitle}
          </Text>
        )}
      </Stack>
      {right ?? (onPress && <Icon name="chevron-right" color="quiet" />)}
    </Frame>
  );
}

/** The whole row is the switch, so that it is easy to hit. */
export function ToggleRow({ icon, value, onChange, ...rest }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const toggle = (
    <View aria-hidden inert style={styles.untouchable}>
      <Switch
        value={value}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.onHeader}
        activeThumbColor={colors.onHeader}
      />
    </View>
  );
  return (
    <MenuRow
      role="switch"
      icon={fontScale <= LARGEST_TEXT_WITH_BOTH && icon}
      aria-label={rest.title}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      right={toggle}
      {...rest}
    />
  );
}

/**
 * A label and its value, as on a receipt. `strong` marks a total. A value with no room goes on the next line.
 * @param wordy for a short label and a value in words, which may then take most of the line
 */
export function ValueRow({ label, value, strong, color, wordy }) {
  const styles = useStyles();
  return (
    <Row gap={0} align="flex-start" justify="space-between" wrap style={styles.pair}>
      <Text
        variant={strong ? 'heading' : 'body'}
        color={strong ? 'text' : 'quiet'}
        style={!wordy && styles.label}
      >
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'strong'} color={color} style={!wordy && styles.figure}>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    minHeight: size.gloved,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
  },
  pair: { columnGap: space.ms },
  untouchable: { pointerEvents: 'none' },
  label: { flexGrow: 1, flexBasis: '56%' },
  figure: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
}));
