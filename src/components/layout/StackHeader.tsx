import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { navigateBack } from '../../navigation/navigateBack';
import { spacing } from '../../theme/tokens';
import { Flex } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { ArrowLeftIcon } from '../ui/icons';
import { Text } from '../ui/Text';

/** The header of a pushed screen. `children` are its actions, at the right. */
export function StackHeader({ title, children }: { title?: string; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Flex row gap="xs" style={styles.header}>
      <IconButton icon={ArrowLeftIcon} label={t('actions.back')} onPress={navigateBack} />
      <Flex grow>
        {title !== undefined && (
          <Text variant="section" role="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </Flex>
      {children}
    </Flex>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.sm } });
