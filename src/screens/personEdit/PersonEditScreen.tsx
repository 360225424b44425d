import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { PhotoEditor } from '../../components/media/PhotoEditor';
import { PersonFields } from '../../components/people/PersonFields';
import { Banner } from '../../components/ui/Banner';
import {
  classificationsQuery,
  type ClassificationsByTable,
} from '../../db/queries/classifications';
import { personQuery } from '../../db/queries/people';
import type { Person } from '../../db/tables';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useRouteParameter } from '../../navigation/useRouteParameter';
import { ClassificationFields } from './ClassificationFields';
import { usePersonEdit } from './usePersonEdit';

interface PersonEditFormProps {
  person: Person;
  /** Whether a pull has removed `person` from this device since the form opened. */
  isRemoved: boolean;
  classifications: ClassificationsByTable;
}

export function PersonEditScreen() {
  const { t } = useTranslation('person');
  const storedPerson = useLocalQuery(personQuery, useRouteParameter('personId'));
  const classifications = useLocalQuery(classificationsQuery);
  const person = useRetainedValue(storedPerson.data);

  if (person === undefined || !classifications.data)
    return <LoadingScreen queries={[storedPerson, classifications]} />;
  if (person === null) return <MissingScreen title={t('missingTitle')} />;
  return (
    <PersonEditForm
      key={person.id}
      person={person}
      isRemoved={storedPerson.data === null}
      classifications={classifications.data}
    />
  );
}

function PersonEditForm({ person, isRemoved, classifications }: PersonEditFormProps) {
  const { t } = useTranslation(['people', 'person', 'common']);
  const form = usePersonEdit(person);

  if (isRemoved && !form.hasUnsavedInput) return <MissingScreen title={t('person:missingTitle')} />;
  return (
    <FormScreen title={t('edit.title')} form={form}>
      {isRemoved ? (
        <Banner tone="warning" message={t('edit.removed')} />
      ) : (
        <PhotoEditor person={person} />
      )}
      <PersonFields form={form} showsEmail />
      <ClassificationFields form={form} classifications={classifications} />
    </FormScreen>
  );
}
