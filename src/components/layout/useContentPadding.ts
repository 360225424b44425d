import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';

/** The height that a floating control covers at the bottom of the screen, if there is one. */
export const FloatingControlHeight = createContext<number | null>(null);

/** Returns the padding that keeps scrolling content clear of the home bar or a floating control. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const insets = useSafeAreaInsets();
  const coveredHeight = use(FloatingControlHeight) ?? insets.bottom;
  return { paddingHorizontal: spacing.gutter, paddingBottom: coveredHeight + spacing.xl };
}
