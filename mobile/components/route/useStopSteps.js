import { useMemo } from 'react';
import { nextDriverMove } from '#domain/job-status.js';
import { refusalText } from '#domain/refusal.js';
import { useLatest, useSheet } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { ConfirmSheet } from '../ui';
import { useSaveChange } from './StopForm';
import { DeliverySheet, FeeSheet, PickupSheet, ProblemSheet, WeighSheet } from './StopSheets';

function useSetOut() {
  const { t } = useTranslation();
  const save = useSaveChange();
  return (job) =>
    save({ action: 'status', job, body: { status: nextDriverMove(job).to } }, t('driver.step.enRoute')).catch(
      (refusal) => toast.error(refusalText(t, refusal)),
    );
}

function EarlySheet({ job, onClose }) {
  const { t } = useTranslation();
  const setOut = useSetOut();
  return (
    <ConfirmSheet
      title={t('driver.early.title')}
      message={t('driver.early.message', { date: job.nextStopDate })}
      confirmLabel={t('driver.early.confirm')}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        setOut(job);
      }}
    />
  );
}

const SHEETS = {
  early: EarlySheet,
  deliver: DeliverySheet,
  complete: PickupSheet,
  weight: WeighSheet,
  problem: ProblemSheet,
  fee: FeeSheet,
};

/**
 * What a driver does at stops: `depart(job)`, `open(name, job)`, and the open `sheet` for the screen to draw.
 * A sheet holds on to its job, so nothing entered is lost when the office changes the route meanwhile.
 */
export function useStopSteps(route, { onFinished } = {}) {
  const { sheet, show, close } = useSheet();
  const setOut = useSetOut();

  const open = useLatest((name, job) => {
    function saved() {
      close();
      if (['deliver', 'complete'].includes(name)) onFinished?.();
    }
    const Chosen = SHEETS[name];
    show(<Chosen job={job} route={route} onSaved={saved} onClose={close} />);
  });
  const depart = useLatest((job) => (job.nextStopDate > route.today ? open('early', job) : setOut(job)));

  return useMemo(() => ({ open, depart, sheet }), [depart, open, sheet]);
}
