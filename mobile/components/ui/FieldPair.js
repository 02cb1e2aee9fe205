import { Children } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row, Stack } from './Layout';

const LARGEST_TEXT_SIDE_BY_SIDE = 1.15;

/** Two fields side by side. At large text a label would wrap and push its box out of line, so they stack. */
export function FieldPair({ children }) {
  if (useWindowDimensions().fontScale > LARGEST_TEXT_SIDE_BY_SIDE) return <Stack>{children}</Stack>;
  return (
    <Row gap="ms" align="flex-start">
      {Children.map(children, (field) => (
        <Stack flex>{field}</Stack>
      ))}
    </Row>
  );
}
