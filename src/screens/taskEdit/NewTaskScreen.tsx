import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { personQuery, type PersonSummary } from '../../db/queries/people';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useOptionalRouteParameter } from '../../navigation/useRouteParameter';
import { TaskFields } from './TaskFields';
import { useTaskForm } from './useTaskForm';

export function NewTaskScreen() {
  const person = useLocalQuery(personQuery, useOptionalRouteParameter('personId') ?? '');
  if (person.data === undefined) return <LoadingScreen queries={[person]} />;
  return <NewTaskForm person={person.data} />;
}

function NewTaskForm({ person }: { person: PersonSummary | null }) {
  const { t } = useTranslation('tasks');
  const form = useTaskForm(null, person);
  return (
    <FormScreen title={t('new')} form={form}>
      <TaskFields form={form} />
    </FormScreen>
  );
}
