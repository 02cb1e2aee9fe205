import { poundsToTons } from '#domain/weight.js';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { Card, Divider, Notice, Section, Text, ValueRow } from '../ui';

export function FreeCancellation({ until, feeCents }) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  if (!until) return null;
  return (
    <Notice
      tone="success"
      icon="shield"
      title={t('booking.terms.freeCancel', { deadline: dateTime(until) })}
      message={feeCents > 0 ? t('booking.terms.lateCancel', { cents: feeCents }) : undefined}
    />
  );
}

/** What could be charged later, and what the hauler asks, shown before any payment. */
export function RentalTerms({ prices, terms, bannedItems }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const tons = t('booking.tons', { count: poundsToTons(prices.includedPounds) });
  return (
    <>
      <Section title={t('booking.terms.extras')} hint={t('booking.terms.extrasHint')}>
        <Card>
          <ValueRow label={t('booking.terms.extraDay')} value={money(prices.extraDayCents)} />
          <ValueRow label={t('booking.terms.extraTon', { tons })} value={money(prices.overagePerTonCents)} />
          {prices.feeList.length > 0 && <Divider />}
          {prices.feeList.map(({ id, label, cents }) => (
            <ValueRow key={id} label={label} value={money(cents)} />
          ))}
        </Card>
      </Section>
      {Boolean(bannedItems) && (
        <Notice tone="warning" icon="slash" title={t('booking.terms.banned')} message={bannedItems} />
      )}
      {Boolean(terms) && (
        <Section title={t('booking.terms.title')}>
          <Card>
            <Text variant="small">{terms}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}
