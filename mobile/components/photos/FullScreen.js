import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../localization/useTranslation';
import { space, ThemeContext, themes } from '../../styles';
import { IconButton, Row, Text } from '../ui';
import { NativeModal } from '../ui/NativeModal';

/** A dark page over everything else, for looking at a photo or taking one. */
export function FullScreen({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <NativeModal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <ThemeContext value={themes.dark}>
        <View style={[PAGE, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Row justify="space-between" style={BAR}>
            <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
              {title}
            </Text>
            <IconButton variant="card" icon="x" size={52} label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </View>
      </ThemeContext>
    </NativeModal>
  );
}

const PAGE = { flex: 1, backgroundColor: themes.dark.colors.page };
const BAR = { paddingHorizontal: space.md, paddingVertical: space.sm };
