import { createContext, use } from 'react';
import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export type ColorMode = 'light' | 'dark';

const THEMES = {
  light: { mode: 'light', colors: lightColors },
  dark: { mode: 'dark', colors: darkColors },
} as const;

/** Overrides the system's light or dark mode for a subtree. */
export const ColorModeOverride = createContext<ColorMode | null>(null);

export function useTheme(): { mode: ColorMode; colors: Colors } {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[use(ColorModeOverride) ?? systemMode];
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
