import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A titled group. `action` sits at the end of the title's line. */
export function Section({ title, hint, action, children, style }) {
  return (
    <Stack gap={10} style={style}>
      <Row justify="space-between">
        <Stack flex gap={2}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {Boolean(hint) && (
            <Text variant="small" color="quiet">
              {hint}
            </Text>
          )}
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
