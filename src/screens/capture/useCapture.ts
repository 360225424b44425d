import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useForm } from '../../components/form/useForm';
import {
  buildPersonValues,
  parsePersonValues,
  personFieldSchemas,
} from '../../components/people/personForm';
import { personByPhoneQuery, type PersonSummary } from '../../db/queries/people';
import type { PipelineWithSteps } from '../../db/queries/pipelines';
import { capturePerson } from '../../db/repositories/people';
import { formatFullName } from '../../domain/names';
import { useDeviceRegion } from '../../hooks/useDeviceRegion';
import { useWorkspace } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { navigateBack } from '../../navigation/navigateBack';
import { showSnackbar } from '../../stores/snackbarStore';

type Destination = 'previousScreen' | 'personEdit';

const schema = object(personFieldSchemas);

export function useCapture(pipelines: PipelineWithSteps[], lastPipelineId: string | null) {
  const { t } = useTranslation(['capture', 'common']);
  const workspace = useWorkspace();
  const deviceRegion = useDeviceRegion();
  const [duplicate, setDuplicate] = useState<PersonSummary | null>(null);
  const confirmedPhone = useRef<string | null>(null);
  const destination = useRef<Destination>('previousScreen');
  // A step that a pull archives while the form is open is not found, so it is deselected.
  const findStep = (stepId: string | null) =>
    pipelines.flatMap(pipeline => pipeline.steps).find(({ id }) => id === stepId);

  const form = useForm({
    schema,
    initialValues: {
      ...buildPersonValues(deviceRegion),
      stepId: pipelines.find(({ id }) => id === lastPipelineId)?.steps[0]?.id ?? null,
    },
    async onSubmit(values) {
      const person = parsePersonValues(values);
      if (person.phone !== null && person.phone !== confirmedPhone.current) {
        const match = await workspace.database.runQuery(personByPhoneQuery, person.phone);
        setDuplicate(match);
        if (match) return false;
      }
      return { ...person, id: await capturePerson(workspace, person, findStep(values.stepId)) };
    },
    onSaved(person) {
      const message = t('saved', { name: formatFullName(person) });
      if (destination.current === 'personEdit') {
        router.replace(hrefs.personEdit(person.id));
        showSnackbar(message);
      } else {
        navigateBack();
        showSnackbar(message, {
          label: t('common:actions.open'),
          onPress: () => router.push(hrefs.person(person.id)),
        });
      }
    },
  });

  const submitForm = (nextDestination: Destination) => {
    destination.current = nextDestination;
    form.submit();
  };

  return {
    form: { ...form, submit: () => submitForm('previousScreen') },
    step: findStep(form.values.stepId),
    duplicate,
    addDetails: () => submitForm('personEdit'),
    closeDuplicate: () => setDuplicate(null),
    createDuplicate: () => {
      confirmedPhone.current = duplicate?.phone ?? null;
      setDuplicate(null);
      form.submit();
    },
  };
}
