import { Card, Row, Stack, Text } from '../ui';

/** Two or three `{label, value, color}` side by side. With `onPress` the card is a button. */
export function Figures({ figures, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start" wrap>
        {figures.map(({ label, value, color }) => (
          <Stack key={label} gap={2} style={FIGURE}>
            <Text variant="small" color="quiet">
              {label}
            </Text>
            <Text variant="title" color={color}>
              {value}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const FIGURE = { flexGrow: 1, minWidth: '40%' };
