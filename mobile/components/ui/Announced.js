import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has the screen reader say `text` when it appears or changes. A phone does not do that for role="alert".
 * @param live the text is also in an aria-live region, which Android reads by itself and iOS ignores
 */
export function Announced({ text, live }) {
  useEffect(() => {
    if (live && Platform.OS === 'android') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [live, text]);
  return null;
}
