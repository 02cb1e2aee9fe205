import { useEffect } from 'react';
import { push } from '../services/push';
import { useUpdateMeMutation } from '../store/endpoints/session';

/** Tells the server where this phone takes its pushes. */
export function usePushToken() {
  const [updateMe] = useUpdateMeMutation();
  useEffect(() => {
    push.registerToken().then((pushToken) => pushToken && updateMe({ pushToken }));
  }, [updateMe]);
}
