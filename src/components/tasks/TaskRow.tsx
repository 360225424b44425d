import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Task } from '../../db/tables';
import { formatLocalDate } from '../../domain/calendarDays';
import { formatFullName, type PersonName } from '../../domain/names';
import { isTaskOverdue } from '../../domain/tasks';
import { useCurrentMinute } from '../../hooks/useCurrentTime';
import { formatDay, formatDayAndTime } from '../../i18n/dates';
import { hrefs } from '../../navigation/hrefs';
import { radii, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { CheckMark } from '../ui/CheckMark';
import { PressableSurface } from '../ui/PressableSurface';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { AssigneeLine } from './AssigneeLine';
import { useToggleTask } from './useToggleTask';

interface TaskRowProps {
  task: Task;
  /** Named below the title. Omit it on the person's own screen. */
  person?: PersonName | null;
  trailingControl?: ReactNode;
}

/** A task whose checkbox completes or reopens it, and whose text opens its form. */
export function TaskRow({ task, person, trailingControl }: TaskRowProps) {
  const toggleTask = useToggleTask();
  return (
    <Row
      title={task.title}
      color={task.done ? 'textSecondary' : 'text'}
      onPress={() => router.navigate(hrefs.task(task.id))}
      trailingControl={trailingControl}
      leadingControl={
        <PressableSurface
          role="checkbox"
          aria-label={task.title}
          aria-checked={task.done}
          onPress={() => toggleTask(task)}
          style={styles.checkbox}
        >
          <CheckMark checked={task.done} />
        </PressableSurface>
      }
    >
      {person && (
        <Text variant="metadata" numberOfLines={1}>
          {formatFullName(person)}
        </Text>
      )}
      <TaskStatus task={task} />
      <AssigneeLine assigneeId={task.assigneeId} />
    </Row>
  );
}

function TaskStatus({ task }: { task: Task }) {
  const { t } = useTranslation('tasks');
  const now = useCurrentMinute();
  const today = formatLocalDate(now);
  const { done, doneAt, dueAt } = task;
  const isOverdue = isTaskOverdue(task, now);
  const parts = done
    ? [t('status.done'), doneAt && formatDay(doneAt, today)]
    : [isOverdue && t('status.overdue'), dueAt && formatDayAndTime(dueAt, today)];
  const text = parts.filter(Boolean).join(' · ');
  if (text === '') return null;
  return (
    <Text variant="metadata" color={isOverdue ? 'warning' : 'textSecondary'}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
