import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { reportSave } from '../../components/feedback';
import { PersonPickerSheet } from '../../components/people/PersonPickerSheet';
import { Flex } from '../../components/ui/Flex';
import { IconButton } from '../../components/ui/IconButton';
import { PlusIcon } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import type { PipelineSummary, StepSummary } from '../../db/queries/board';
import type { PersonSummary } from '../../db/queries/people';
import { enrollPeople } from '../../db/repositories/enrollments';
import { formatFullName } from '../../domain/names';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showSnackbar } from '../../stores/snackbarStore';
import { spacing } from '../../theme/tokens';

export interface ColumnHeaderProps {
  pipeline: PipelineSummary;
  step: StepSummary;
}

export function ColumnHeader({ pipeline, step }: ColumnHeaderProps) {
  const { t } = useTranslation('pipelines');
  const activeSteps = pipeline.steps.filter(({ archived }) => !archived);
  const caption = step.archived
    ? t('board.archivedStep')
    : t('board.stepNumber', { number: activeSteps.indexOf(step) + 1, total: activeSteps.length });
  return (
    <Flex style={styles.header}>
      <Flex row>
        <Flex grow>
          <Text variant="label" color="textSecondary">
            {caption}
          </Text>
          <Text variant="title" role="heading" numberOfLines={2}>
            {step.name}
          </Text>
        </Flex>
        {!pipeline.archived && !step.archived && <AddPersonButton step={step} />}
      </Flex>
      <Flex row wrap style={styles.counts}>
        <Text variant="metadata" color="textSecondary">
          {t('personCount', { count: step.personCount })}
        </Text>
        {step.actionCount > 0 && (
          <Text variant="metadata" color="warning">
            {t('actionCount', { count: step.actionCount })}
          </Text>
        )}
      </Flex>
    </Flex>
  );
}

function AddPersonButton({ step }: { step: StepSummary }) {
  const { t } = useTranslation('pipelines');
  const workspace = useWorkspace();
  const [isPicking, setIsPicking] = useState(false);
  const enrollPerson = (person: PersonSummary) =>
    reportSave(enrollPeople(workspace, [person.id], step), enrolledCount => {
      const names = { name: formatFullName(person), step: step.name };
      showSnackbar(t(enrolledCount > 0 ? 'board.added' : 'board.alreadyEnrolled', names));
    });
  return (
    <>
      <IconButton
        icon={PlusIcon}
        label={t('board.addPerson', { step: step.name })}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PersonPickerSheet onSelect={enrollPerson} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.md },
  counts: { columnGap: spacing.md },
});
