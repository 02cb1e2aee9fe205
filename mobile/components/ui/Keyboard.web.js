// A browser makes room for its own keyboard and scrolls the focused field into view.
import { ScrollView, View } from 'react-native';

export const KeyboardRoot = ({ children }) => children;

export const FormScrollView = ScrollView;

export const OnKeyboard = View;

export const AboveKeyboard = View;

function revealField() {
  document.querySelector('[aria-modal] :is(input, textarea):focus')?.scrollIntoView({ block: 'nearest' });
}

/** The browser scrolls before the sheet has shrunk, which can leave the field under the sheet's footer. */
export const SheetScrollView = (props) => <ScrollView {...props} onLayout={revealField} style={ERROR_LINE} />;

const ERROR_LINE = { scrollPaddingBottom: 40 };
