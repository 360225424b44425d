import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { AssigneeField } from './AssigneeField';
import { CalendarExportField } from './CalendarExportField';
import { DueFields } from './DueFields';
import { PersonField } from './PersonField';
import { ReminderField } from './ReminderField';
import type { TaskForm } from './useTaskForm';

export function TaskFields({ form }: { form: TaskForm }) {
  const { t } = useTranslation('tasks');
  return (
    <>
      <FormTextField
        form={form}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        autoFocus={form.initialValues.title === ''}
        // A long title wraps, and the return key still ends the input.
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={{ minHeight: 0 }}
      />
      <PersonField form={form} />
      <DueFields form={form} />
      <ReminderField form={form} />
      <AssigneeField form={form} />
      <CalendarExportField form={form} />
    </>
  );
}
