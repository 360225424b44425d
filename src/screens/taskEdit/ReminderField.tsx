import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { NotificationsOffBanner } from '../../components/tasks/NotificationsOffBanner';
import {
  useReminderPermission,
  type ReminderPermission,
} from '../../components/tasks/useReminderPermission';
import { Banner } from '../../components/ui/Banner';
import { Flex } from '../../components/ui/Flex';
import { SelectField } from '../../components/ui/SelectField';
import { useCurrentMinute } from '../../hooks/useCurrentTime';
import { useMembers } from '../../hooks/useMembers';
import { useMembership } from '../../hooks/useWorkspace';
import { ExactAlarmsBanner } from './ExactAlarmsBanner';
import type { TaskForm } from './useTaskForm';

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;
const OFFSETS = [null, 0, 10, 30, HOUR_MINUTES, 2 * HOUR_MINUTES, DAY_MINUTES];

export function ReminderField({ form }: { form: TaskForm }) {
  const { t } = useTranslation('tasks');
  const { memberId } = useMembership();
  const permission = useReminderPermission();
  // Another client can have stored an offset that is not among the usual ones.
  const offsets = new Set([...OFFSETS, form.initialValues.reminderMinutesBefore]);
  const selectOffset = (minutes: number | null) => {
    form.setValue('reminderMinutesBefore', minutes);
    if (minutes !== null && form.values.assigneeId === memberId) permission.requestIfUndetermined();
  };
  return (
    <Flex gap="sm">
      <SelectField
        label={t('reminder.label')}
        options={[...offsets].map(value => ({ value, label: formatOffset(t, value) }))}
        value={form.values.reminderMinutesBefore}
        onChange={selectOffset}
      />
      <ReminderNotice form={form} permission={permission} />
    </Flex>
  );
}

/** Says why the reminder will not reach this phone, or not on time. */
function ReminderNotice({ form, permission }: { form: TaskForm; permission: ReminderPermission }) {
  const { t } = useTranslation('tasks');
  const { memberId } = useMembership();
  const { getAuthorName } = useMembers();
  const now = useCurrentMinute();
  const { assigneeId, dueAt, reminderMinutesBefore } = form.values;

  if (reminderMinutesBefore === null) return null;
  if (dueAt !== null && !dayjs(dueAt).subtract(reminderMinutesBefore, 'minute').isAfter(now)) {
    return <Banner message={t('reminder.passed')} />;
  }
  if (assigneeId !== memberId) {
    return <Banner message={t('reminder.forAssignee', { name: getAuthorName(assigneeId) })} />;
  }
  if (permission.isMissing) return <NotificationsOffBanner permission={permission} />;
  return <ExactAlarmsBanner />;
}

function formatOffset(t: TFunction<'tasks'>, minutes: number | null): string {
  if (minutes === null) return t('reminder.none');
  if (minutes === 0) return t('reminder.atDueTime');
  if (minutes % DAY_MINUTES === 0) return t('reminder.days', { count: minutes / DAY_MINUTES });
  if (minutes % HOUR_MINUTES === 0) return t('reminder.hours', { count: minutes / HOUR_MINUTES });
  return t('reminder.minutes', { count: minutes });
}
