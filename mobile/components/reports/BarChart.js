import { useState } from 'react';
import { Platform, View } from 'react-native';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';
import { clamp } from '#domain/money.js';
import { useTheme } from '../../styles';
import { ticksFor } from '../../utils/chartScale';
import { Card, Stack, Text } from '../ui';

const HEIGHT = 176;
const TOP = 18;
const BOTTOM = HEIGHT - 24;
const FONT_SIZE = 11;
const CHARACTER_WIDTH = 6.4;
const DATE_WIDTH = 54;
const WIDEST_BAR = 40;
const MOST_BARS_READ_ALOUD = 62;
// A browser gives SVG text a serif face.
const FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif' });

const widthOf = (labels) => Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH;

/**
 * Bars over time. The line under the title spells out the highest bar, or the one last touched.
 * @param dateAt gives a bar's label on the axis, by its index
 * @param describe gives a bar's sentence, by its index
 * @param shorten writes a value in a few characters
 */
export function BarChart({ title, values, dateAt, describe, shorten = String, smallestStep }) {
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState(null);
  const chosen = touched ?? values.lastIndexOf(Math.max(...values));

  const ticks = ticksFor(values, smallestStep);
  const left = widthOf(ticks.map(shorten)) + 10;
  const slot = (width - left) / values.length;
  const plot = {
    width,
    left,
    slot,
    x: (index) => left + (index + 0.5) * slot,
    y: (value) => BOTTOM - ((value - ticks[0]) / (ticks.at(-1) - ticks[0])) * (BOTTOM - TOP),
  };
  const touch = ({ nativeEvent }) =>
    setTouched(clamp(Math.floor((nativeEvent.locationX - left) / slot), 0, values.length - 1));
  const spoken = values.flatMap((value, index) => (value === 0 ? [] : [index])).slice(-MOST_BARS_READ_ALOUD);

  return (
    <Card>
      <Stack gap={2}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text variant="small" color="quiet">
          {describe(chosen)}
        </Text>
      </Stack>
      <View
        accessible
        role="img"
        aria-label={[title, ...spoken.map(describe)].join('. ')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
        style={{ height: HEIGHT }}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT} style={{ pointerEvents: 'none' }}>
            <Axes plot={plot} ticks={ticks} count={values.length} dateAt={dateAt} shorten={shorten} />
            <Bars plot={plot} values={values} chosen={chosen} shorten={shorten} />
          </Svg>
        )}
      </View>
    </Card>
  );
}

function Label({ color = 'quiet', ...rest }) {
  const { colors } = useTheme();
  return (
    <SvgText fontSize={FONT_SIZE} fontFamily={FONT} textAnchor="middle" fill={colors[color]} {...rest} />
  );
}

function Axes({ plot, ticks, count, dateAt, shorten }) {
  const { colors } = useTheme();
  const every = Math.ceil(DATE_WIDTH / plot.slot);
  const dated = Array.from({ length: Math.ceil(count / every) }, (_, nth) => nth * every).filter(
    (index) => plot.x(index) + widthOf([dateAt(index)]) / 2 <= plot.width,
  );
  return (
    <G>
      {ticks.map((tick) => (
        <G key={tick} transform={`translate(0 ${plot.y(tick)})`}>
          <Line x1={plot.left} x2={plot.width} stroke={tick === 0 ? colors.outline : colors.border} />
          <Label x={plot.left - 8} y={4} textAnchor="end">
            {shorten(tick)}
          </Label>
        </G>
      ))}
      {dated.map((index) => (
        <Label key={index} x={plot.x(index)} y={HEIGHT - 5}>
          {dateAt(index)}
        </Label>
      ))}
    </G>
  );
}

function Bars({ plot, values, chosen, shorten }) {
  const { colors } = useTheme();
  const thickness = clamp(plot.slot * 0.7, 1, WIDEST_BAR);
  const stroke = (index) => `M${plot.x(index)} ${plot.y(0)}V${plot.y(values[index])}`;
  const valuesFit = widthOf(values.map(shorten)) <= plot.slot;
  return (
    <G>
      <Path
        d={values.map((_, index) => stroke(index)).join('')}
        stroke={colors.primary}
        strokeWidth={thickness}
      />
      <Path d={stroke(chosen)} stroke={colors.accent} strokeWidth={Math.max(2, thickness)} />
      {valuesFit &&
        values.map(
          (value, index) =>
            value !== 0 && (
              <Label key={index} x={plot.x(index)} y={plot.y(Math.max(0, value)) - 5} color="text">
                {shorten(value)}
              </Label>
            ),
        )}
    </G>
  );
}
