import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Platform } from 'react-native';

/** While mounted, a browser's back button calls `onBack` instead of leaving the screen. */
export function useBrowserBack(onBack) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    return navigation?.addListener('beforeRemove', (leaving) => {
      // The app's own goBack() is the same action, so only the event being handled tells them apart.
      if (globalThis.event?.type !== 'popstate') return;
      leaving.preventDefault();
      onBack();
    });
  }, [navigation, onBack]);
}
