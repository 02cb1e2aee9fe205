// A browser makes room for its own keyboard and scrolls the focused field into view.
import { ScrollView, View } from 'react-native';

export const KeyboardRoot = ({ children }) => children;

export const FormScrollView = ScrollView;

export const OnKeyboard = View;

export const AboveKeyboard = View;
