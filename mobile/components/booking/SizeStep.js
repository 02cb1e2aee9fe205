import { memo } from 'react';
import { useFormat, useLatest, useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { EmptyState } from '../common';
import { Card, FieldError, Icon, IconTile, Notice, Pill, Row, Stack, Text } from '../ui';
import { DumpsterDrawing, yardsOf } from './DumpsterDrawing';

const YARDS_PER_PICKUP_LOAD = 2.5;
const LETTERS_BESIDE_DRAWING = 9;

export function SizeStep({ flow }) {
  const { t } = useTranslation();
  const { offer, form, change, errorOf } = flow;
  const choose = useLatest(({ id }) => change({ sizeId: id }));
  if (offer.sizes.length === 0) return <NothingToBook />;
  return (
    <>
      {form.sizeId && !form.size && <Notice tone="warning" message={t('booking.size.gone')} />}
      <FieldError message={errorOf('sizeId')} />
      <Stack role="radiogroup" aria-label={t('booking.size.title')}>
        {offer.sizes.map((size) => (
          <SizeCard key={size.id} size={size} selected={size === form.size} onChoose={choose} />
        ))}
      </Stack>
      <Text variant="small" color="quiet" align="center">
        {t('booking.size.scaleNote')}
      </Text>
    </>
  );
}

const SizeCard = memo(function SizeCard({ size, selected, onChoose }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const yards = yardsOf(size.label);
  const included = t('booking.size.included', {
    days: t('booking.days', { count: size.includedDays }),
    tons: t('booking.tons', { count: size.includedTons }),
  });
  const free = t('booking.size.free', { count: size.free, date: size.firstFreeDate });
  const isBrief = size.label.length <= LETTERS_BESIDE_DRAWING;
  const name = <Text variant={isBrief ? 'title' : 'heading'}>{size.label}</Text>;
  const nameGoesAbove = Boolean(yards) && !isBrief;

  return (
    <Card
      role="radio"
      aria-checked={selected}
      aria-label={[size.label, money(size.basePriceCents), included, free].join(', ')}
      selected={selected}
      onPress={() => onChoose(size)}
    >
      {nameGoesAbove && name}
      <Row gap="ms">
        <Stack flex gap={0}>
          {!nameGoesAbove && name}
          {yards && (
            <Text variant="small" color="quiet">
              {t('booking.size.loads', { count: Math.max(1, Math.round(yards / YARDS_PER_PICKUP_LOAD)) })}
            </Text>
          )}
        </Stack>
        {yards ? <DumpsterDrawing yards={yards} width={150} /> : <IconTile name="dumpster" size={52} />}
      </Row>
      <Row wrap align="baseline" gap={0} style={{ columnGap: 8 }}>
        <Text variant="heading" color="primary">
          {money(size.basePriceCents)}
        </Text>
        <Text variant="small">{included}</Text>
      </Row>
      <Row justify="space-between">
        <Pill
          tone={size.free > 1 ? 'success' : 'warning'}
          icon="calendar"
          label={free}
          style={{ flexShrink: 1 }}
        />
        <Icon
          name={selected ? 'check-circle' : 'circle'}
          size={22}
          color={selected ? 'primary' : 'outline'}
        />
      </Row>
    </Card>
  );
});

function NothingToBook() {
  const { t } = useTranslation();
  const { business, isStaff } = useSession();
  return (
    <EmptyState
      icon="dumpster"
      title={t('booking.size.none')}
      message={
        isStaff ? t('booking.size.noneStaff') : t('booking.size.noneHint', { business: business.name })
      }
    />
  );
}
