import { useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

const ERROR_LINE = 40;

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

/** Keeps the focused field and its error line in view while the keyboard shrinks a sheet. iOS would not. */
export function SheetScrollView(props) {
  const scroller = useRef(null);
  const scrolled = useRef(0);

  // A field outside the sheet can't be measured against it, and nothing is called back.
  const revealField = ({ nativeEvent: { layout } }) =>
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scroller.current.getInnerViewRef(),
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + ERROR_LINE - layout.height);
        if (y > scrolled.current) scroller.current.scrollTo({ y, animated: false });
      },
    );

  return (
    <ScrollView
      {...props}
      ref={scroller}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      onLayout={revealField}
    />
  );
}
