import { useState } from 'react';
import { useTranslation } from '../../localization/useTranslation';
import { Button, Card, Notice, Row, SearchField, Stack, Text } from '../ui';
import { ChipChoices } from './ChipChoices';

const MAX_CODES_SHOWN = 12;

const plain = (code) => code.toUpperCase().replace(/[\s-]/g, '');
const yardFirst = (one, other) =>
  one.out - other.out || one.code.length - other.code.length || one.code.localeCompare(other.code);

function CodePicker({ containers, form }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const matches = containers.filter(({ code }) => plain(code).includes(plain(typed))).sort(yardFirst);
  const chosen = containers.filter(({ id }) => id === form.values.containerId);
  const shown = new Set([...matches.slice(0, MAX_CODES_SHOWN), ...chosen]);
  return (
    <>
      {containers.length > MAX_CODES_SHOWN && (
        <SearchField label={t('driver.deliver.findCode')} value={typed} onChangeText={setTyped} />
      )}
      <ChipChoices
        form={form}
        name="containerId"
        label={t('driver.deliver.whichContainer')}
        options={[...shown].map(({ id, code }) => ({ value: id, label: code }))}
      />
    </>
  );
}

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
        <CodePicker containers={containers} form={form} />
      ) : (
        <Card>
          <Row gap="ms" wrap>
            <Stack gap={0} style={CODE}>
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
      {chosen?.out && !justPickedUp && (
        <Notice tone="warning" message={t('driver.deliver.elsewhere', { code: chosen.code })} />
      )}
    </>
  );
}

const CODE = { flexGrow: 1, maxWidth: '100%' };
