import { useTranslation } from 'react-i18next';
import { setPrayerStatus } from '../../db/repositories/notes';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showSnackbar } from '../../stores/snackbarStore';
import { reportSave } from '../feedback';

interface PrayerActions {
  markAnswered: (noteId: string) => void;
  reopenPrayer: (noteId: string) => void;
}

export function usePrayerActions(): PrayerActions {
  const { t } = useTranslation(['prayers', 'common']);
  const workspace = useWorkspace();
  const reopenPrayer = (noteId: string) => reportSave(setPrayerStatus(workspace, noteId, 'open'));
  return {
    reopenPrayer,
    markAnswered: noteId =>
      reportSave(setPrayerStatus(workspace, noteId, 'answered'), () =>
        showSnackbar(t('markedAnswered'), {
          label: t('common:actions.undo'),
          onPress: () => reopenPrayer(noteId),
        }),
      ),
  };
}
