import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../services/toast';
import { useJobActionMutation } from '../../store/endpoints/jobs';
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
  rejectFee: ({ fee }) => `fees/${fee.id}`,
};

/**
 * `run(name, job, props?)` starts one of staff's actions: it opens a screen, acts at once, or opens the `sheet`,
 * which the caller draws. `job` needs only its id.
 */
export function useJobActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [send] = useJobActionMutation();
  const [opened, setOpened] = useState(null);

  const run = useCallback(
    async (name, job, props) => {
      if (!SCREENS[name] && !AT_ONCE[name]) return setOpened({ name, job, props });
      setOpened(null);
      if (SCREENS[name]) return navigation.navigate(...SCREENS[name](job));
      const { error } = await send({ id: job.id, action: AT_ONCE[name](props), body: props?.body ?? {} });
      if (error) toast.error(error.message);
      else toast.success(t(`dispatch.done.${name}`));
    },
    [navigation, send, t],
  );

  return {
    run,
    sheet: opened && <JobSheet key={opened.name} {...opened} onRun={run} onClose={() => setOpened(null)} />,
  };
}
