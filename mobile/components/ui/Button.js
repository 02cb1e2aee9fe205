import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'primarySoft', ink: 'primary' },
  outline: { fill: 'card', ink: 'text', edge: 'outline' },
  ghost: { ink: 'primary' },
  accent: { fill: 'accent', ink: 'onAccent' },
  danger: { fill: 'danger', ink: 'onDanger' },
  dangerSoft: { fill: 'dangerSoft', ink: 'danger' },
};
const DISABLED = { fill: 'sunken', ink: 'quiet' };
const TEXT_OF_SIZE = { small: 'label', medium: 'strong', large: 'heading' };

/**
 * @param variant primary, secondary, outline, ghost, accent, danger or dangerSoft
 * @param size small, medium, or large for gloved hands
 * @param flex shares a Row's width with its neighbours
 */
export function Button({
  title,
  icon,
  variant = 'primary',
  size = 'medium',
  busy,
  disabled,
  flex,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const look =
    disabled && !busy ? { ...DISABLED, fill: VARIANTS[variant].fill && DISABLED.fill } : VARIANTS[variant];
  const paint = { backgroundColor: colors[look.fill], borderColor: colors[look.edge] ?? 'transparent' };
  return (
    <Touchable
      haptic="tap"
      aria-label={title}
      aria-busy={Boolean(busy)}
      disabled={Boolean(disabled || busy)}
      style={[styles.button, styles[size], paint, flex && styles.flex, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[look.ink]} />
      ) : (
        icon && <Icon name={icon} size={size === 'large' ? 22 : 18} color={look.ink} />
      )}
      <Text variant={TEXT_OF_SIZE[size]} color={look.ink} align="center" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
  },
  small: { minHeight: size.target, paddingHorizontal: space.ms, borderRadius: radius.md },
  medium: { minHeight: size.control, paddingHorizontal: space.md, borderRadius: radius.card },
  large: { minHeight: size.gloved, paddingHorizontal: space.md, borderRadius: radius.lg },
  flex: { flex: 1 },
}));
