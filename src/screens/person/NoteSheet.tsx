import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { useForm } from '../../components/form/useForm';
import { buildRequiredTextSchema } from '../../components/form/validation';
import { addNote } from '../../db/repositories/notes';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { useWorkspace } from '../../hooks/useWorkspace';

const schema = object({ text: buildRequiredTextSchema(fieldLimits.NoteRow.text) });

export function NoteSheet({ personId, onClose }: { personId: string; onClose: () => void }) {
  const { t } = useTranslation('person');
  const workspace = useWorkspace();
  const form = useForm({
    schema,
    initialValues: { text: '' },
    onSubmit: ({ text }) => addNote(workspace, { personId, kind: 'note', text: text.trim() }),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('addNote')} form={form} onClose={onClose}>
      <FormTextField form={form} name="text" label={t('note')} multiline autoFocus />
    </FormSheet>
  );
}
