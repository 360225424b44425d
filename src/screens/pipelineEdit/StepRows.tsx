import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Flex } from '../../components/ui/Flex';
import { IconButton } from '../../components/ui/IconButton';
import { ArrowDownIcon, ArrowUpIcon } from '../../components/ui/icons';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import type { StepDraft } from '../../db/repositories/pipelines';
import type { Direction } from '../../domain/ordering';
import { spacing } from '../../theme/tokens';

interface ActiveStepRowProps {
  step: StepDraft;
  index: number;
  stepCount: number;
  onEdit: () => void;
  onMove: (direction: Direction) => void;
}

export function ActiveStepRow({ step, index, stepCount, onEdit, onMove }: ActiveStepRowProps) {
  const { t } = useTranslation('pipelines');
  const { name, actionNeeded, staleAfterDays } = step;
  const threshold =
    staleAfterDays === null ? t('step.noLimit') : t('step.afterDays', { count: staleAfterDays });
  return (
    <Row
      title={name}
      subtitle={actionNeeded ? t('step.actionNeeded') : threshold}
      leading={
        <Text variant="title" color="accent" style={styles.number}>
          {index + 1}
        </Text>
      }
      onPress={onEdit}
      trailingControl={
        <Flex row>
          <IconButton
            icon={ArrowUpIcon}
            label={t('editor.moveUp', { step: name })}
            disabled={index === 0}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon={ArrowDownIcon}
            label={t('editor.moveDown', { step: name })}
            disabled={index === stepCount - 1}
            onPress={() => onMove(1)}
          />
        </Flex>
      }
    />
  );
}

export function ArchivedStepRow({ step, onRestore }: { step: StepDraft; onRestore: () => void }) {
  const { t } = useTranslation(['pipelines', 'common']);
  return (
    <Row
      title={step.name}
      color="textSecondary"
      trailingControl={
        <TextButton
          label={t('common:actions.restore')}
          aria-label={t('editor.restore', { step: step.name })}
          onPress={onRestore}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ number: { minWidth: spacing.lg } });
