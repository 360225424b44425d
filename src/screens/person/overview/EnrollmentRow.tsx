import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { reportSave } from '../../../components/feedback';
import { MoveSheet } from '../../../components/pipelines/MoveSheet';
import { Badge } from '../../../components/ui/Badge';
import {
  ArchiveIcon,
  CheckCircleIcon,
  FlagIcon,
  KanbanIcon,
  SignOutIcon,
} from '../../../components/ui/icons';
import { MenuSheet } from '../../../components/ui/MenuSheet';
import { TextButton } from '../../../components/ui/TextButton';
import type { EnrollmentDetail } from '../../../db/queries/enrollments';
import { finishEnrollment } from '../../../db/repositories/enrollments';
import { countCalendarDays } from '../../../domain/calendarDays';
import { isActionNeeded } from '../../../domain/needsAction';
import { useToday } from '../../../hooks/useCurrentTime';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { hrefs } from '../../../navigation/hrefs';
import { showSnackbar } from '../../../stores/snackbarStore';
import { spacing } from '../../../theme/tokens';
import { ValueRow } from './ValueRow';

/** An active enrollment. */
export function EnrollmentRow({ enrollment, pipeline, step }: EnrollmentDetail) {
  const { t } = useTranslation(['common', 'person']);
  const workspace = useWorkspace();
  const today = useToday();
  const [sheet, setSheet] = useState<'menu' | 'move' | null>(null);
  const closeSheet = () => setSheet(null);
  const { id, enteredStepAt } = enrollment;
  const finishWithStatus = (status: 'completed' | 'left') =>
    reportSave(finishEnrollment(workspace, id, status), () =>
      showSnackbar(`${t(`person:enrollment.${status}`)} · ${pipeline.name}`),
    );

  const menuItems = [
    {
      label: t('person:enrollment.openBoard'),
      icon: KanbanIcon,
      onPress: () => router.navigate(hrefs.board(pipeline.id)),
    },
    {
      label: t('person:enrollment.complete'),
      icon: CheckCircleIcon,
      onPress: () => finishWithStatus('completed'),
    },
    {
      label: t('person:enrollment.leave'),
      icon: SignOutIcon,
      onPress: () => finishWithStatus('left'),
    },
  ];

  return (
    <>
      <ValueRow
        icon={KanbanIcon}
        label={pipeline.name}
        value={t('daysInStep', { count: countCalendarDays(enteredStepAt, today), step: step.name })}
        onPress={() => setSheet('menu')}
        controls={
          <TextButton
            label={t('actions.moveTo')}
            onPress={() => setSheet('move')}
            style={styles.moveButton}
          />
        }
      >
        {isActionNeeded(step, enteredStepAt, today) && (
          <Badge tone="warning" icon={FlagIcon} label={t('needsAction')} />
        )}
        {(pipeline.archived || step.archived) && <Badge icon={ArchiveIcon} label={t('archived')} />}
      </ValueRow>
      {sheet === 'menu' && (
        <MenuSheet title={pipeline.name} items={menuItems} onClose={closeSheet} />
      )}
      {sheet === 'move' && <MoveSheet enrollment={enrollment} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ moveButton: { maxWidth: '35%', marginRight: -spacing.md } });
