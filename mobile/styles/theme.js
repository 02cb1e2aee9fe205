export const space = { xs: 4, sm: 8, ms: 12, md: 16, lg: 20, xl: 24, xxl: 32 };
export const radius = { sm: 6, md: 12, card: 16, lg: 18, xl: 24, xxl: 32, round: 999 };
export const size = { target: 44, control: 50, gloved: 60, tabBar: 64, readable: 640, tallPhone: 740 };

const type = {
  hero: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700', letterSpacing: -0.1 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};

const spring = {
  damping: 22,
  stiffness: 280,
  mass: 0.9,
  restDisplacementThreshold: 0.01,
  restSpeedThreshold: 1,
};

const onBothThemes = {
  onHeader: '#FFFFFF',
  onHeaderQuiet: '#E3F5EC',
  headerTile: 'rgba(0, 0, 0, 0.18)',
  onAccent: '#17211D',
};

const light = {
  ...onBothThemes,
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primarySoft: '#DCF7E8',
  accent: '#FFC107',
  page: '#F0FDF4',
  card: '#FFFFFF',
  sunken: '#E8F1EC',
  border: '#D9E7DF',
  outline: '#7F938B',
  text: '#17211D',
  quiet: '#4F6470',
  danger: '#B42318',
  onDanger: '#FFFFFF',
  dangerSoft: '#FEE9E7',
  warning: '#8A4B00',
  warningSoft: '#FFF2CC',
  info: '#175CB5',
  infoSoft: '#E1EEFD',
  glass: 'rgba(255, 255, 255, 0.88)',
  scrim: 'rgba(12, 22, 18, 0.55)',
};

const dark = {
  ...onBothThemes,
  primary: '#34D399',
  onPrimary: '#052E20',
  primarySoft: '#153B2D',
  accent: '#FFB300',
  page: '#121715',
  card: '#1E2623',
  sunken: '#29332F',
  border: '#313D38',
  outline: '#6E7F78',
  text: '#ECF2EF',
  quiet: '#A7B5B0',
  danger: '#FDA29B',
  onDanger: '#3B0A06',
  dangerSoft: '#45211E',
  warning: '#FCD34D',
  warningSoft: '#3D3112',
  info: '#93C5FD',
  infoSoft: '#1B3048',
  glass: 'rgba(30, 38, 35, 0.9)',
  scrim: 'rgba(0, 0, 0, 0.68)',
};

/** A tone is a text colour and the soft fill that it can be read on. */
const tonesOf = (colors) => ({
  neutral: { ink: colors.quiet, fill: colors.sunken },
  success: { ink: colors.primary, fill: colors.primarySoft },
  info: { ink: colors.info, fill: colors.infoSoft },
  warning: { ink: colors.warning, fill: colors.warningSoft },
  danger: { ink: colors.danger, fill: colors.dangerSoft },
});

/** Where each thing that springs into view starts from. */
export const entrances = {
  scrim: { opacity: 0, rise: 0 },
  sheet: { opacity: 1, rise: 320 },
  step: { opacity: 0, rise: space.md },
  toast: { opacity: 1, rise: -120 },
};

const shared = { space, radius, size, type, spring };

export const themes = {
  light: {
    ...shared,
    dark: false,
    colors: light,
    tones: tonesOf(light),
    gradient: ['#047857', '#455A64'],
    shadow: { card: '0 1px 3px rgba(6, 60, 42, 0.06)', floating: '0 8px 24px rgba(6, 60, 42, 0.18)' },
  },
  dark: {
    ...shared,
    dark: true,
    colors: dark,
    tones: tonesOf(dark),
    gradient: ['#065F46', '#263238'],
    shadow: { card: '0 1px 3px rgba(0, 0, 0, 0.2)', floating: '0 8px 24px rgba(0, 0, 0, 0.5)' },
  },
};
