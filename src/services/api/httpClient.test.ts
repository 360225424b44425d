import { ApiError, NetworkError } from './errors';
import { HttpClient } from './httpClient';

function requestMembership(fetch, options = {}) {
  const adapters = { device: { getLanguageTags: () => ['en-US'] }, network: { fetch } };
  return new HttpClient('https://api.test', adapters).request(client => client.GET('/me'), options);
}

function hangBeforeHeaders(_request, signal) {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(new Error('fetch failed: aborted')));
  });
}

async function hangInBody(request, signal) {
  return new Response(new ReadableStream({ pull: () => hangBeforeHeaders(request, signal) }));
}

afterEach(() => void jest.useRealTimers());

test.each([
  ['before its headers', hangBeforeHeaders],
  ['in its body', hangInBody],
])('a response that hangs %s times out by default', async (_name, fetch) => {
  jest.useFakeTimers();
  const result = requestMembership(fetch).catch(error => error);

  await jest.runAllTimersAsync();

  expect(await result).toBeInstanceOf(NetworkError);
});

test('the caller’s signal aborts a request', async () => {
  const controller = new AbortController();
  const result = requestMembership(hangBeforeHeaders, { signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toThrow(NetworkError);
});

test('an error body of the API becomes an ApiError', async () => {
  const result = requestMembership(async () =>
    Response.json({ code: 'forbidden' }, { status: 403 }),
  );

  await expect(result).rejects.toEqual(new ApiError(403, 'forbidden'));
});

test.each([
  [200, '<html>Accept the terms</html>'],
  [200, ''],
  [401, '<html>Log in to the Wi-Fi</html>'],
  [502, '{"error":"bad gateway"}'],
])('the status %i with the body "%s" is a NetworkError', async (status, body) => {
  const result = requestMembership(async () => new Response(body, { status }));

  await expect(result).rejects.toThrow(NetworkError);
});
