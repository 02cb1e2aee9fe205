import { Chip, Row, Stack, Text } from '../ui';

/** One out of any number of `{value, label}`, as chips that wrap. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Stack>
  );
}
