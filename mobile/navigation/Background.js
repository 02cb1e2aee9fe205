import { useAccountSync } from '../hooks/useAccountSync';
import { useKeptRoute } from '../hooks/useKeptRoute';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { usePushToken } from '../hooks/usePushToken';

/**
 * Work that goes on behind every screen while someone is signed in. It starts afresh for each person and
 * business, and can use `useNavigation`.
 */
export function Background() {
  useAccountSync();
  useKeptRoute();
  useLiveUpdates();
  usePushToken();
  return null;
}
