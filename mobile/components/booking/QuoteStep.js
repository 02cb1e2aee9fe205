import { daysBetween } from '#domain/dates.js';
import { useFormat, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { QueryState } from '../common';
import { PriceLines } from '../payment';
import { Card, Icon, Menu, MenuRow, Section } from '../ui';
import { FreeCancellation, RentalTerms } from './RentalTerms';

export function QuoteStep({ flow }) {
  const { t } = useTranslation();
  const { quoteQuery, offer } = flow;
  return (
    <QueryState query={{ ...quoteQuery, data: quoteQuery.currentData }}>
      {(quote) => (
        <>
          <Card>
            <PriceLines quote={quote} />
          </Card>
          <FreeCancellation until={quote.freeCancelUntil} feeCents={quote.prices.lateCancelFeeCents} />
          <Section title={t('booking.quote.choices')}>
            <Summary flow={flow} />
          </Section>
          <RentalTerms
            prices={{ ...quote.prices, feeList: offer.feeTypes }}
            terms={offer.rules.terms}
            bannedItems={offer.rules.bannedItems}
          />
        </>
      )}
    </QueryState>
  );
}

/** Each choice, as a way back to its step. */
function Summary({ flow: { form, goTo } }) {
  const { t } = useTranslation();
  const { shortDay } = useFormat();
  const { isStaff } = useSession();
  const { customer, dropDate, pickupDate } = form;
  const rows = [
    isStaff && { step: 'customer', icon: 'user', title: customer.name },
    {
      step: 'size',
      icon: 'dumpster',
      title: form.size.label,
      subtitle: t('booking.quote.weight', { tons: t('booking.tons', { count: form.size.includedTons }) }),
    },
    { step: 'waste', icon: 'trash-2', title: form.wasteType.name },
    {
      step: 'dates',
      icon: 'calendar',
      title: `${shortDay(dropDate)} – ${shortDay(pickupDate)}`,
      subtitle:
        dropDate === pickupDate
          ? t('booking.dates.sameDay')
          : t('booking.days', { count: daysBetween(dropDate, pickupDate) }),
    },
    {
      step: 'address',
      icon: 'map-pin',
      title: form.address,
      subtitle: t(`booking.quote.pin.${form.pin.pinSource}`),
    },
    { step: 'instructions', icon: 'phone', title: form.contactPhone, subtitle: form.instructions },
  ];
  return (
    <Menu>
      {rows.filter(Boolean).map(({ step, ...row }) => (
        <MenuRow
          key={step}
          {...row}
          aria-label={`${t(`booking.${step}.change`)}: ${row.title}`}
          right={<Icon name="edit-2" size={18} color="primary" />}
          onPress={() => goTo(step)}
        />
      ))}
    </Menu>
  );
}
