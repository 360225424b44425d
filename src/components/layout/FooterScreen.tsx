import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Screen } from './Screen';
import { FloatingControlHeight } from './useContentPadding';

interface FooterScreenProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A pushed screen whose `footer` stays below the content, and above the home bar or keyboard. */
export function FooterScreen({ header, footer, children }: FooterScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Screen header={header}>
      <FloatingControlHeight value={0}>{children}</FloatingControlHeight>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={{
          paddingHorizontal: spacing.gutter,
          paddingTop: spacing.md,
          paddingBottom: insets.bottom + spacing.md,
          backgroundColor: colors.background,
        }}
      >
        {footer}
      </KeyboardStickyView>
    </Screen>
  );
}
