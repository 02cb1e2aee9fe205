import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../styles';

// The drawing is in feet, so every size and the six-foot person share one scale.
const SCENE = { width: 28, ground: 9.2, height: 9.6 };
const LEFT = 4;
const WHEEL = 0.35;
const INSIDE_WIDTH = 6.5;
const CUBIC_FEET_PER_YARD = 27;

/** The cubic yards in a label such as "20 yd" or "15-yard lowboy", or null. */
export function yardsOf(label) {
  const yards = Number(/(?:^|[^\d.])(\d{1,2})[\s-]*(?:cu\w*\.?\s*)?(?:y|$)/i.exec(label)?.[1]);
  return yards > 0 ? yards : null;
}

/** The usual length and height, in feet, of a roll-off that holds this much. */
function shapeOf(yards) {
  const length = Math.min(22, Math.max(6, 4 + yards * 0.85));
  return { length, height: Math.min(8, (yards * CUBIC_FEET_PER_YARD) / (length * INSIDE_WIDTH) + 0.2) };
}

export function DumpsterDrawing({ yards, width }) {
  const { colors } = useTheme();
  const { length, height } = shapeOf(yards);
  const [top, bottom] = [SCENE.ground - WHEEL - height, SCENE.ground - WHEEL];
  const right = LEFT + length;
  const bays = Math.round(length / 2.4);
  const ribs = Array.from({ length: bays - 1 }, (_, bay) => LEFT + ((bay + 1) * length) / bays);

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * SCENE.height) / SCENE.width}
        viewBox={`0 0 ${SCENE.width} ${SCENE.height}`}
      >
        <Path d={`M0 ${SCENE.ground + 0.1}H${SCENE.width}`} stroke={colors.border} strokeWidth={0.25} />
        <G stroke={colors.quiet} strokeWidth={0.42} strokeLinecap="round" fill="none">
          <Circle cx={1.6} cy={3.7} r={0.5} fill={colors.quiet} stroke="none" />
          <Path d="M1.3 9V4.7h.6V9M1.6 4.7v1.7M1.2 4.7L.7 6.4M2 4.7l.5 1.7" />
        </G>
        {[LEFT + 1.4, right - 1.2].map((x) => (
          <Circle key={x} cx={x} cy={bottom - 0.1} r={WHEEL + 0.1} fill={colors.text} />
        ))}
        <Path
          d={`M${LEFT} ${top}H${right}V${bottom}H${LEFT + 0.8}L${LEFT} ${bottom - 1}z`}
          fill={colors.primary}
        />
        <Path
          d={ribs.map((x) => `M${x} ${top + 0.9}V${bottom - 0.5}`).join('')}
          stroke={colors.onPrimary}
          strokeWidth={0.25}
          strokeLinecap="round"
          opacity={0.4}
        />
        <Rect
          x={LEFT - 0.25}
          y={top - 0.1}
          width={length + 0.5}
          height={0.55}
          rx={0.25}
          fill={colors.accent}
        />
      </Svg>
    </View>
  );
}
