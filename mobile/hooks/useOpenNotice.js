import { useNavigation } from '@react-navigation/native';
import { useMarkNoticesReadMutation } from '../store/endpoints/notifications';
import { useSession } from './useSession';

const JOB_SCREEN = { customer: 'OrderTracking', driver: 'StopDetail' };

/** Gives the function that marks a notice as read and opens its job, on the screen that this role has for it. */
export function useOpenNotice() {
  const navigation = useNavigation();
  const { role } = useSession();
  const [markRead] = useMarkNoticesReadMutation();

  return ({ id, jobId, read }) => {
    if (!read) markRead({ id });
    if (jobId) navigation.navigate(JOB_SCREEN[role] ?? 'JobDetail', { id: jobId });
  };
}
