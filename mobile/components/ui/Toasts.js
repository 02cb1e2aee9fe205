import { useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { makeStyles } from '../../styles';
import { IconTile } from './Icon';
import { IconButton } from './IconButton';
import { Stack } from './Layout';
import { ICON_OF_TONE } from './Notice';
import { Entering } from './Motion';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Draws the current message of `services/toast`.
 * @param passive over a sheet, where opening another screen would leave the sheet on top of it
 */
export function Toasts({ passive }) {
  const current = useSyncExternalStore(toast.subscribe, toast.current);
  // A message from before a sheet opened stays behind it, off the sheet's title.
  const [earlier] = useState(passive && current);
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.host, { top }]}>
      {current && current !== earlier && (
        <Banner key={current.message} {...current} onPress={!passive && current.onPress} />
      )}
    </View>
  );
}

function Banner({ tone, icon = ICON_OF_TONE[tone], title, message, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  function open() {
    toast.hide();
    onPress();
  }
  // A banner with nothing to open lets taps through to the header under it.
  const Frame = onPress ? Touchable : View;
  return (
    <Entering as="toast" style={[styles.slide, !onPress && styles.untouchable]}>
      <Frame
        testID="toast"
        style={[styles.banner, onPress && styles.dismissible]}
        {...(onPress && { onPress: open })}
      >
        <IconTile name={icon} tone={tone} size={36} />
        <Stack flex gap={0}>
          {Boolean(title) && <Text variant="label">{title}</Text>}
          <Text variant={title ? 'small' : 'label'}>{message}</Text>
        </Stack>
      </Frame>
      {onPress && (
        <IconButton icon="x" label={t('common.dismiss')} onPress={toast.hide} style={styles.dismiss} />
      )}
    </Entering>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, shadow }) => ({
  host: {
    position: 'absolute',
    left: space.ms,
    right: space.ms,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  slide: { width: '100%', maxWidth: size.readable, marginTop: space.sm },
  dismissible: { paddingRight: size.target + space.xs },
  dismiss: { position: 'absolute', top: space.sm + 1, right: space.xs },
  untouchable: { pointerEvents: 'none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.ms,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
}));
