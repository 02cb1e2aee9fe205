import { fillOf, makeStyles, useTheme } from '../../styles';
import { Announced } from './Announced';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export const ICON_OF_TONE = {
  neutral: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

/** A message that stays on the page, with any buttons as children. With nothing to say it draws nothing. */
export function Notice({ tone = 'info', icon = ICON_OF_TONE[tone], title, message, children, style }) {
  const { ink, fill } = useTheme().tones[tone];
  const styles = useStyles();
  if (!title && !message) return null;
  return (
    <Stack role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, fillOf(fill), style]}>
      <Row gap={10} align="flex-start">
        <Icon name={icon} size={18} color={ink} />
        <Stack flex gap={2}>
          {Boolean(title) && (
            <Text variant="label" color={ink}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text variant="small">{message}</Text>}
        </Stack>
      </Row>
      {children}
      {tone === 'danger' && <Announced text={[title, message].filter(Boolean).join('. ')} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  notice: { padding: space.ms, borderRadius: radius.md },
}));
