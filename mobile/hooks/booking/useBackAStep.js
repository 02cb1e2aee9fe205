import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Platform } from 'react-native';

// React Navigation turns a browser's back button into a reset.
const BACK_ACTIONS = ['GO_BACK', 'POP', ...(Platform.OS === 'web' ? ['RESET'] : [])];

/** Makes Android's back button, iOS's swipe and a browser's back button call `back`. Gives a way to really leave. */
export function useBackAStep(back) {
  const navigation = useNavigation();
  const leaving = useRef(false);
  usePreventRemove(Boolean(back), ({ data: { action } }) => {
    if (BACK_ACTIONS.includes(action.type) && !leaving.current) back();
    else navigation.dispatch(action);
  });
  return () => {
    leaving.current = true;
    navigation.goBack();
  };
}
