import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconTile, Notice, Row, Stack, Text } from '../ui';
import { ChipChoices } from './ChipChoices';

/** Shows the code of the container being dropped, and offers the others of its size. */
export function ContainerChoice({ job, route, form }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const containers = route.containers.filter(({ sizeId }) => sizeId === job.sizeId);
  const chosen = containers.find(({ id }) => id === form.values.containerId);
  const justPickedUp = route.jobs.some(
    (other) => other.containerId === chosen?.id && other.waiting && other.pickedUpDate,
  );

  return (
    <>
      {choosing ? (
        <ChipChoices
          form={form}
          name="containerId"
          label={t('driver.deliver.whichContainer')}
          options={containers.map(({ id, code }) => ({ value: id, label: code }))}
        />
      ) : (
        <Card>
          <Row gap="ms">
            <IconTile name="dumpster" size={48} />
            <Stack flex gap={0}>
              <Text variant="small" color="quiet">
                {t('driver.deliver.checkCode')}
              </Text>
              <Text variant="title">{chosen?.code ?? job.containerCode}</Text>
            </Stack>
            {containers.length > 1 && (
              <Button
                variant="secondary"
                title={t('driver.deliver.change')}
                aria-label={t('driver.deliver.changeContainer')}
                onPress={() => setChoosing(true)}
              />
            )}
          </Row>
        </Card>
      )}
      {chosen?.state === 'on_site' && !justPickedUp && (
        <Notice tone="warning" message={t('driver.deliver.elsewhere', { code: chosen.code })} />
      )}
    </>
  );
}
