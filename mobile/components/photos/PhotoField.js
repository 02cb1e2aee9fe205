import { useState } from 'react';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles } from '../../styles';
import { Button, FieldError, Icon, IconButton, Row, Stack, Text, Touchable } from '../ui';
import { CameraScreen } from './CameraScreen';
import { Photo } from './Photo';

/** Takes or picks a photo. `value` is null or `{uri}`, a shrunk JPEG on the phone. */
export function PhotoField({ label, hint, value, onChange, error }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shooting, setShooting] = useState(false);
  const openCamera = () => setShooting(true);

  function take(photo) {
    setShooting(false);
    onChange(photo);
  }

  return (
    <Stack gap={6}>
      <Text variant="label">{label}</Text>
      {value ? (
        <Row gap="ms">
          <Photo uri={value.uri} label={label} />
          <Button
            flex
            size="large"
            variant="secondary"
            icon="camera"
            title={t('driver.photo.retake')}
            onPress={openCamera}
          />
          <IconButton
            icon="trash-2"
            size={56}
            label={t('driver.photo.remove', { title: label })}
            onPress={() => onChange(null)}
          />
        </Row>
      ) : (
        <Touchable
          haptic="tap"
          aria-label={t('driver.photo.takeNamed', { title: label })}
          onPress={openCamera}
          style={[styles.empty, Boolean(error) && styles.faulty]}
        >
          <Icon name="camera" size={28} color="primary" />
          <Stack flex gap={0}>
            <Text variant="heading" color="primary">
              {t('driver.photo.take')}
            </Text>
            {Boolean(hint) && (
              <Text variant="small" color="quiet">
                {hint}
              </Text>
            )}
          </Stack>
        </Touchable>
      )}
      <FieldError message={error} />
      {shooting && <CameraScreen title={label} onPhoto={take} onClose={() => setShooting(false)} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 88,
    paddingHorizontal: space.lg,
    paddingVertical: space.ms,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  faulty: { borderColor: colors.danger },
}));
