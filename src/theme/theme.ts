import { createContext, useContext } from 'react';
import {
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { darkPalette, lightPalette } from './palettes';

export const buildTheme = (dark: boolean, rtl: boolean) => ({
  ...(dark ? darkPalette : lightPalette),
  dark,
  rtl,
});

export type Theme = ReturnType<typeof buildTheme>;

export const ThemeContext = createContext(buildTheme(false, false));

export const useTheme = () => useContext(ThemeContext);

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Gives a hook for a style sheet that is built once for each theme. */
export function makeStyles<const Styles extends NamedStyles>(
  build: (theme: Theme) => Styles,
) {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
