import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nextDriverMove } from '#domain/job-status.js';
import { refusalText } from '#domain/refusal.js';
import { prefetch } from '../../services/prefetch';
import { toast } from '../../services/toast';
import { loadCamera } from '../photos/PhotoField';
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
  const [opened, setOpened] = useState(null);
  const setOut = useSetOut();

  useEffect(() => prefetch(loadCamera), []);

  const open = (name, job) => setOpened({ name, job, route });
  const close = () => setOpened(null);
  function saved() {
    close();
    if (['deliver', 'complete'].includes(opened.name)) onFinished?.();
  }

  const OpenSheet = SHEETS[opened?.name];
  return {
    open,
    depart: (job) => (job.nextStopDate > route.today ? open('early', job) : setOut(job)),
    sheet: opened && <OpenSheet job={opened.job} route={opened.route} onSaved={saved} onClose={close} />,
  };
}
