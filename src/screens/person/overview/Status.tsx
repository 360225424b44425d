import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClockIcon } from '../../../components/ui/icons';
import type { PersonOverview } from '../../../db/queries/personOverview';
import type { Task } from '../../../db/tables';
import { useCurrentMinute, useToday } from '../../../hooks/useCurrentTime';
import { formatDay, formatDayAndTime } from '../../../i18n/dates';
import { hrefs } from '../../../navigation/hrefs';
import { describeInteraction } from '../describeInteraction';
import { ENTRY_ICONS } from '../entryIcons';
import { EnrollmentRow } from './EnrollmentRow';
import { OpenPrayers } from './OpenPrayers';
import { ValueRow } from './ValueRow';

/** Where the person stands: their steps, the last contact, the next task and open prayers. */
export function Status({ overview }: { overview: PersonOverview }) {
  const { t } = useTranslation('person');
  const today = useToday();
  const { enrollments, lastInteraction, nextTask, openPrayers } = overview;
  return (
    <View>
      {enrollments
        .filter(({ enrollment }) => enrollment.status === 'active')
        .map(detail => (
          <EnrollmentRow key={detail.enrollment.id} {...detail} />
        ))}
      <ValueRow
        icon={ClockIcon}
        label={t('lastContact')}
        value={
          lastInteraction
            ? `${formatDay(lastInteraction.occurredAt, today)} · ${describeInteraction(lastInteraction)}`
            : t('noContact')
        }
      />
      {nextTask && <NextTask task={nextTask} />}
      <OpenPrayers prayers={openPrayers} />
    </View>
  );
}

function NextTask({ task: { id, title, dueAt } }: { task: Task }) {
  const { t } = useTranslation('person');
  const today = useToday();
  const now = useCurrentMinute();
  const isOverdue = dueAt !== null && dueAt < now;
  const label = t(isOverdue ? 'overdueTask' : 'nextTask');
  return (
    <ValueRow
      icon={ENTRY_ICONS.task}
      label={dueAt === null ? label : `${label} · ${formatDayAndTime(dueAt, today)}`}
      color={isOverdue ? 'warning' : undefined}
      value={title}
      numberOfLines={2}
      onPress={() => router.navigate(hrefs.task(id))}
    />
  );
}
