import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themes } from './theme';

export { radius, size, space, themes } from './theme';

export const ThemeContext = createContext(themes.light);

export const useTheme = () => useContext(ThemeContext);

/** Turns `(theme) => styles` into a hook. Each theme's sheet is built once, however many components use it. */
export function makeStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}
