import type { Icon as PhosphorIcon, IconWeight } from 'phosphor-react-native';
import { View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { iconSizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export type IconSource = PhosphorIcon;

interface IconProps {
  source: IconSource;
  size?: keyof typeof iconSizes;
  color?: ColorRole;
  weight?: IconWeight;
}

/** A decorative icon. The control or the text beside it carries the label. */
export function Icon({ source: Source, size = 'md', color = 'text', weight }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source size={iconSizes[size]} color={colors[color]} weight={weight} />
    </View>
  );
}
