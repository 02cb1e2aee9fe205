import { useEffect } from 'react';
import { useTranslation } from '../localization/useTranslation';
import { useGetMeQuery, useUpdateMeMutation } from '../store/endpoints/session';

// Often enough that the business's "today" turns over soon after midnight on a phone left open.
const REFRESH_MS = 5 * 60_000;

/** Keeps the saved account fresh, and tells the server which language to write notices and mail in. */
export function useAccountSync() {
  const { language } = useTranslation();
  const { data } = useGetMeQuery(undefined, { pollingInterval: REFRESH_MS, skipPollingIfUnfocused: true });
  const [updateMe] = useUpdateMeMutation();
  const differs = Boolean(data) && data.user.language !== language;

  useEffect(() => {
    if (differs) updateMe({ language });
  }, [differs, language, updateMe]);
}
