import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Flex } from './Flex';
import { Icon, type IconSource } from './Icon';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { Text } from './Text';

export interface RowProps extends Partial<Omit<PressableSurfaceProps, 'children' | 'style'>> {
  title: string;
  subtitle?: string;
  color?: ColorRole;
  icon?: IconSource;
  leading?: ReactNode;
  /** Content at the end of the tap target. */
  trailing?: ReactNode;
  /** Controls of their own, before and after the tap target. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

export function Row(props: RowProps) {
  const {
    title,
    subtitle,
    color,
    icon,
    leading,
    trailing,
    leadingControl,
    trailingControl,
    children,
    onPress,
    ...pressableProps
  } = props;
  const content = (
    <>
      {icon && <Icon source={icon} color={color} />}
      {leading}
      <Flex grow gap="xxs">
        <Text variant="title" color={color} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="metadata" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </Flex>
      {trailing}
    </>
  );
  return (
    <Flex row gap="md">
      {leadingControl}
      {onPress ? (
        <PressableSurface {...pressableProps} onPress={onPress} style={styles.content}>
          {content}
        </PressableSurface>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailingControl}
    </Flex>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    // The content aligns with the gutter, and the pressed surface extends into it.
    marginHorizontal: -spacing.sm,
    borderRadius: radii.md,
  },
});
