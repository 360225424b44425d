import { useTranslation } from 'react-i18next';
import { reportSave } from '../../../components/feedback';
import { Dialog } from '../../../components/ui/Dialog';
import type { TimelineEntry } from '../../../db/queries/timeline';
import { retractNote } from '../../../db/repositories/notes';
import { retractVoiceNote } from '../../../db/repositories/voiceNotes';
import { useWorkspace } from '../../../hooks/useWorkspace';

export type RetractableEntry = Extract<TimelineEntry, { table: 'notes' | 'voiceNotes' }>;

interface RetractDialogProps {
  entry: RetractableEntry;
  onClose: () => void;
}

export function RetractDialog({ entry, onClose }: RetractDialogProps) {
  const { t } = useTranslation('person');
  const workspace = useWorkspace();
  const retractEntry = entry.table === 'notes' ? retractNote : retractVoiceNote;
  return (
    <Dialog
      title={t('retract.title')}
      message={t('retract.message')}
      confirmLabel={t('retract.confirm')}
      destructive
      onConfirm={() => reportSave(retractEntry(workspace, entry.id))}
      onClose={onClose}
    />
  );
}
