import type { MediaFile } from '../../db/queries/mediaFiles';
import { ApiError, buildResponseError, NetworkError } from '../api/errors';
import type { ApiSchemas } from '../api/types';
import type { ServiceContext } from '../serviceContext';

const DOWNLOAD_TIMEOUT_MS = 300_000;

/** iOS selects an audio decoder by the file's extension. Other subtypes are their own extension. */
const EXTENSIONS_BY_SUBTYPE: Partial<Record<string, string>> = { mp4: 'm4a', mpeg: 'mp3' };

/** Uploads the file at `path` and returns its key, or throws `ApiError` or `NetworkError`. */
export function uploadMedia(
  { adapters, api }: ServiceContext,
  { id, kind, personId }: MediaFile,
  path: string,
  signal: AbortSignal,
): Promise<string> {
  return api.runWithAccessToken(async accessToken => {
    const response = await adapters.files
      .uploadFile(path, {
        url: `${api.baseUrl}/media`,
        headers: { Authorization: `Bearer ${accessToken}` },
        fields: { id, kind, personId },
        signal,
      })
      .catch((cause: unknown) => {
        throw new NetworkError('the upload received no response', { cause });
      });
    // A reverse proxy's own size limit answers without the API's error body.
    if (response.status === 413) throw new ApiError(413, 'too_large');
    const body = parseUploadResponse(response.body);
    if (!body?.mediaKey) throw buildResponseError(response.status, body);
    return body.mediaKey;
  });
}

function parseUploadResponse(text: string): Partial<ApiSchemas['UploadResponse']> | null {
  try {
    return JSON.parse(text) as Partial<ApiSchemas['UploadResponse']>;
  } catch {
    return null;
  }
}

/** Returns the content of the file `key`, or throws `ApiError` or `NetworkError`. */
export async function downloadMedia(
  { api }: ServiceContext,
  key: string,
): Promise<{ content: Uint8Array; extension: string }> {
  const { data, response } = await api.request(async client => {
    const result = await client.GET('/media/{key}', {
      params: { path: { key } },
      parseAs: 'arrayBuffer',
    });
    return { ...result, data: result };
  }, DOWNLOAD_TIMEOUT_MS);

  const contentType = response.headers.get('Content-Type') ?? '';
  const subtype = /^(?:audio|image)\/(?:x-)?(\w+)/.exec(contentType)?.[1];
  if (!data || !subtype) {
    throw new NetworkError(`Content-Type must be audio or an image, received "${contentType}"`);
  }
  return { content: new Uint8Array(data), extension: EXTENSIONS_BY_SUBTYPE[subtype] ?? subtype };
}
