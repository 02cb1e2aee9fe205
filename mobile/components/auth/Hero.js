import { useWindowDimensions } from 'react-native';
import { Logo } from '../common/Logo';
import { Row, Stack, Text } from '../ui';
import { size, space } from '../../styles';

/** The large greeting in the header of the first screens. */
export function Hero({ title, message }) {
  const tall = useWindowDimensions().height >= size.tallPhone;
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
        <Text role="heading" variant={tall ? 'hero' : 'title'} color="onHeader" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <Text variant={tall ? 'body' : 'small'} color="onHeaderQuiet" maxFontSizeMultiplier={1.2}>
          {message}
        </Text>
      </Stack>
    </Frame>
  );
}
