import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Flex } from './Flex';
import type { LabelledAction } from './option';
import { Text } from './Text';
import { TextButton } from './TextButton';

export function SectionHeader({ title, action }: { title: string; action?: LabelledAction }) {
  return (
    <Flex row justify="space-between" style={styles.header}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {action && <TextButton {...action} style={styles.action} />}
    </Flex>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE, marginTop: spacing.sm },
  action: { marginRight: -spacing.md },
});
