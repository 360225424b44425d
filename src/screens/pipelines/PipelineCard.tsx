import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Flex } from '../../components/ui/Flex';
import { IconButton } from '../../components/ui/IconButton';
import { DotsThreeIcon, FlagIcon } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { useMembership } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { PipelineMenu, type PipelineMenuProps } from './PipelineMenu';
import { StepChart } from './StepChart';

export function PipelineCard(props: Omit<PipelineMenuProps, 'onClose'>) {
  const { t } = useTranslation('pipelines');
  const { isManager } = useMembership();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, name, archived, steps, personCount, actionCount } = props.pipeline;
  return (
    <View>
      <Card onPress={() => router.navigate(hrefs.board(id))}>
        <Text variant="title" style={isManager && styles.titleBesideMenu}>
          {name}
        </Text>
        <Flex row wrap gap="sm">
          <Text variant="metadata" color="textSecondary">
            {t('personCount', { count: personCount })}
          </Text>
          {actionCount > 0 && (
            <Badge
              tone="warning"
              icon={FlagIcon}
              label={t('actionCount', { count: actionCount })}
            />
          )}
        </Flex>
        {!archived && <StepChart steps={steps} />}
      </Card>
      {isManager && (
        <IconButton
          icon={DotsThreeIcon}
          label={t('list.menu', { name })}
          onPress={() => setIsMenuOpen(true)}
          style={styles.menuButton}
        />
      )}
      {isManager && isMenuOpen && <PipelineMenu {...props} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  titleBesideMenu: { marginRight: TOUCH_TARGET_SIZE },
  menuButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
