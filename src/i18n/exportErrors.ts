import { t } from 'i18next';
import { MissingRowError } from '../db/action';
import { IncompleteDownloadError } from '../services/export/shareExport';
import { translateError } from './errors';

/** Returns why an export failed, in the member's language. */
export function translateExportError(error: unknown): string {
  if (error instanceof MissingRowError) return translateError(error);
  return t(error instanceof IncompleteDownloadError ? 'incomplete' : 'failed', { ns: 'export' });
}
