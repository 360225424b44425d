import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { ContactAttempt } from '../../db/queries/interactions';
import { saveOutcome } from '../../db/repositories/interactions';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { sanitizeOptionalText } from '../../domain/text';
import { useToday } from '../../hooks/useCurrentTime';
import { useWorkspace } from '../../hooks/useWorkspace';
import { formatDate } from '../../i18n/dates';
import { hrefs } from '../../navigation/hrefs';
import { showSnackbar } from '../../stores/snackbarStore';
import { useForm } from '../form/useForm';
import { buildTextSchema } from '../form/validation';

const FOLLOW_UP_HOUR = 10;

const schema = object({ summary: buildTextSchema(fieldLimits.InteractionRow.summary) });

export function useOutcomeForm({ interaction, person }: ContactAttempt, onClose: () => void) {
  const { t } = useTranslation(['followUp', 'common']);
  const workspace = useWorkspace();
  const today = useToday();
  // The button that submits the form sets this, so it is not one of the form's values.
  const followUpDueAt = useRef<string | null>(null);
  const title = t(interaction.type === 'call' ? 'taskTitle.call' : 'taskTitle.message', {
    name: person.firstName,
  });

  const form = useForm({
    schema,
    initialValues: { callOutcome: interaction.callOutcome, summary: '' },
    async onSubmit({ callOutcome, summary }) {
      const dueAt = followUpDueAt.current;
      const outcome = { callOutcome, summary: sanitizeOptionalText(summary) };
      const followUp = dueAt === null ? undefined : { title, dueAt, reminderMinutesBefore: 0 };
      return { dueAt, taskId: await saveOutcome(workspace, interaction, outcome, followUp) };
    },
    onSaved({ dueAt, taskId }) {
      onClose();
      if (dueAt === null || taskId === null) return;
      showSnackbar(t('followUpSaved', { date: formatDate(dueAt, today) }), {
        label: t('common:actions.edit'),
        onPress: () => router.push(hrefs.task(taskId)),
      });
    },
  });

  const submitForm = (dueAt: string | null) => {
    followUpDueAt.current = dueAt;
    form.submit();
  };
  return {
    form: { ...form, submit: () => submitForm(null) },
    submitWithFollowUp: (dayCount: number) =>
      submitForm(dayjs(today).add(dayCount, 'day').hour(FOLLOW_UP_HOUR).toISOString()),
  };
}
