import { fillOf, makeStyles, useTheme } from '../../styles';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** @param tone neutral, success, info, warning or danger */
export function Pill({ label, icon, tone = 'neutral', style }) {
  const { ink, fill } = useTheme().tones[tone];
  const styles = useStyles();
  return (
    <Row gap={5} style={[styles.pill, fillOf(fill), style]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="caption" color={ink} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
}));
