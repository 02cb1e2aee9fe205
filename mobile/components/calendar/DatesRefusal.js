import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';
import { Button, Chip, Notice, Row, Stack, Text } from '../ui';

/** Why dates were refused, with others that work. With no `message` it draws nothing. */
export function DatesRefusal({ message, suggestions = [], onChoose, onWaive }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Notice tone="danger" message={message}>
      {suggestions.length > 0 && (
        <Stack gap={6}>
          <Text variant="label">{t('calendar.theseWork')}</Text>
          <Row wrap gap={6}>
            {suggestions.map((dates) => {
              const label = format.dayRange(dates.dropDate, dates.pickupDate);
              return <Chip key={label} label={label} onPress={() => onChoose(dates)} />;
            })}
          </Row>
        </Stack>
      )}
      {onWaive && (
        <Button size="small" variant="outline" icon="unlock" title={t('calendar.waive')} onPress={onWaive} />
      )}
    </Notice>
  );
}
