import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonPickerSheet } from '../../components/people/PersonPickerSheet';
import { PickerField } from '../../components/ui/PickerField';
import { formatFullName } from '../../domain/names';
import { OptionalField } from './OptionalField';
import type { TaskForm } from './useTaskForm';

export function PersonField({ form }: { form: TaskForm }) {
  const { t } = useTranslation(['tasks', 'common']);
  const [isPicking, setIsPicking] = useState(false);
  const { person } = form.values;
  const clearPerson = () => form.setValue('person', null);
  return (
    <OptionalField
      clearAction={person !== null && { label: t('form.clearPerson'), onPress: clearPerson }}
    >
      <PickerField
        label={t('form.person')}
        valueText={person ? formatFullName(person) : undefined}
        placeholder={t('common:actions.choose')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PersonPickerSheet
          onSelect={selected => form.setValue('person', selected)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </OptionalField>
  );
}
