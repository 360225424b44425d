import { useState } from 'react';
import { useWorkspace } from '../../hooks/useWorkspace';
import { translateExportError } from '../../i18n/exportErrors';
import { shareChurchExport, type ExportFormat } from '../../services/export/shareExport';
import { showSnackbar } from '../../stores/snackbarStore';

export function useExport() {
  const workspace = useWorkspace();
  const [activeFormat, setActiveFormat] = useState<ExportFormat | null>(null);
  return {
    /** Set until the share sheet closes, because Android rejects a second one. */
    activeFormat,
    startExport: (format: ExportFormat) => {
      setActiveFormat(format);
      shareChurchExport(workspace, format)
        .catch((error: unknown) => showSnackbar(translateExportError(error)))
        .finally(() => setActiveFormat(null));
    },
  };
}
