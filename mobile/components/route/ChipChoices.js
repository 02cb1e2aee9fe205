import { size, space } from '../../styles';
import { Chip, FieldError, Row, Stack, Text } from '../ui';

/** One of several `{value, label}` for a form's field, sized for gloves. */
export function ChipChoices({ form, name, label, options }) {
  return (
    <Stack gap={6}>
      <Text variant="label">{label}</Text>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={form.values[name] === option.value}
            style={GLOVED}
            onPress={() => form.set(name, option.value)}
          />
        ))}
      </Row>
      <FieldError message={form.errorOf(name)} />
    </Stack>
  );
}

const GLOVED = { minHeight: size.gloved - space.xs, paddingHorizontal: space.md };
