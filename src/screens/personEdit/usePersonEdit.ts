import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm, type Form } from '../../components/form/useForm';
import { updatePerson } from '../../db/repositories/people';
import type { Person } from '../../db/tables';
import { useDeviceRegion } from '../../hooks/useDeviceRegion';
import { useWorkspace } from '../../hooks/useWorkspace';
import { navigateBack } from '../../navigation/navigateBack';
import { showSnackbar } from '../../stores/snackbarStore';
import { buildEditSchema, buildEditValues, pickEditedFields, type EditValues } from './editForm';

export function usePersonEdit(person: Person): Form<EditValues> {
  const { t } = useTranslation('people');
  const workspace = useWorkspace();
  const deviceRegion = useDeviceRegion();
  const [initialValues] = useState(() => buildEditValues(deviceRegion, person));
  return useForm({
    initialValues,
    schema: buildEditSchema(initialValues),
    onSubmit: values => updatePerson(workspace, person.id, pickEditedFields(initialValues, values)),
    onSaved() {
      navigateBack();
      showSnackbar(t('edit.saved'));
    },
  });
}
