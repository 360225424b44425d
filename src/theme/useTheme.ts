import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export type ColorMode = 'light' | 'dark';

const THEMES = {
  light: { mode: 'light', colors: lightColors },
  dark: { mode: 'dark', colors: darkColors },
} as const;

/** The system's mode at the root. A screen that is always dark provides its own. */
export const ColorModeContext = createContext<ColorMode>('light');

export function useTheme(): { mode: ColorMode; colors: Colors } {
  return THEMES[use(ColorModeContext)];
}

/** Builds a component's styles once for each mode, and returns the hook that selects them. */
export function createStyleHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByMode = { light: buildStyles(lightColors), dark: buildStyles(darkColors) };
  return function useStyles() {
    return stylesByMode[useTheme().mode];
  };
}
