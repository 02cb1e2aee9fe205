// Pressable redraws on hover, focus, press and release, all before a tap's answer. A browser shows those by itself.
import { StyleSheet, View } from 'react-native';

const PRESSING_KEYS = ['Enter', ' '];
// public/index.html gives these their pressed look.
const MARK = { touchable: '' };
// A map that is dragged must not take a touch on one of its buttons.
const keepTouch = () => true;

export function Touchable({ role = 'button', haptic: _unfelt, onPress, disabled, style, ...rest }) {
  function press(event) {
    event.stopPropagation();
    if (!disabled) onPress?.(event);
  }
  function pressByKey(event) {
    if (!PRESSING_KEYS.includes(event.key) || event.target !== event.currentTarget) return;
    event.preventDefault();
    press(event);
  }
  return (
    <View
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      dataSet={MARK}
      onClick={press}
      // A button is a real one, which the keys already click.
      onKeyDown={role === 'button' ? undefined : pressByKey}
      onStartShouldSetResponder={keepTouch}
      style={[!disabled && styles.enabled, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ enabled: { cursor: 'pointer', touchAction: 'manipulation' } });
