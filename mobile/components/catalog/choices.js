import { Chip, FieldError, Row, Stack, Text } from '../ui';

/** Common answers for a field, offered until one is typed. */
export function Suggestions({ form, name, options }) {
  if (form.values[name]) return null;
  return (
    <Row wrap>
      {options.map((option) => (
        <Chip key={option} label={option} onPress={() => form.set(name, option)} />
      ))}
    </Row>
  );
}

/** A labelled group of chips. */
export function ChipGroup({ label, hint, error, role = 'group', children }) {
  return (
    <Stack gap={6}>
      <Text variant="label">{label}</Text>
      <Row wrap role={role} aria-label={label}>
        {children}
      </Row>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="small" color="quiet">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export const toggled = (list, value) =>
  list.includes(value) ? list.filter((each) => each !== value) : [...list, value];
