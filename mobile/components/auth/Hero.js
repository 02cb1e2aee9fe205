import { useWindowDimensions } from 'react-native';
import { Logo } from '../common/Logo';
import { Row, Stack, Text } from '../ui';
import { size, space } from '../../styles';

const LONG_TITLE = 24;
// A browser's window with its keyboard up. The header doesn't scroll, so it has to leave room for the field.
const CRAMPED_HEIGHT = 480;

/** The large greeting in the header of the first screens. */
export function Hero({ title, message }) {
  const { height } = useWindowDimensions();
  const tall = height >= size.tallPhone;
  const large = tall ? 'hero' : 'title';
  const Frame = tall ? Stack : Row;
  return (
    <Frame
      gap="md"
      style={{
        paddingHorizontal: space.xs,
        paddingTop: tall ? space.xxl : space.sm,
        paddingBottom: space.sm,
      }}
    >
      <Logo size={tall ? 80 : 56} />
      <Stack gap="xs" flex={!tall}>
        <Text
          role="heading"
          variant={title.length > LONG_TITLE ? 'heading' : large}
          numberOfLines={3}
          color="onHeader"
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
        {height >= CRAMPED_HEIGHT && (
          <Text variant={tall ? 'body' : 'small'} color="onHeaderQuiet" maxFontSizeMultiplier={1.2}>
            {message}
          </Text>
        )}
      </Stack>
    </Frame>
  );
}
