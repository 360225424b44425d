import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useForm } from '../../components/form/useForm';
import {
  buildRequiredTextSchema,
  buildTextSchema,
  phoneSchema,
  trimToNull,
} from '../../components/form/validation';
import { personByPhoneQuery, type PersonSummary } from '../../db/queries/people';
import type { StepReference } from '../../db/repositories/enrollments';
import { capturePerson } from '../../db/repositories/people';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { formatFullName } from '../../domain/names';
import { normalizePhoneNumber, parseRegion } from '../../domain/phoneNumbers';
import { useWorkspace } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { navigateBack } from '../../navigation/navigateBack';
import { showSnackbar } from '../../stores/snackbarStore';

const schema = object({
  firstName: buildRequiredTextSchema(fieldLimits.PersonRow.firstName),
  lastName: buildTextSchema(fieldLimits.PersonRow.lastName),
  phone: phoneSchema,
  socialHandle: buildTextSchema(fieldLimits.PersonRow.socialHandle),
  pinnedNote: buildTextSchema(fieldLimits.PersonRow.pinnedNote),
});

export function useCapture(initialStep: StepReference | undefined) {
  const { t } = useTranslation(['capture', 'common']);
  const workspace = useWorkspace();
  const [duplicate, setDuplicate] = useState<PersonSummary | null>(null);
  const confirmedPhone = useRef<string | null>(null);

  const form = useForm({
    schema,
    initialValues: {
      firstName: '',
      lastName: '',
      phone: '',
      phoneRegion: parseRegion(workspace.adapters.device.getRegionCode()),
      socialHandle: '',
      pinnedNote: '',
      step: initialStep,
    },
    async onSubmit(values) {
      const phone = normalizePhoneNumber(values.phone, values.phoneRegion);
      if (phone !== null && phone !== confirmedPhone.current) {
        const match = await workspace.database.runQuery(personByPhoneQuery, phone);
        setDuplicate(match);
        if (match) return false;
      }
      const person = {
        firstName: values.firstName.trim(),
        lastName: trimToNull(values.lastName),
        phone,
        socialHandle: trimToNull(values.socialHandle),
        pinnedNote: trimToNull(values.pinnedNote),
      };
      return { ...person, id: await capturePerson(workspace, person, values.step) };
    },
    onSaved(person) {
      navigateBack();
      showSnackbar(t('saved', { name: formatFullName(person) }), {
        label: t('common:actions.open'),
        onPress: () => router.push(hrefs.person(person.id)),
      });
    },
  });

  return {
    form,
    duplicate,
    closeDuplicate: () => setDuplicate(null),
    createDuplicate: () => {
      confirmedPhone.current = duplicate?.phone ?? null;
      setDuplicate(null);
      form.submit();
    },
  };
}
