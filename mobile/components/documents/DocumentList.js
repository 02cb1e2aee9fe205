import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { useListDocumentsQuery } from '../../store/endpoints/documents';
import { QueryState } from '../common';
import { Card, Menu, MenuRow, SkeletonCards, Text } from '../ui';
import { useMailDocument } from './useDocumentActions';

const LOOK = {
  invoice: { icon: 'file-text', tone: 'info' },
  credit_note: { icon: 'file-minus', tone: 'warning' },
  receipt: { icon: 'check-circle', tone: 'success' },
  refund_receipt: { icon: 'rotate-ccw', tone: 'warning' },
};

export function DocumentRow({ document: { kind, title, number, date, totalCents, stamp }, onPress }) {
  const format = useFormat();
  return (
    <MenuRow
      {...LOOK[kind]}
      {...(stamp?.code === 'void' && { icon: 'slash', tone: 'neutral' })}
      title={`${title} ${number}`}
      subtitle={[format.money(totalCents), format.monthDay(date), stamp?.label].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

/** A job's invoices, credit notes and receipts. Each row opens its document. */
export function DocumentList({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const documents = useListDocumentsQuery(job.id);
  const none = (
    <Card>
      <Text color="quiet">{t(job.state === 'open' ? 'documents.noneYet' : 'documents.none')}</Text>
    </Card>
  );

  return (
    <QueryState query={documents} skeleton={<SkeletonCards count={1} />} empty={none}>
      {({ items }) => (
        <Menu>
          {items.map((one) => (
            <DocumentRow
              key={one.id}
              document={one}
              onPress={() => navigation.navigate('Document', { id: one.id })}
            />
          ))}
        </Menu>
      )}
    </QueryState>
  );
}

/** Mails the job's latest invoice again. Where it can't be mailed, the invoice opens with the reason and Share. */
export function useResendInvoice(job) {
  const navigation = useNavigation();
  const { mail, busy } = useMailDocument();

  async function resend() {
    const { id } = job.invoices.filter(({ state }) => state !== 'void').at(-1) ?? job.invoices.at(-1);
    const refusal = await mail(id);
    if (refusal?.status === 409) navigation.navigate('Document', { id, unmailable: refusal.code });
    else if (refusal) toast.error(refusal.message);
  }
  return { resend, busy };
}
