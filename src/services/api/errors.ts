/** The server was not reached: no connection, a timeout, or an answer from something else. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** The server answered with an error body. The app translates `code` and never shows `message`. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly statusCode: number,
    readonly code: string,
  ) {
    super(`the server answered ${statusCode} ${code}`);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Converts a failed response. One without the API's `code` is from a proxy or a captive portal. */
export function buildResponseError(statusCode: number, body: unknown): ApiError | NetworkError {
  const code = (body as { code?: unknown } | null | undefined)?.code;
  return typeof code === 'string'
    ? new ApiError(statusCode, code)
    : new NetworkError(`the response with status ${statusCode} is not from the API`);
}
