import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export const KeyboardRoot = KeyboardProvider;

/** Scrolls the focused field to `bottomOffset` above the keyboard. */
export const FormScrollView = KeyboardAwareScrollView;

/** Rides on top of the keyboard. `tuck` is how much of its bottom padding may slide under the keys. */
export function OnKeyboard({ tuck, ...rest }) {
  return <KeyboardStickyView offset={{ closed: 0, opened: tuck }} {...rest} />;
}

/** Shrinks to the space that the keyboard leaves. */
export function AboveKeyboard({ tuck, ...rest }) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-tuck} {...rest} />;
}
