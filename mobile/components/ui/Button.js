import { ActivityIndicator } from 'react-native';
import { fillOf, makeStyles, useTheme } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'primarySoft', ink: 'primary' },
  outline: { fill: 'card', ink: 'text', outlined: true },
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
  const paint = [fillOf(colors[look.fill]), look.outlined && styles.outlined];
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

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  outlined: { borderColor: colors.outline },
  small: { minHeight: size.target, paddingHorizontal: space.ms, borderRadius: radius.md },
  medium: { minHeight: size.control, paddingHorizontal: space.md, borderRadius: radius.card },
  large: { minHeight: size.gloved, paddingHorizontal: space.md, borderRadius: radius.lg },
  flex: { flex: 1, paddingHorizontal: space.sm },
}));
