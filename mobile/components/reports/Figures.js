import { groupThousands } from '#domain/money.js';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { Card, Row, Text } from '../ui';

const NONE = '–';
const TILE = { flexGrow: 1, flexBasis: '40%', gap: 2 };

export function Figures({ analytics }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { utilisationPct, averageRentalDays } = analytics;
  const words = (key, params) => t(`reports.analytics.${key}`, params);
  return (
    <Row wrap gap="ms" align="stretch">
      <Figure
        label={words('revenue')}
        value={format.money(analytics.revenueCents)}
        hint={words('revenueHint')}
      />
      <Figure label={words('orders')} value={groupThousands(analytics.orders)} hint={words('ordersHint')} />
      <Figure
        label={words('utilisation')}
        value={utilisationPct === null ? NONE : `${utilisationPct}%`}
        hint={words('utilisationHint', {
          out: analytics.containerDaysOut,
          inService: analytics.containerDaysInService,
        })}
      />
      <Figure
        label={words('averageRental')}
        value={averageRentalDays === null ? NONE : words('rentalDays', { count: averageRentalDays })}
        hint={words('rentals', { count: analytics.completedRentals })}
      />
    </Row>
  );
}

function Figure({ label, value, hint }) {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}. ${hint}`} style={TILE}>
      <Text variant="label" color="quiet">
        {label}
      </Text>
      <Text
        variant={value.length > 10 ? 'heading' : 'title'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant="small" color="quiet" maxFontSizeMultiplier={1.6}>
        {hint}
      </Text>
    </Card>
  );
}
