import { useState } from 'react';
import { QueryState, Screen } from '../../components/common';
import { DocumentView } from '../../components/documents/DocumentView';
import { useMailDocument, useShareDocument } from '../../components/documents/useDocumentActions';
import { Button, Notice, Row } from '../../components/ui';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useGetDocumentQuery } from '../../store/endpoints/documents';

export default function DocumentScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useGetDocumentQuery(params.id);
  const document = query.currentData;

  return (
    <Screen
      title={document?.title ?? t('documents.title')}
      subtitle={document?.number}
      onRefresh={query.refetch}
      footer={document && <Actions document={document} unmailable={params.unmailable} />}
    >
      <QueryState query={query}>{(loaded) => <DocumentView document={loaded} />}</QueryState>
    </Screen>
  );
}

function Actions({ document, unmailable }) {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const sharing = useShareDocument();
  const mailing = useMailDocument();
  const [refusal, setRefusal] = useState(unmailable && t(`refusal.${unmailable}`));
  const mail = async () => setRefusal((await mailing.mail(document.id))?.message);

  return (
    <>
      <Notice tone="warning" message={refusal} />
      <Row align="stretch">
        {isStaff && (
          <Button
            flex
            variant="secondary"
            icon="mail"
            title={t('documents.mail')}
            busy={mailing.busy}
            onPress={mail}
          />
        )}
        <Button
          flex
          icon="share"
          title={t('documents.share')}
          busy={sharing.busy}
          onPress={() => sharing.share(document)}
        />
      </Row>
    </>
  );
}
