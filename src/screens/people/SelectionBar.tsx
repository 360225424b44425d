import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssignSheet } from '../../components/people/AssignSheet';
import { EnrollSheet } from '../../components/pipelines/EnrollSheet';
import { Button } from '../../components/ui/Button';
import { Flex } from '../../components/ui/Flex';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMembership } from '../../hooks/useWorkspace';
import { showSnackbar } from '../../stores/snackbarStore';
import { spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { ClassifySheet } from './ClassifySheet';
import type { PeopleSelection } from './usePeopleSelection';

const BULK_ACTIONS = ['assign', 'enroll', 'classify'] as const;

/** Counts the selected people and offers the actions that apply to all of them. */
export function SelectionBar({ selection }: { selection: PeopleSelection }) {
  const { t } = useTranslation(['people', 'common']);
  const styles = useStyles();
  const { isManager } = useMembership();
  const [openAction, setOpenAction] = useState<(typeof BULK_ACTIONS)[number] | null>(null);
  const { personIds, endSelection } = selection;
  const count = personIds.length;
  const countLabel = t('selection.count', { count });
  useAnnouncement(countLabel);
  const sheetProps = { personIds, onClose: () => setOpenAction(null) };
  const handleEnrolled = () => {
    showSnackbar(t('selection.enrolled', { count }));
    endSelection();
  };

  return (
    <View style={styles.bar}>
      <Flex row justify="space-between">
        <Text variant="title">{countLabel}</Text>
        <TextButton
          label={t('common:actions.cancel')}
          onPress={endSelection}
          style={styles.cancelButton}
        />
      </Flex>
      <Flex row wrap gap="sm">
        {BULK_ACTIONS.filter(action => isManager || action !== 'assign').map(action => (
          <Button
            key={action}
            grow
            label={t(`selection.${action}`)}
            variant={action === 'assign' ? 'primary' : 'secondary'}
            disabled={count === 0}
            onPress={() => setOpenAction(action)}
          />
        ))}
      </Flex>
      {openAction === 'assign' && <AssignSheet {...sheetProps} onAssigned={endSelection} />}
      {openAction === 'enroll' && <EnrollSheet {...sheetProps} onEnrolled={handleEnrolled} />}
      {openAction === 'classify' && <ClassifySheet {...sheetProps} onClassified={endSelection} />}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.surfacePressed,
  },
  cancelButton: { marginRight: -spacing.md },
}));
