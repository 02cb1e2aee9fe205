import { Pressable } from 'react-native';
import { haptics } from '../../services/haptics';

/** The base of everything tappable: it has a role, shows the press, and can be felt (`haptic`: tap or select). */
export function Touchable({ role = 'button', haptic, onPress, disabled, style, ...rest }) {
  function press(event) {
    if (haptic) haptics[haptic]();
    onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...rest}
    />
  );
}

const PRESSED = { opacity: 0.7 };
