import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/tokens';

interface FlexProps extends ViewProps {
  row?: boolean;
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

/** Lays its children out in a column, or in a vertically centered row. */
export function Flex({ row, gap, align, justify, wrap, grow, style, ...props }: FlexProps) {
  const layout: ViewStyle = {
    flexDirection: row ? 'row' : 'column',
    alignItems: align ?? (row ? 'center' : 'stretch'),
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    flex: grow ? 1 : undefined,
    gap: gap && spacing[gap],
  };
  return <View {...props} style={[layout, style]} />;
}
