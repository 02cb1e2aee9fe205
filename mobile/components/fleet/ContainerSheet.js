import { useNavigation } from '@react-navigation/native';
import { containerChanges, MAX_CODE_LENGTH } from '#domain/schemas/fleet.js';
import { useForm, useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { useListSizesQuery } from '../../store/endpoints/catalog';
import { useChangeContainerMutation } from '../../store/endpoints/containers';
import { Button, Field, FieldError, Menu, MenuRow, Notice, Segmented, Sheet, Stack, Text } from '../ui';
import { whereText } from './ContainerCard';
import { SizeChoice } from './SizeChoice';

const SET_BY_HAND = ['maintenance', 'retired'];

export function ContainerSheet({ container, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: sizes = [] } = useListSizesQuery();
  const [change] = useChangeContainerMutation();
  const { id, code, sizeId, state, currentJobId, currentJobNumber } = container;

  const form = useForm({
    schema: containerChanges,
    initial: { code, sizeId, state: SET_BY_HAND.includes(state) ? state : 'available' },
    async onSubmit(changes) {
      await change({ id, ...changes, confirmed: Boolean(shortJobs) }).unwrap();
      toast.success(t('common.saved'));
      onClose();
    },
  });
  const shortJobs = form.refusal?.code === 'container_leaves_short' && form.refusal.details.jobs;

  function openJob() {
    onClose();
    navigation.navigate('JobDetail', { id: currentJobId });
  }

  const footer = (
    <>
      {!shortJobs && <Notice tone="danger" message={form.error} />}
      <Button
        variant={shortJobs ? 'danger' : 'primary'}
        title={t(shortJobs ? 'reports.fleet.saveAnyway' : 'common.save')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet
      title={code}
      subtitle={whereText(t, container)}
      dirty={form.dirty}
      onClose={onClose}
      footer={footer}
    >
      {shortJobs && <ShortJobs code={code} jobs={shortJobs} />}
      <Stack gap={6}>
        <Text variant="label">{t('reports.fleet.service')}</Text>
        <Segmented
          label={t('reports.fleet.service')}
          options={[
            { value: 'available', label: t('reports.fleet.inService') },
            ...SET_BY_HAND.map((value) => ({ value, label: t(`reports.fleet.state.${value}`) })),
          ]}
          value={form.values.state}
          onChange={(value) => form.set('state', value)}
        />
        <FieldError message={form.errorOf('state')} />
      </Stack>
      <Field
        kind="code"
        label={t('reports.fleet.code')}
        maxLength={MAX_CODE_LENGTH}
        {...form.field('code')}
      />
      <SizeChoice
        sizes={sizes.filter((size) => size.active || size.id === sizeId)}
        value={form.values.sizeId}
        error={form.errorOf('sizeId')}
        onChange={(value) => form.set('sizeId', value)}
      />
      {Boolean(currentJobId) && (
        <Menu>
          <MenuRow
            icon="clipboard"
            title={t('reports.fleet.openJob', { number: currentJobNumber })}
            onPress={openJob}
          />
        </Menu>
      )}
    </Sheet>
  );
}

function ShortJobs({ code, jobs }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack role="alert">
      <Notice
        tone="warning"
        title={t('reports.fleet.short')}
        message={t('reports.fleet.shortHint', { code })}
      >
        {jobs.map(({ id, number, customerName, dropDate, pickupDate }) => (
          <Text key={id} variant="label">
            {`#${number} · ${customerName} · ${format.dayRange(dropDate, pickupDate)}`}
          </Text>
        ))}
      </Notice>
    </Stack>
  );
}
