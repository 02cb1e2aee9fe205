import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../localization/useTranslation';
import { useCountUnreadQuery } from '../../store/endpoints/notifications';
import { selectLive } from '../../store/slices/connectivity';
import { makeStyles, themes } from '../../styles';
import { IconButton } from '../ui';

/** For a home screen's header. Its dot is filled while updates are live, and hollow while they are not. */
export function Bell() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const live = useSelector(selectLive);
  const count = useCountUnreadQuery().data?.count ?? 0;
  const label = [
    t('notifications.title'),
    count > 0 && t('notifications.unread', { count }),
    t(live ? 'notifications.live' : 'notifications.reconnecting'),
  ];

  return (
    <IconButton
      variant="header"
      icon="bell"
      label={label.filter(Boolean).join(', ')}
      badge={count}
      onPress={() => navigation.navigate('Notifications')}
    >
      <View style={[styles.dot, live && styles.live]} />
    </IconButton>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  dot: {
    position: 'absolute',
    left: 1,
    bottom: 1,
    width: 11,
    height: 11,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.onHeader,
  },
  // The header is dark in both themes.
  live: { backgroundColor: themes.dark.colors.primary },
}));
