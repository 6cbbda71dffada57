import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { getOrCreate } from '../domain/getOrCreate';
import { getTheme, type Colors, type Theme } from './theme';

export const ThemeContext = createContext<Theme>(getTheme(1, 'dark'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook whose styles are built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (
    colors: Colors,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    return getOrCreate(stylesByTheme, theme, () =>
      StyleSheet.create(getStyles(theme.colors)),
    );
  };
}
