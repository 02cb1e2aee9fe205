import { Children, Fragment } from 'react';
import { Switch, View } from 'react-native';
import { makeStyles, useTheme } from '../../styles';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Divider, Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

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

/** A tinted icon, a title and subtitle, then `value` or `right`. With `onPress` it is a button with a chevron. */
export function MenuRow({ icon, tone, title, subtitle, value, right, onPress, style, ...rest }) {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={[styles.row, style]} {...(onPress && { onPress, haptic: 'select' })} {...rest}>
      {icon && <IconTile name={icon} tone={tone} />}
      <Stack flex gap={1}>
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="quiet">
            {subtitle}
          </Text>
        )}
      </Stack>
      {value !== undefined && (
        <Text variant="small" color="quiet" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {right ?? (onPress && <Icon name="chevron-right" color="quiet" />)}
    </Frame>
  );
}

/** The whole row is the switch, so that it is easy to hit. */
export function ToggleRow({ value, onChange, ...rest }) {
  const { colors } = useTheme();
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
      aria-label={rest.title}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      right={toggle}
      {...rest}
    />
  );
}

/** A label and its value, as on a receipt. `strong` marks a total. */
export function ValueRow({ label, value, icon, strong, color }) {
  const styles = useStyles();
  return (
    <Row gap="ms" align="flex-start" justify="space-between">
      <Row style={styles.label}>
        {icon && <Icon name={icon} size={16} color="quiet" />}
        <Text variant={strong ? 'heading' : 'body'} color={strong ? 'text' : 'quiet'}>
          {label}
        </Text>
      </Row>
      <Text variant={strong ? 'heading' : 'strong'} color={color} align="right" style={styles.figure}>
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
  value: { maxWidth: '40%' },
  untouchable: { pointerEvents: 'none' },
  label: { flexShrink: 1 },
  figure: { flexShrink: 0, maxWidth: '62%', fontVariant: ['tabular-nums'] },
}));
