import type { ColorRole } from '../../theme/colors';
import { Flex } from './Flex';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface IconTextProps {
  icon: IconSource;
  text: string;
  color?: ColorRole;
  numberOfLines?: number;
}

/** A line of metadata after its icon. */
export function IconText({ icon, text, color = 'textSecondary', numberOfLines }: IconTextProps) {
  return (
    <Flex row gap="xs" align="flex-start">
      <Icon source={icon} size="sm" color={color} />
      <Text variant="metadata" color={color} numberOfLines={numberOfLines}>
        {text}
      </Text>
    </Flex>
  );
}
