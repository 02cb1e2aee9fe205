import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { Card, Divider, IconTile, Row, Stack, Text, ValueRow } from '../ui';

/** A rental in three lines, over its `children` or the amount at stake. `rental` is a job, or has the same fields. */
export function RentalCard({ rental, cents, label, children }) {
  const { t } = useTranslation();
  const { money, shortDay } = useFormat();
  return (
    <Card>
      <Row gap="ms" align="flex-start">
        <IconTile name="dumpster" size={44} />
        <Stack flex gap={2}>
          <Text variant="strong">{`${rental.sizeLabel} · ${rental.wasteTypeName}`}</Text>
          <Text
            variant="small"
            color="quiet"
          >{`${shortDay(rental.dropDate)} – ${shortDay(rental.pickupDate)}`}</Text>
          <Text variant="small" color="quiet">
            {rental.address}
          </Text>
        </Stack>
      </Row>
      <Divider />
      {children ?? <ValueRow strong label={label ?? t('payment.total')} value={money(cents)} />}
    </Card>
  );
}
