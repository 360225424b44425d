import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { useForm } from '../../../components/form/useForm';
import { buildRequiredTextSchema } from '../../../components/form/validation';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { addNote } from '../../../db/repositories/notes';
import type { Note } from '../../../db/tables';
import { fieldLimits } from '../../../domain/fieldLimits.generated';
import { sanitizeText } from '../../../domain/text';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { showSnackbar } from '../../../stores/snackbarStore';
import { RemovedPersonBanner } from './RemovedPersonBanner';

interface NoteSheetProps {
  personId: string;
  initialKind: Note['kind'];
  onClose: () => void;
}

const NOTE_KINDS = ['note', 'comment', 'prayer'] as const;

const schema = object({
  text: buildRequiredTextSchema(fieldLimits.NoteRow.text),
});

export function NoteSheet({ personId, initialKind, onClose }: NoteSheetProps) {
  const { t } = useTranslation('person');
  const workspace = useWorkspace();
  // Not a form value: a change of kind alone is no input worth a confirmation to discard.
  const [kind, setKind] = useState(initialKind);
  const form = useForm({
    schema,
    initialValues: { text: '' },
    onSubmit: ({ text }) => addNote(workspace, { personId, kind, text: sanitizeText(text) }),
    onSaved() {
      onClose();
      showSnackbar(t('entrySaved'));
    },
  });
  return (
    <FormSheet title={t(`add.${kind}`)} form={form} onClose={onClose}>
      <RemovedPersonBanner personId={personId} />
      <SegmentedControl
        label={t('entryKind')}
        options={NOTE_KINDS.map(value => ({ value, label: t(`noteTabs.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <FormTextField form={form} name="text" label={t(`kinds.${kind}`)} multiline autoFocus />
    </FormSheet>
  );
}
