import { useEffect } from 'react';
import { useFormat, useSession } from '../../../hooks';
import { useShare } from '../../../hooks/useShare';
import { useTranslation } from '../../../localization/useTranslation';
import { useCreatePayLinkMutation, useGetPayLinkExpiryQuery } from '../../../store/endpoints/payLinks';
import { QueryState } from '../../common';
import { Button, Card, Notice, Row, Sheet, Skeleton, Text } from '../../ui';

/** Makes a pay link for the job, to share or copy. It asks first if that would end one that is out. */
export function PayLinkSheet({ job: { id, number, customerName }, sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { business } = useSession();
  const { share, copy } = useShare();
  const earlier = useGetPayLinkExpiryQuery(id);
  const [create, { data, error, isUninitialized }] = useCreatePayLinkMutation();
  const noneIsOut = isUninitialized && earlier.data?.expiresAt === null;
  useEffect(() => {
    if (noneIsOut) create(id);
  }, [create, id, noneIsOut]);

  if (isUninitialized && earlier.data?.expiresAt) {
    return (
      <Sheet
        {...sheet}
        title={t('dispatch.payLink.title')}
        footer={<Button title={t('dispatch.payLink.renew')} onPress={() => create(id)} />}
      >
        <Notice message={t('dispatch.payLink.out', { time: format.dateTime(earlier.data.expiresAt) })} />
      </Sheet>
    );
  }

  const query = isUninitialized
    ? { error: earlier.error, refetch: earlier.refetch }
    : { data, error, refetch: () => create(id) };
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
      <QueryState query={query} skeleton={<Skeleton height={96} />}>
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
