import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useSheet } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { toast } from '../../services/toast';
import { loadJob, useJobActionMutation } from '../../store/endpoints/jobs';
import { JobSheet } from './sheets/JobSheet';

const SCREENS = {
  open: ({ id }) => ['JobDetail', { id }],
  step: ({ id }) => ['StopDetail', { id }],
  again: ({ id }) => ['Booking', { fromJobId: id }],
};

/** These move no money and ask nothing. */
const AT_ONCE = {
  waiveNow: () => 'waive-late-days',
  resolve: ({ alert }) => `alerts/${alert.id}/resolve`,
};

/**
 * `run(name, job, props?)` starts one of staff's actions: it opens a screen, acts at once, or opens the `sheet`,
 * which the caller draws. `job` needs only its id. It resolves once that has happened.
 */
export function useJobActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [send] = useJobActionMutation();
  const dispatch = useDispatch();
  const { sheet, show, close } = useSheet();

  const run = useCallback(
    async function run(name, job, props) {
      if (!SCREENS[name] && !AT_ONCE[name]) {
        const { error } = await dispatch(loadJob(job.id));
        if (error) return toast.error(error.message);
        const opened = <JobSheet key={name} {...{ name, job, props }} onRun={run} onClose={close} />;
        return navigation.isFocused() && show(opened);
      }
      close();
      if (SCREENS[name]) return navigation.navigate(...SCREENS[name](job));
      const { error } = await send({ id: job.id, action: AT_ONCE[name](props), body: {} });
      if (error) toast.error(error.message);
      else toast.success(t(`dispatch.done.${name}`));
    },
    [close, dispatch, navigation, send, show, t],
  );

  return { run, sheet };
}
