import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themes } from './theme';

export { entrances, radius, size, space, themes } from './theme';

export const ThemeContext = createContext(themes.light);

export const useTheme = () => useContext(ThemeContext);

/** Turns `(theme) => styles` into a hook. The sheets are built as the code loads, so that no tap waits for them. */
export function makeStyles(describe) {
  const sheets = new Map(Object.values(themes).map((theme) => [theme, StyleSheet.create(describe(theme))]));
  return function useStyles() {
    return sheets.get(useTheme());
  };
}

/**
 * Turns `(value) => style` into a function that builds each value's style once, where an inline style is worked out
 * again at every render. The `usual` values are built at once.
 */
export function stylesBy(describe, usual = []) {
  const built = new Map([[undefined, undefined]]);
  function styleOf(value) {
    if (!built.has(value)) built.set(value, StyleSheet.create({ only: describe(value) }).only);
    return built.get(value);
  }
  usual.forEach(styleOf);
  return styleOf;
}

const COLOURS = Object.values(themes).flatMap(({ colors }) => Object.values(colors));

export const inkOf = stylesBy((color) => ({ color }), COLOURS);
export const fillOf = stylesBy((backgroundColor) => ({ backgroundColor }), COLOURS);
