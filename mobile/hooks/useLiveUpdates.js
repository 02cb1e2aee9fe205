import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useTranslation } from '../localization/useTranslation';
import { push } from '../services/push';
import { keepSocketOpen } from '../services/socket';
import { createLiveUpdates } from '../store/liveUpdates';
import { noticeLook } from '../utils/notices';
import { useOpenNotice } from './useOpenNotice';
import { useOnline, useSession } from './useSession';

/** Keeps every open screen up to date, and shows each new notice as a banner. */
export function useLiveUpdates() {
  const dispatch = useDispatch();
  const { token, businessId, user } = useSession();
  const { language } = useTranslation();
  const online = useOnline();
  const openNotice = useOpenNotice();

  const announce = useEffectEvent((notice) => {
    // A notice of a kind that is switched off arrives already read.
    if (notice.read) return;
    push.notify(user.id, { message: notice.text, ...noticeLook(notice), onPress: () => openNotice(notice) });
  });

  useEffect(() => {
    if (!token || !businessId || !online) return undefined;
    const updates = createLiveUpdates(dispatch);
    const socket = keepSocketOpen({
      token,
      businessId,
      language,
      onDown: updates.onDown,
      onMessage(message) {
        updates.onMessage(message);
        if (message.type === 'notification.created') announce(message.data);
      },
    });
    // A phone cuts a sleeping app's socket without telling it.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && socket.reopen());
    return () => {
      foreground?.remove();
      socket.close();
      updates.stop();
    };
  }, [businessId, dispatch, language, online, token]);
}
