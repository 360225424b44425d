import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { useForm } from '../../../components/form/useForm';
import { buildTextSchema } from '../../../components/form/validation';
import { updatePerson } from '../../../db/repositories/people';
import { fieldLimits } from '../../../domain/fieldLimits.generated';
import { sanitizeOptionalText } from '../../../domain/text';
import { useWorkspace } from '../../../hooks/useWorkspace';

interface PinnedNoteSheetProps {
  personId: string;
  initialText: string;
  onClose: () => void;
}

const schema = object({ text: buildTextSchema(fieldLimits.PersonRow.pinnedNote) });

export function PinnedNoteSheet({ personId, initialText, onClose }: PinnedNoteSheetProps) {
  const { t } = useTranslation(['person', 'common']);
  const workspace = useWorkspace();
  const form = useForm({
    schema,
    initialValues: { text: initialText },
    async onSubmit({ text }) {
      // Saving unedited text would undo a teammate's edit that has arrived since the form opened.
      if (text === initialText) return;
      await updatePerson(workspace, personId, { pinnedNote: sanitizeOptionalText(text) });
    },
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('pinnedNote.title')} form={form} onClose={onClose}>
      <FormTextField
        form={form}
        name="text"
        label={t('common:fields.pinnedNote')}
        hint={t('pinnedNote.hint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
