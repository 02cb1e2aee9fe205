import { LinearGradient } from 'expo-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles, useTheme } from '../../styles';
import { IconButton, Row, Stack, Text } from '../ui';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The gradient at the top of every screen. Its bottom edge lies under the page's rounded corners. */
export function Header({ title, subtitle, onBack, right, children }) {
  const { t } = useTranslation();
  const { gradient } = useTheme();
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <LinearGradient colors={gradient} start={TOP_LEFT} end={BOTTOM_RIGHT} style={{ paddingTop: top }}>
      <Stack style={styles.content}>
        {Boolean(title || onBack) && (
          <Row gap="ms" style={styles.bar}>
            {onBack && (
              <IconButton variant="header" icon="arrow-left" label={t('common.back')} onPress={onBack} />
            )}
            <Stack flex gap={0}>
              {Boolean(title) && (
                <Text
                  role="heading"
                  variant="title"
                  color="onHeader"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.3}
                >
                  {title}
                </Text>
              )}
              {Boolean(subtitle) && (
                <Text variant="small" color="onHeaderQuiet" numberOfLines={2} maxFontSizeMultiplier={1.3}>
                  {subtitle}
                </Text>
              )}
            </Stack>
            {right && <Row>{right}</Row>}
          </Row>
        )}
        {children}
      </Stack>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  content: {
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingTop: space.ms,
    paddingBottom: radius.xl + 14,
  },
  bar: { minHeight: size.target },
}));
