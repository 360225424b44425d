import type { MediaFile, Upload } from '../../db/queries/mediaFiles';
import { ApiError } from '../api/errors';

const MINUTE_MS = 60_000;
const FIRST_RETRY_DELAYS_MS = [1, 5, 30].map(minutes => minutes * MINUTE_MS);
export const MAX_RETRY_DELAY_MS = 60 * MINUTE_MS;

/** The 4xx statuses after which the same request can succeed. */
const TRANSIENT_STATUS_CODES = [401, 408, 429];

function isPermanentError(error: unknown): boolean {
  if (!(error instanceof ApiError) || TRANSIENT_STATUS_CODES.includes(error.statusCode)) {
    return false;
  }
  return error.statusCode >= 400 && error.statusCode < 500;
}

/** Returns the columns of `file` after an attempt that failed with `error` at the time `now`. */
export function buildFailure(file: MediaFile, error: unknown, now: Date): Partial<MediaFile> {
  const delayMs = FIRST_RETRY_DELAYS_MS[file.attemptCount] ?? MAX_RETRY_DELAY_MS;
  return {
    uploadState: 'failed',
    attemptCount: file.attemptCount + 1,
    nextAttemptAt: isPermanentError(error) ? null : new Date(now.getTime() + delayMs).toISOString(),
    errorCode: error instanceof ApiError ? error.code : 'interrupted',
  };
}

/** Returns when `upload` is due in epoch milliseconds, or Infinity if time alone never makes it so. */
export function getDueTimeMs(upload: Upload): number {
  if (upload.draft || upload.dependencies.length > 0) return Infinity;
  if (upload.uploadState !== 'failed') return 0;
  return upload.nextAttemptAt === null ? Infinity : Date.parse(upload.nextAttemptAt);
}

/** Returns why the server lacks the file, or null if the upload is only waiting or running. */
export function findFailureCode(upload: Upload): string | null {
  const rejection = upload.dependencies.find(({ status }) => status === 'rejected');
  return rejection?.errorCode ?? (upload.uploadState === 'failed' ? upload.errorCode : null);
}
