import { suggestCodes } from '#domain/container-codes.js';
import { MAX_ADDED_AT_ONCE, MAX_CODE_LENGTH, newContainers } from '#domain/schemas/fleet.js';
import { EmptyState, QueryState, Screen } from '../../components/common';
import { SizeChoice } from '../../components/fleet/SizeChoice';
import { Button, Field, IconButton, Notice, Row, Section, Stack, Text } from '../../components/ui';
import { useForm } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { useListSizesQuery } from '../../store/endpoints/catalog';
import { useAddContainersMutation, useListContainersQuery } from '../../store/endpoints/containers';

export default function AddContainersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const sizesQuery = useListSizesQuery();
  const fleetQuery = useListContainersQuery();
  const sizes = sizesQuery.data?.filter(({ active }) => active);

  if (sizes?.length > 0 && fleetQuery.data) {
    const first = sizes.find(({ id }) => id === route.params?.sizeId) ?? sizes[0];
    return <AddForm sizes={sizes} first={first} fleet={fleetQuery.data.items} onDone={navigation.goBack} />;
  }
  return (
    <Screen title={t('reports.fleet.add')}>
      <QueryState query={sizes ? fleetQuery : sizesQuery}>
        {() => (
          <EmptyState
            icon="dumpster"
            title={t('reports.fleet.noSizes')}
            message={t('reports.fleet.noSizesHint')}
            action={{ title: t('reports.fleet.addSize'), onPress: () => navigation.navigate('Pricing') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function AddForm({ sizes, first, fleet, onDone }) {
  const { t } = useTranslation();
  const [add] = useAddContainersMutation();
  const form = useForm({
    schema: newContainers,
    initial: { sizeId: first.id, codes: suggestCodes(first, fleet, 1) },
    async onSubmit(body) {
      await add(body).unwrap();
      toast.success(t('reports.fleet.added', { count: body.codes.length }));
      onDone();
    },
  });
  const { sizeId, codes } = form.values;
  const suggest = (id, count, others = []) =>
    suggestCodes(sizes.find((size) => size.id === id) ?? first, [...fleet, ...others], count);

  function addOne() {
    const listed = codes.map((code) => ({ sizeId, code }));
    form.set('codes', [...codes, ...suggest(sizeId, 1, listed)]);
  }

  // Codes that were only suggested follow the size. Typed ones stay.
  function chooseSize(id) {
    const [before, after] = [sizeId, id].map((each) => suggest(each, codes.length));
    form.set('sizeId', id);
    form.set(
      'codes',
      codes.map((code, index) => (code === before[index] ? after[index] : code)),
    );
  }

  const footer = (
    <>
      <Notice tone="danger" message={form.error} />
      <Button
        title={t('reports.fleet.addCount', { count: codes.length })}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen title={t('reports.fleet.add')} footer={footer}>
      <SizeChoice sizes={sizes} value={sizeId} error={form.errorOf('sizeId')} onChange={chooseSize} />
      <Counter count={codes.length} onMore={addOne} onFewer={() => form.set('codes', codes.slice(0, -1))} />
      <Section title={t('reports.fleet.codes')} hint={t('reports.fleet.codesHint')}>
        {codes.map((_, index) => (
          <Field
            key={index}
            kind="code"
            label={t('reports.fleet.codeNumber', { number: index + 1 })}
            maxLength={MAX_CODE_LENGTH}
            {...form.field(`codes.${index}`)}
          />
        ))}
      </Section>
    </Screen>
  );
}

function Counter({ count, onMore, onFewer }) {
  const { t } = useTranslation();
  return (
    <Stack gap={6}>
      <Text variant="label">{t('reports.fleet.howMany')}</Text>
      <Row>
        <IconButton
          variant="soft"
          icon="minus"
          label={t('reports.fleet.fewer')}
          disabled={count <= 1}
          onPress={onFewer}
        />
        <Text variant="title" align="center" aria-live="polite" style={{ minWidth: 48 }}>
          {count}
        </Text>
        <IconButton
          variant="soft"
          icon="plus"
          label={t('reports.fleet.more')}
          disabled={count >= MAX_ADDED_AT_ONCE}
          onPress={onMore}
        />
      </Row>
    </Stack>
  );
}
