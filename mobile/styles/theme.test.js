import { themes } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((one, other) => one - other);
  return (lighter + 0.05) / (darker + 0.05);
}

const everyPair = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test.each(['light', 'dark'])('all text of the %s theme has a contrast of 4.5', (name) => {
  const { colors, tones, gradient } = themes[name];
  const inks = Object.values(tones).map(({ ink }) => ink);
  const fills = Object.values(tones).map(({ fill }) => fill);
  const pairs = [
    ...everyPair([colors.text, ...inks], [colors.page, colors.card]),
    ...everyPair([colors.text, colors.quiet], fills),
    ...everyPair([colors.onHeader, colors.onHeaderQuiet], gradient),
    ...Object.values(tones).map(({ ink, fill }) => [ink, fill]),
    [colors.onPrimary, colors.primary],
    [colors.onDanger, colors.danger],
    [colors.onAccent, colors.accent],
  ];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});
