import { useBackAStep } from '../../hooks/booking/useBackAStep';
import { useTranslation } from '../../localization/useTranslation';
import { Screen } from '../common';
import { DocumentRow } from '../documents/DocumentList';
import { DocumentView } from '../documents/DocumentView';
import { useShareDocument } from '../documents/useDocumentActions';
import { Button, Menu, Section } from '../ui';

export function LinkReceipts({ receipts, onOpen }) {
  const { t } = useTranslation();
  if (receipts.length === 0) return null;
  return (
    <Section
      title={t('booking.link.receipts', { count: receipts.length })}
      hint={t('booking.link.receiptsHint')}
    >
      <Menu>
        {receipts.map((receipt) => (
          <DocumentRow key={receipt.number} document={receipt} onPress={() => onOpen(receipt.number)} />
        ))}
      </Menu>
    </Section>
  );
}

export function LinkReceipt({ receipt, onBack }) {
  const { t } = useTranslation();
  const { share, busy } = useShareDocument();
  useBackAStep(onBack);
  return (
    <Screen
      title={receipt.title}
      subtitle={receipt.number}
      onBack={onBack}
      footer={<Button icon="share" title={t('documents.share')} busy={busy} onPress={() => share(receipt)} />}
    >
      <DocumentView document={receipt} />
    </Screen>
  );
}
