import { OutcomeSheet } from '../../../components/followUp/OutcomeSheet';
import type { ContactAttempt } from '../../../db/queries/interactions';
import type { Note } from '../../../db/tables';
import { InteractionSheet } from './InteractionSheet';
import { NoteSheet } from './NoteSheet';
import { PinnedNoteSheet } from './PinnedNoteSheet';

/** A form, with a copy of the data that it opens on. */
export type PersonForm =
  | { name: 'note'; kind: Note['kind'] }
  | { name: 'interaction' }
  | { name: 'outcome'; attempt: ContactAttempt }
  | { name: 'pinnedNote'; text: string };

export interface OpenFormProps {
  onOpenForm: (form: PersonForm) => void;
}

interface PersonFormSheetProps {
  form: PersonForm;
  personId: string;
  onClose: () => void;
}

export function PersonFormSheet({ form, personId, onClose }: PersonFormSheetProps) {
  switch (form.name) {
    case 'note':
      return <NoteSheet personId={personId} initialKind={form.kind} onClose={onClose} />;
    case 'interaction':
      return <InteractionSheet personId={personId} onClose={onClose} />;
    case 'outcome':
      return <OutcomeSheet {...form.attempt} onClose={onClose} />;
    case 'pinnedNote':
      return <PinnedNoteSheet personId={personId} initialText={form.text} onClose={onClose} />;
  }
}
