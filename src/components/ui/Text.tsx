import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { textStyles, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center';
}

/** A heading is already large, and at 200% one word of it would not fit a narrow screen. */
const MAX_HEADING_SCALE = 1.4;

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'heading' ? MAX_HEADING_SCALE : undefined}
      {...props}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
