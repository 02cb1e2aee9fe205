import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../localization/useTranslation';
import { makeStyles } from '../../styles';
import { Row, Text, Touchable } from '../ui';

const VIEWS = ['new', 'scheduled', 'on_site', 'due_pickup'];

/** Today's counts, on the header. Each opens its list. */
export const HomeCounts = memo(function HomeCounts({ counts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Row wrap gap={6} align="stretch">
      {VIEWS.map((view) => {
        const label = t(`dispatch.view.${view}`);
        const count = counts?.[view] ?? '–';
        return (
          <Touchable
            key={view}
            haptic="select"
            aria-label={`${label}: ${count}`}
            onPress={() => navigation.navigate('Jobs', { view })}
            style={styles.tile}
          >
            <Text variant="title" color="onHeader" maxFontSizeMultiplier={1.3}>
              {count}
            </Text>
            <Text variant="caption" color="onHeaderQuiet" align="center" maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
});

const useStyles = makeStyles(({ colors, space, radius }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '16%',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.headerTile,
  },
}));
