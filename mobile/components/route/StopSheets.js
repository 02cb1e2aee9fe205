// The forms of a stop. Each takes `{job, route, onSaved, onClose}` and works with no signal.
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { isEnRoute } from '#domain/job-status.js';
import { stopKind } from '#domain/route.js';
import { stopForms } from '#domain/schemas/driver.js';
import { PROBLEM_REASONS } from '#domain/schemas/jobs.js';
import { useSession } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { selectRefused } from '../../store/outbox/slice';
import { NO_WEIGHT, WeightField } from '../jobs/WeightField';
import { Notice, Section } from '../ui';
import { ChipChoices } from './ChipChoices';
import { ContainerChoice } from './ContainerChoice';
import { FormNote, FormPhoto, StopSheet, useStopForm } from './StopForm';
import { useKeptPhoto } from './useKeptPhoto';

const NOTHING_YET = { photo: null, ticket: null, ...NO_WEIGHT };

const arrival =
  (status) =>
  ({ photo, ticket, weight, containerId }) => ({
    action: 'status',
    body: { status, containerId, ...weight },
    photos: { photoId: photo, ticketPhotoId: ticket },
  });

function LoadFields({ form, title }) {
  const { t } = useTranslation();
  return (
    <Section title={title} hint={t('driver.load.hint')}>
      <WeightField form={form} />
      <FormPhoto form={form} name="ticket" label={t('driver.load.ticket')} />
    </Section>
  );
}

/** A delivery that was refused, say for its container's code, is redone with the photo already taken. */
function useRefusedProof(job, form) {
  const refused = useSelector(selectRefused).findLast(
    (change) => change.job?.id === job.id && change.body.status === 'on_site',
  );
  const uri = useKeptPhoto(refused?.photos.photoId);
  const offer = useEffectEvent(() => form.values.photo ?? form.set('photo', { uri }));
  useEffect(() => void (uri && offer()), [uri]);
}

export function DeliverySheet({ route, onClose, ...stop }) {
  const { t } = useTranslation();
  const { job } = stop;
  const kind = stopKind(job);
  const form = useStopForm({
    ...stop,
    schema: stopForms.delivery,
    initial: { ...NOTHING_YET, containerId: job.containerId },
    toChange: arrival('on_site'),
    savedMessage: t(`driver.step.${kind}`),
  });
  useRefusedProof(job, form);
  return (
    <StopSheet
      job={job}
      form={form}
      title={t(`driver.deliver.title.${kind}`)}
      confirmLabel={t(`driver.deliver.confirm.${kind}`)}
      onClose={onClose}
    >
      <FormPhoto form={form} label={t('driver.deliver.photo')} hint={t('driver.deliver.photoHint')} />
      <ContainerChoice job={job} route={route} form={form} />
      {kind === 'swap' && (
        <LoadFields form={form} title={t('driver.load.swapped', { code: job.swapOf.containerCode })} />
      )}
    </StopSheet>
  );
}

export function PickupSheet({ onClose, ...stop }) {
  const { t } = useTranslation();
  const form = useStopForm({
    ...stop,
    schema: stopForms.pickup,
    initial: NOTHING_YET,
    toChange: arrival('completed'),
    savedMessage: t('driver.step.pick'),
  });
  return (
    <StopSheet
      job={stop.job}
      form={form}
      title={t('driver.pickUp.title', { code: stop.job.containerCode })}
      confirmLabel={t('driver.pickUp.confirm')}
      onClose={onClose}
    >
      <FormPhoto form={form} label={t('driver.pickUp.photo')} hint={t('driver.pickUp.photoHint')} />
      <LoadFields form={form} title={t('driver.load.title')} />
    </StopSheet>
  );
}

export function WeighSheet({ onClose, ...stop }) {
  const { t } = useTranslation();
  const form = useStopForm({
    ...stop,
    schema: stopForms.weight,
    initial: NOTHING_YET,
    toChange: ({ weight, photo }) => ({ action: 'weight', body: weight, photos: { photoId: photo } }),
    savedMessage: t('driver.weigh.saved'),
  });
  return (
    <StopSheet
      job={stop.job}
      form={form}
      title={t('driver.weigh.title', { code: stop.job.containerCode })}
      confirmLabel={t('driver.weigh.confirm')}
      onClose={onClose}
    >
      <WeightField form={form} />
      <FormPhoto form={form} label={t('driver.load.ticket')} />
    </StopSheet>
  );
}

export function ProblemSheet({ onClose, ...stop }) {
  const { t } = useTranslation();
  const form = useStopForm({
    ...stop,
    schema: stopForms.problem,
    initial: { reason: null, note: '', photo: null },
    toChange: ({ photo, ...body }) => ({ action: 'problem', body, photos: { photoId: photo } }),
    savedMessage: t('driver.problem.saved'),
  });
  const reasons = PROBLEM_REASONS.map((value) => ({ value, label: t(`problem.${value}`) }));
  return (
    <StopSheet
      job={stop.job}
      form={form}
      title={t('driver.problem.title')}
      confirmLabel={t('driver.problem.confirm')}
      onClose={onClose}
    >
      <ChipChoices form={form} name="reason" label={t('driver.problem.reason')} options={reasons} />
      <FormNote form={form} />
      <FormPhoto form={form} label={t('driver.photo.optional')} />
      {isEnRoute(stop.job) && <Notice message={t('driver.problem.stepsBack')} />}
    </StopSheet>
  );
}

export function FeeSheet({ route, onClose, ...stop }) {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const form = useStopForm({
    ...stop,
    schema: stopForms.fee,
    initial: { feeTypeId: null, note: '', photo: null },
    toChange: ({ photo, ...body }) => ({ action: 'fees', body, photos: { photoId: photo } }),
    savedMessage: t('driver.fee.saved'),
  });
  const options = route.feeTypes.map(({ id, label }) => ({ value: id, label }));
  // A job keeps the prices that it was booked at.
  const fee = [...(stop.job.prices?.feeList ?? []), ...route.feeTypes].find(
    ({ id }) => id === form.values.feeTypeId,
  );
  const charges = isStaff && fee?.cents !== undefined;
  return (
    <StopSheet
      job={stop.job}
      form={form}
      title={t('driver.fee.title')}
      confirmLabel={charges ? t('driver.fee.charge', { cents: fee.cents }) : t('driver.fee.confirm')}
      onClose={onClose}
    >
      <ChipChoices form={form} name="feeTypeId" label={t('driver.fee.which')} options={options} />
      <FormPhoto form={form} label={t('driver.photo.label')} hint={t('driver.fee.photoHint')} />
      <FormNote form={form} />
      {!isStaff && <Notice message={t('driver.fee.approval')} />}
    </StopSheet>
  );
}
