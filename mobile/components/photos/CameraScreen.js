import { Camera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, AppState, Platform, ScrollView, View } from 'react-native';
import { useTranslation } from '../../localization/useTranslation';
import { pickFromLibrary, shrink } from '../../services/photoSource';
import { size, space, themes } from '../../styles';
import { EmptyState } from '../common';
import { Button, IconButton, Notice, Row, Touchable } from '../ui';
import { FullScreen } from './FullScreen';

const { colors } = themes.dark;

/** The viewfinder, or the photo library where the camera is denied or missing. */
export function CameraScreen({ title, onPhoto, onClose }) {
  const { t } = useTranslation();
  const [access, setAccess] = useCameraAccess();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);

  async function obtain(getPicture, failureText) {
    setBusy(true);
    setFailure(null);
    try {
      const picture = await getPicture();
      if (picture) onPhoto(await shrink(picture));
    } catch {
      setFailure(failureText);
    }
    setBusy(false);
  }
  const choose = () => obtain(pickFromLibrary, t('driver.camera.unreadable'));

  return (
    <FullScreen title={title} onClose={onClose}>
      <Notice tone="danger" message={failure} style={{ margin: space.md }} />
      {access === 'granted' && (
        <Viewfinder
          busy={busy}
          onShoot={(shoot) => obtain(shoot, t('driver.camera.failed'))}
          onChoose={choose}
          onBroken={() => setAccess('denied')}
        />
      )}
      {access === 'denied' && (
        <ScrollView>
          <EmptyState
            icon="camera-off"
            tone="warning"
            title={t('driver.camera.denied')}
            message={t('driver.camera.deniedHint')}
            action={{
              size: 'large',
              icon: 'image',
              title: t('driver.camera.library'),
              busy,
              onPress: choose,
            }}
          >
            {Platform.OS !== 'web' && (
              <Button variant="ghost" title={t('driver.camera.settings')} onPress={openSettings} />
            )}
          </EmptyState>
        </ScrollView>
      )}
    </FullScreen>
  );
}

function useCameraAccess() {
  const [access, setAccess] = useState('asking');
  useEffect(() => {
    const note = (asking) =>
      asking.then(
        ({ granted }) => setAccess(granted ? 'granted' : 'denied'),
        () => setAccess('denied'),
      );
    note(Camera.requestCameraPermissionsAsync());
    if (Platform.OS !== 'android') return;
    // Android keeps the app running while the camera is allowed in Settings.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') note(Camera.getCameraPermissionsAsync());
    });
    return () => returns?.remove();
  }, []);
  return [access, setAccess];
}

function Viewfinder({ busy, onShoot, onChoose, onBroken }) {
  const { t } = useTranslation();
  const camera = useRef(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  return (
    <>
      <CameraView
        ref={camera}
        facing="back"
        enableTorch={torch}
        responsiveOrientationWhenOrientationLocked
        style={{ flex: 1 }}
        onCameraReady={() => setReady(true)}
        onMountError={onBroken}
      />
      <Row justify="space-around" style={{ paddingVertical: space.md }}>
        <IconButton
          variant="card"
          size={size.gloved}
          icon="image"
          label={t('driver.camera.library')}
          disabled={busy}
          onPress={onChoose}
        />
        <Touchable
          haptic="tap"
          aria-label={t('driver.camera.shutter')}
          disabled={!ready || busy}
          onPress={() => onShoot(() => camera.current.takePictureAsync({ quality: 0.9 }))}
          style={SHUTTER}
        >
          {busy || !ready ? (
            <ActivityIndicator aria-hidden color={colors.text} />
          ) : (
            <View style={SHUTTER_FACE} />
          )}
        </Touchable>
        <IconButton
          variant={torch ? 'solid' : 'card'}
          size={size.gloved}
          icon={torch ? 'zap' : 'zap-off'}
          role="switch"
          aria-checked={torch}
          label={t('driver.camera.torch')}
          onPress={() => setTorch(!torch)}
        />
      </Row>
    </>
  );
}

const SHUTTER = {
  width: 88,
  height: 88,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 44,
  borderWidth: 4,
  borderColor: colors.text,
};
const SHUTTER_FACE = { width: 70, height: 70, borderRadius: 35, backgroundColor: colors.text };
