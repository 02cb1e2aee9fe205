import { fillOf, radius, size as sizes, stylesBy, useTheme } from '../../styles';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { ink: 'quiet' },
  soft: { fill: 'primarySoft', ink: 'primary' },
  solid: { fill: 'primary', ink: 'onPrimary' },
  accent: { fill: 'accent', ink: 'onAccent' },
  card: { fill: 'card', ink: 'text' },
  header: { fill: 'headerTile', ink: 'onHeader' },
};

/**
 * @param label what a screen reader says
 * @param variant plain, soft, solid, accent, card (over a map or photo) or header (on the gradient)
 */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = sizes.target,
  badge,
  style,
  children,
  ...rest
}) {
  const { colors } = useTheme();
  const { fill, ink } = VARIANTS[variant];
  const look = [round(size), fillOf(colors[fill]), rest.disabled && DISABLED, style];
  return (
    <Touchable haptic="tap" aria-label={label} style={look} {...rest}>
      <Icon name={icon} size={Math.round(size / 2)} color={ink} />
      <Badge count={badge} />
      {children}
    </Touchable>
  );
}

const DISABLED = { opacity: 0.4 };

const round = stylesBy(
  (size) => ({
    width: size,
    height: size,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  }),
  [sizes.target],
);
