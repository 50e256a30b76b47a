import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {darkTheme, lightTheme, type Theme} from './theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for the style sheet of the current theme. Each theme's sheet is created once. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(defineStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme));
  const darkStyles = StyleSheet.create(defineStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
