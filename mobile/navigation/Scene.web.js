// React Navigation leaves a covered tab on the page, to be painted and tabbed into, and throws away the layout of a
// screen under a stack. Here both keep their layout, and the browser skips them until they are in front again.
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/common';
import { fillOf, useTheme } from '../styles';

function Scene({ children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.scene, fillOf(colors.page), !useIsFocused() && styles.covered]}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}

export const screenLayout = ({ children }) => <Scene>{children}</Scene>;

export const STACK_OPTIONS = { presentation: 'transparentModal' };

const styles = StyleSheet.create({
  // The tabs switch pointer events off and on, which would otherwise restyle all that inherits them.
  scene: { flex: 1, pointerEvents: 'auto' },
  covered: { contentVisibility: 'hidden' },
});
