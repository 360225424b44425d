import { t } from 'i18next';
import { MissingRowError } from '../db/action';
import { ApiError, NetworkError } from '../services/api/errors';
import messages from './locales/en/errors.json';

export function translateErrorCode(code: string): string {
  return code in messages.codes
    ? t(`codes.${code as keyof typeof messages.codes}`, { ns: 'errors' })
    : t('server', { ns: 'errors' });
}

/** Returns why a request or a local write failed, in the member's language. */
export function translateError(error: unknown): string {
  if (error instanceof ApiError) return translateErrorCode(error.code);
  if (error instanceof MissingRowError) return translateErrorCode('not_found');
  return t(error instanceof NetworkError ? 'offline' : 'saveFailed', { ns: 'errors' });
}
