import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Flex } from '../../../components/ui/Flex';
import { Icon, type IconSource } from '../../../components/ui/Icon';
import { CaretRightIcon } from '../../../components/ui/icons';
import { PressableSurface } from '../../../components/ui/PressableSurface';
import { Text } from '../../../components/ui/Text';
import type { ColorRole } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/tokens';

interface ValueRowProps {
  icon: IconSource;
  label: string;
  /** The color of the icon and the label. */
  color?: ColorRole;
  value: string;
  numberOfLines?: number;
  onPress?: () => void;
  /** Controls of their own, after the tap target. */
  controls?: ReactNode;
  /** Further lines below the value. */
  children?: ReactNode;
}

/** A value below its small label. */
export function ValueRow({ color = 'textSecondary', onPress, ...props }: ValueRowProps) {
  const content = (
    <>
      <Icon source={props.icon} color={color} />
      <Flex grow gap="xxs">
        <Flex row gap="xxs">
          <Text variant="metadata" color={color}>
            {props.label}
          </Text>
          {onPress && <Icon source={CaretRightIcon} size="sm" color={color} weight="light" />}
        </Flex>
        <Text numberOfLines={props.numberOfLines}>{props.value}</Text>
        {props.children}
      </Flex>
    </>
  );
  return (
    <Flex row gap="sm">
      {onPress ? (
        <PressableSurface onPress={onPress} style={styles.content}>
          {content}
        </PressableSurface>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {props.controls}
    </Flex>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    marginHorizontal: -spacing.sm,
    borderRadius: radii.md,
  },
});
