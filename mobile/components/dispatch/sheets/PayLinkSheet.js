import { useEffect } from 'react';
import { useFormat, useSession } from '../../../hooks';
import { useShare } from '../../../hooks/useShare';
import { useTranslation } from '../../../localization/useTranslation';
import { useCreatePayLinkMutation } from '../../../store/endpoints/payLinks';
import { QueryState } from '../../common';
import { Button, Card, Row, Sheet, Skeleton, Text } from '../../ui';

/** Makes a new pay link for the job, to share or copy. */
export function PayLinkSheet({ job: { id, number, customerName }, sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { business } = useSession();
  const { share, copy } = useShare();
  const [create, { data, error }] = useCreatePayLinkMutation();
  useEffect(() => void create(id), [create, id]);

  const footer = data && (
    <Row>
      <Button
        flex
        variant="outline"
        icon="copy"
        title={t('dispatch.payLink.copy')}
        onPress={() => copy(data.link)}
      />
      <Button
        flex
        icon="share-2"
        title={t('common.share')}
        onPress={() =>
          share(t('dispatch.payLink.message', { business: business.name, number, link: data.link }))
        }
      />
    </Row>
  );
  return (
    <Sheet {...sheet} title={t('dispatch.payLink.title')} footer={footer}>
      <Text color="quiet">{t('dispatch.payLink.hint', { name: customerName })}</Text>
      <QueryState query={{ data, error, refetch: () => create(id) }} skeleton={<Skeleton height={96} />}>
        {({ link, expiresAt }) => (
          <Card>
            <Text selectable variant="label" color="primary" numberOfLines={1}>
              {link}
            </Text>
            <Text variant="small" color="quiet">
              {t('dispatch.payLink.expires', { time: format.dateTime(expiresAt) })}
            </Text>
          </Card>
        )}
      </QueryState>
    </Sheet>
  );
}
