import { useState } from 'react';
import { amountDue } from '#domain/job-actions.js';
import { QueryState, Screen } from '../../components/common';
import { ContactButtons } from '../../components/dispatch/ContactButtons';
import { DocumentList } from '../../components/documents/DocumentList';
import { Timeline } from '../../components/jobs/Timeline';
import { OrderChanges } from '../../components/orders/OrderChanges';
import { AgreedTerms, OrderPlace, OrderPrice } from '../../components/orders/OrderDetails';
import { LinkedOrders, OrderPrompts } from '../../components/orders/OrderPrompts';
import { OrderStatus } from '../../components/orders/OrderStatus';
import { CancelSheet, ExtendSheet, PaySheet, PickupSheet, SwapSheet } from '../../components/sheets';
import { Button, Section, Unhurried } from '../../components/ui';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useGetJobQuery } from '../../store/endpoints/jobs';
import { useGetConfigQuery } from '../../store/endpoints/session';

const SHEETS = new Map([
  ['cancel', CancelSheet],
  ['extend', ExtendSheet],
  ['pay', PaySheet],
  ['pickup-request', PickupSheet],
  ['swap', SwapSheet],
]);

export default function OrderTrackingScreen({ route, navigation }) {
  return <OrderTracking key={route.params.id} {...route.params} navigation={navigation} />;
}

/** @param sheet one to start with open */
function OrderTracking({ id, sheet, navigation }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const query = useGetJobQuery(id);
  const takesCards = useGetConfigQuery().data?.cards;
  const [openSheet, setOpenSheet] = useState(sheet);
  const job = query.data;
  const Sheet = (openSheet !== 'pay' || takesCards) && SHEETS.get(openSheet);

  function closeSheet() {
    setOpenSheet(null);
    // On the web, a reload would open it again.
    if (sheet) navigation.setParams({ sheet: undefined });
  }

  function mainAction() {
    const cents = amountDue(job);
    if (cents > 0 && takesCards) {
      const title = job.payBy ? t('orders.retryCard') : t('sheets.pay.confirm', { cents });
      return <Button icon="credit-card" title={title} onPress={() => setOpenSheet('pay')} />;
    }
    const bookAgain = () => navigation.navigate('Booking', { fromJobId: id });
    return job.state !== 'open' && <Button icon="copy" title={t('orders.bookAgain')} onPress={bookAgain} />;
  }

  return (
    <Screen
      title={job ? t('orders.number', { number: job.number }) : t('orders.one')}
      subtitle={business.name}
      right={<ContactButtons name={business.name} phone={business.phone} />}
      footer={job && mainAction()}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() => (
          <>
            <OrderPrompts job={job} takesCards={takesCards} onSheet={setOpenSheet} />
            <OrderStatus job={job} />
            <Unhurried>
              <OrderChanges job={job} onSheet={setOpenSheet} />
              <LinkedOrders job={job} />
              <OrderPlace job={job} />
              <OrderPrice job={job} />
              <Section title={t('orders.documents')}>
                <DocumentList job={job} />
              </Section>
              <Section title={t('orders.timeline')}>
                <Timeline job={job} />
              </Section>
              {job.terms && <AgreedTerms terms={job.terms} />}
            </Unhurried>
            {Sheet && <Sheet job={job} onClose={closeSheet} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
