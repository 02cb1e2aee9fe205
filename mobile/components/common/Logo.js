import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../styles';
import { LOGO } from '../../styles/logo';

/** The app's mark, a pin over a roll-off container, for use on the header's gradient. */
export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={LOGO.container} fill={colors.onHeader} />
      {LOGO.wheels.map((wheel) => (
        <Circle key={wheel.cx} {...wheel} fill={colors.onHeader} />
      ))}
      <Path d={LOGO.pin} fill={colors.accent} fillRule="evenodd" />
    </Svg>
  );
}
