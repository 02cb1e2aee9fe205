import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLatest } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles, size, space, useTheme } from '../../styles';
import { Badge, Icon, Sliding, Text, Touchable } from '../ui';
import { useKeyboardCrowds } from './useKeyboardCrowds';

const RAISED_SIZE = 56;
const RAISED_BY = 22;
const INDICATOR_WIDTH = 48;
const WIDEST_TAB = 120;

function useGapBelow() {
  return Math.max(useSafeAreaInsets().bottom - space.xs, space.sm);
}

/** How much of the bottom of the screen the bar covers. */
export const useTabBarInset = () => useGapBelow() + size.tabBar;

/**
 * The floating tab bar.
 * @param tabs `{name, icon, raised?, useBadge?}`; a raised one is an action that opens over the tabs
 */
export function TabBar({ tabs, current, onSelect }) {
  const styles = useStyles();
  const select = useLatest(onSelect);
  const bottom = useGapBelow();
  const crowded = useKeyboardCrowds();
  const [width, setWidth] = useState(0);
  const tabWidth = width / tabs.length;
  const position = tabs.findIndex((tab) => tab.name === current);

  return (
    <View style={[styles.dock, { paddingBottom: bottom }, crowded && styles.away]}>
      <Fade />
      <View style={[styles.bar, { maxWidth: Math.min(size.readable, tabs.length * WIDEST_TAB) }]}>
        <Glass />
        <View
          role="tablist"
          style={styles.tabs}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Sliding style={styles.indicator} x={(position + 0.5) * tabWidth - INDICATOR_WIDTH / 2} />
          )}
          {tabs.map((tab) => (
            <Tab key={tab.name} {...tab} selected={tab.name === current} onSelect={select} />
          ))}
        </View>
      </View>
    </View>
  );
}

const Fade = memo(function Fade() {
  const { page } = useTheme().colors;
  return <LinearGradient colors={[`${page}00`, page]} locations={[0, 0.85]} style={useStyles().fade} />;
});

const Glass = memo(function Glass() {
  const styles = useStyles();
  return (
    <BlurView intensity={40} tint={useTheme().dark ? 'dark' : 'light'} style={styles.glass}>
      <View style={styles.tint} />
    </BlurView>
  );
});

const useNoBadge = () => 0;

const Tab = memo(function Tab({ name, icon, raised, useBadge = useNoBadge, selected, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useBadge();
  const label = t(`common.tabs.${name}`);
  const ink = selected || raised ? 'primary' : 'quiet';
  return (
    <Touchable
      role="tab"
      haptic="select"
      aria-selected={selected}
      aria-label={count ? t('common.tabWithBadge', { label, count }) : label}
      onPress={() => onSelect(name)}
      style={[styles.tab, raised && styles.raisedTab]}
    >
      {raised ? (
        <View style={styles.raised}>
          <Icon name={icon} size={26} color="onPrimary" />
        </View>
      ) : (
        <View style={styles.icon}>
          <Icon name={icon} size={21} color={ink} />
          <Badge count={count} style={styles.badge} />
        </View>
      )}
      <Text variant="caption" color={ink} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  dock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    paddingTop: RAISED_BY,
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
  away: { display: 'none' },
  // Keeps the page's text from peeking out under the bar.
  fade: { position: 'absolute', top: RAISED_BY, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  bar: { width: '100%', height: size.tabBar, borderRadius: radius.xl, boxShadow: shadow.floating },
  glass: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tint: { flex: 1, backgroundColor: colors.glass },
  tabs: { flex: 1, flexDirection: 'row', marginHorizontal: space.xs },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingBottom: space.sm },
  raisedTab: { marginTop: -RAISED_BY },
  icon: { width: INDICATOR_WIDTH, height: 30, alignItems: 'center', justifyContent: 'center' },
  badge: { right: 2 },
  label: { fontSize: 11, letterSpacing: -0.2, flexShrink: 0 },
  indicator: {
    position: 'absolute',
    top: space.sm,
    left: 0,
    width: INDICATOR_WIDTH,
    height: 30,
    borderRadius: radius.round,
    backgroundColor: colors.primarySoft,
  },
  raised: {
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    boxShadow: shadow.floating,
  },
}));
