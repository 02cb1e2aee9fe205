import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBrowserBack } from '../../hooks/useBrowserBack';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles, space } from '../../styles';
import { Button } from './Button';
import { AfterPaint } from './Deferred';
import { IconButton } from './IconButton';
import { AboveKeyboard, SheetScrollView } from './Keyboard';
import { Row } from './Layout';
import { Entering } from './Motion';
import { NativeModal } from './NativeModal';
import { Notice } from './Notice';
import { Lockable } from './ScrollLock';
import { Text } from './Text';
import { Toasts } from './Toasts';

const DOUBLE_TAP_MS = 350;

/**
 * A bottom sheet that scrolls and stays above the keyboard. Its children exist only while it is visible.
 * The backdrop, the close button, Escape, and Android's or a browser's back button all call `onClose`.
 * @param footer the main action, fixed under the scrolling content
 * @param dirty asks before closing, so that typed text isn't lost
 */
export function Sheet({ visible = true, ...rest }) {
  return visible ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({ title, subtitle, onClose, footer, dirty, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const close = () => (dirty ? setAsking(true) : onClose());
  useBrowserBack(close);
  const actions = asking ? <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={onClose} /> : footer;

  return (
    <NativeModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <Entering as="scrim" style={styles.scrim} />
      <AboveKeyboard tuck={insets.bottom} style={[styles.frame, { paddingTop: insets.top }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={close} style={styles.outside} />
        <Entering
          as="sheet"
          onAccessibilityEscape={close}
          style={[styles.sheet, { paddingBottom: insets.bottom + space.xs }]}
        >
          <Row align="flex-start" style={styles.head}>
            <Text
              role="heading"
              aria-level={2}
              variant="title"
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={close} />
          </Row>
          <AfterPaint>
            <Lockable
              scroller={SheetScrollView}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, Boolean(subtitle) && styles.underSubtitle]}
            >
              {Boolean(subtitle) && (
                <Text variant="small" color="quiet">
                  {subtitle}
                </Text>
              )}
              {children}
            </Lockable>
          </AfterPaint>
          {Boolean(actions) && <View style={styles.footer}>{actions}</View>}
        </Entering>
      </AboveKeyboard>
      <DoubleTapShield />
      <Toasts passive />
    </NativeModal>
  );
}

/** A sheet's main button lands under the finger that opened it, where a doubled tap would confirm it unread. */
function DoubleTapShield() {
  const styles = useStyles();
  const [opening, setOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setOpening(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return opening ? <View collapsable={false} style={styles.shield} /> : null;
}

function DiscardQuestion({ onKeep, onDiscard }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="warning" message={t('common.discardQuestion')} />
      <Row>
        <Button flex variant="dangerSoft" title={t('common.discard')} onPress={onDiscard} />
        <Button flex title={t('common.keepEditing')} onPress={onKeep} />
      </Row>
    </>
  );
}

/** Asks before something that can't be undone. `error` is a sentence, shown when the action was refused. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  error,
  onConfirm,
  ...sheet
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Notice tone="danger" message={error} />
      <Button variant={danger ? 'danger' : 'primary'} title={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button variant="ghost" title={cancelLabel ?? t('common.notNow')} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {Boolean(message) && <Text color="quiet">{message}</Text>}
      {sheet.children}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
  shield: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  frame: { flex: 1 },
  outside: { flexGrow: 1, minHeight: space.xl, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    // In the dark, the scrim alone doesn't set the sheet off from the page.
    boxShadow: `0 -1px 0 ${colors.border}`,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.page,
  },
  head: { paddingTop: space.ms, paddingLeft: space.lg, paddingRight: space.sm },
  title: { flex: 1, paddingTop: space.sm },
  underSubtitle: { paddingTop: 0 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.ms },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.ms },
}));
