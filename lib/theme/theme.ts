import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import {
  DARK_COLORS,
  DARK_PLAYER_COLORS,
  LIGHT_COLORS,
  LIGHT_PLAYER_COLORS,
  type Colors,
} from './colors';

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
  readonly getPlayerColor: (colorIndex: number) => string;
}

function createTheme(isDark: boolean, colors: Colors, playerColors: readonly string[]): Theme {
  return {
    isDark,
    colors,
    getPlayerColor: (colorIndex) => playerColors[colorIndex] ?? colors.text,
  };
}

export const DARK_THEME = createTheme(true, DARK_COLORS, DARK_PLAYER_COLORS);
export const LIGHT_THEME = createTheme(false, LIGHT_COLORS, LIGHT_PLAYER_COLORS);

export const ThemeContext = createContext(DARK_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
