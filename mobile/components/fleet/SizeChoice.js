import { useTranslation } from '../../localization/useTranslation';
import { Chip, FieldError, Row, Stack, Text } from '../ui';

export function SizeChoice({ sizes, value, onChange, error }) {
  const { t } = useTranslation();
  return (
    <Stack gap={6}>
      <Text variant="label">{t('reports.fleet.size')}</Text>
      <Row wrap role="radiogroup" aria-label={t('reports.fleet.size')}>
        {sizes.map(({ id, label }) => (
          <Chip key={id} role="radio" label={label} selected={id === value} onPress={() => onChange(id)} />
        ))}
      </Row>
      <FieldError message={error} />
    </Stack>
  );
}
