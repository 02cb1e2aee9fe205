import { useSession } from '../../hooks';
import { NO_CARD } from '../../hooks/useCardChoice';
import { useTranslation } from '../../localization/useTranslation';
import { QueryState } from '../common';
import { CardChooser } from '../payment';
import { Notice, Text } from '../ui';
import { RentalCard } from './RentalCard';

export const paysByCard = ({ takesCards, card }) => takesCards && card.chosen !== NO_CARD;

export function PayStep({ flow: { form, offer, totalCents }, checkout }) {
  const { t } = useTranslation();
  const { business, isStaff } = useSession();
  const rental = { ...form, sizeLabel: form.size.label, wasteTypeName: form.wasteType.name };
  const names = { business: business.name, cents: totalCents };
  const voice = isStaff ? 'staff' : 'customer';
  return (
    <QueryState query={checkout.configQuery}>
      {() => (
        <>
          {checkout.takesCards ? (
            <CardChooser choice={checkout.card} />
          ) : (
            <Notice
              icon="dollar-sign"
              title={t('booking.pay.direct', names)}
              message={t(`booking.pay.directHint.${voice}`, names)}
            />
          )}
          {paysByCard(checkout) && (
            <Text variant="small" color="quiet">
              {`${t(`booking.pay.hold.${voice}`, names)} ${t('booking.pay.extras')}`}
            </Text>
          )}
          {Boolean(offer.rules.terms || offer.rules.bannedItems) && (
            <Text variant="small" color="quiet">
              {t(`booking.pay.agree.${voice}`)}
            </Text>
          )}
          <RentalCard rental={rental} cents={totalCents} />
        </>
      )}
    </QueryState>
  );
}
