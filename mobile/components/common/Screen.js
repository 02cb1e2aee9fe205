import { NavigationContext } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton, useOnline } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles, space } from '../../styles';
import { AfterPaint, Icon, Row, Text } from '../ui';
import { FormScrollView, OnKeyboard } from '../ui/Keyboard';
import { Lockable } from '../ui/ScrollLock';
import { Header } from './Header';
import { PageBottomInset, TabBarInset } from './pageInsets';
import { usePullToRefresh } from './usePullToRefresh';

/**
 * The frame of every screen: gradient header, overlapping page and fixed footer.
 * @param header more content on the gradient, under the title
 * @param right buttons at the end of the title's line
 * @param onBack replaces the action of the back button, Android's too; null hides the button
 * @param scroll false gives children the bare page, for a List or a map
 * @param footer the main action, kept above the keyboard and the tab bar
 * @param sheet from useSheet
 */
export function Screen({
  title,
  subtitle,
  header,
  right,
  onBack,
  footer,
  sheet,
  scroll = true,
  children,
  ...scrollProps
}) {
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const tabBarInset = useContext(TabBarInset);
  const safeBottom = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  useBackButton(onBack);

  const covered = tabBarInset || safeBottom;
  const bottomInset = space.xl + (footer ? 0 : covered);
  const goBack = !tabBarInset && navigation?.canGoBack() ? () => navigation.goBack() : null;

  return (
    <View style={styles.screen}>
      <Header title={title} subtitle={subtitle} right={right} onBack={onBack === undefined ? goBack : onBack}>
        {header}
      </Header>
      <View style={styles.page}>
        <OfflineStrip />
        <PageBottomInset value={bottomInset}>
          <AfterPaint>
            {scroll ? (
              <ScrollingPage footerHeight={footer ? footerHeight : 0} {...scrollProps}>
                {children}
              </ScrollingPage>
            ) : (
              <View style={[styles.readable, styles.fill]}>{children}</View>
            )}
          </AfterPaint>
        </PageBottomInset>
      </View>
      {Boolean(footer) && (
        <OnKeyboard tuck={covered} style={[styles.footer, { paddingBottom: covered }]}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.readable, styles.actions]}
          >
            {footer}
          </View>
        </OnKeyboard>
      )}
      {sheet}
    </View>
  );
}

function ScrollingPage({ footerHeight, onRefresh, scrollRef, contentStyle, ...rest }) {
  const styles = useStyles();
  const paddingBottom = useContext(PageBottomInset);
  return (
    <Lockable
      scroller={FormScrollView}
      ref={scrollRef}
      // Leaves room for the error line under the focused field.
      bottomOffset={footerHeight + 2 * space.xl}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[styles.readable, styles.content, { paddingBottom }, contentStyle]}
      {...rest}
    />
  );
}

function OfflineStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="status" justify="center" style={styles.offline}>
      <Icon name="wifi-off" size={15} color="warning" />
      <Text variant="label" color="warning">
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  page: {
    flex: 1,
    marginTop: -radius.xl,
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.page,
  },
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: size.readable, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.md, paddingTop: space.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  actions: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.ms },
  offline: { padding: space.sm, backgroundColor: colors.warningSoft },
}));
