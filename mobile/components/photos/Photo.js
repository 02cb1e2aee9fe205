import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { useOnline, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { headersFor, serverAddress } from '../../services/api/client';
import { makeStyles } from '../../styles';
import { Icon, Touchable } from '../ui';
import { FullScreen } from './FullScreen';

/**
 * A thumbnail that opens the whole photo: the server's by its `id`, or one on the phone by its `uri`.
 * @param label what the photo shows, for screen readers and the viewer's title
 */
export function Photo({ id, uri, label, size = 88, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { token, businessId } = useSession();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const [failed, setFailed] = useState(null);

  const source = useMemo(
    () =>
      id ? { uri: serverAddress(`/photos/${id}`), headers: headersFor({ token, businessId }) } : { uri },
    [businessId, id, token, uri],
  );
  const title = label ?? t('driver.photo.label');
  // A photo that failed is tried again at a tap, or when the connection changes.
  const broken = failed?.source === source && failed.online === online;

  return (
    <>
      <Touchable
        aria-label={t(broken ? 'driver.photo.reload' : 'driver.photo.view', { title })}
        onPress={() => (broken ? setFailed(null) : setOpen(true))}
        style={[styles.thumbnail, { width: size, height: size }, style]}
      >
        <Icon name={broken ? 'refresh-cw' : 'image'} color="quiet" />
        {!broken && (
          <Image
            accessibilityLabel={title}
            source={source}
            style={styles.cover}
            onError={() => setFailed({ source, online })}
          />
        )}
      </Touchable>
      {open && (
        <FullScreen title={title} onClose={() => setOpen(false)}>
          <ScrollView maximumZoomScale={4} contentContainerStyle={styles.fill}>
            <Image accessibilityLabel={title} source={source} contentFit="contain" style={styles.fill} />
          </ScrollView>
        </FullScreen>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  fill: { flex: 1 },
}));
