/** Network faults for `FakeNetwork.interceptor`. */
import type { Interceptor } from '../../dev/adapters/network';
import type { ApiSchemas } from '../services/api/types';
import type { TestDevice } from './TestDevice';

export const PUSH_PATH = '/sync/push';
export const PULL_PATH = '/sync/pull';

export function interceptPath(path: string, interceptor: Interceptor): Interceptor {
  return (request, forward) =>
    new URL(request.url).pathname === path ? interceptor(request, forward) : forward();
}

export function loseRequest(path: string): Interceptor {
  return interceptPath(path, () => Promise.reject(new Error('fetch failed: request lost')));
}

export function loseResponse(path: string): Interceptor {
  return runBeforeResponse(path, () => Promise.reject(new Error('fetch failed: response lost')));
}

export function duplicateRequest(path: string): Interceptor {
  return interceptPath(path, async (_request, forward) => {
    await (await forward()).text();
    return forward();
  });
}

/** Forwards the first `count` requests, and loses the others. */
export function loseRequestsAfter(path: string, count: number): Interceptor {
  let requestCount = 0;
  return interceptPath(path, (request, forward) => {
    requestCount += 1;
    return requestCount <= count ? forward() : loseRequest(path)(request, forward);
  });
}

/** Answers every request, whatever its path, with an error of the API. */
export function answerWithError(status: number, code: string): Interceptor {
  return async () => Response.json({ code }, { status });
}

export function rejectMutations(statusCode: number, errorCode: string): Interceptor {
  return interceptPath(PUSH_PATH, async request => {
    const { mutations } = (await request.json()) as ApiSchemas['PushRequest'];
    const results = mutations.map(({ id }) => ({ id, statusCode, errorCode }));
    return Response.json({ results, serverTime: new Date().toISOString() });
  });
}

/** Runs `operation` after the server has answered, and before the device receives the answer. */
export function runBeforeResponse(path: string, operation: () => unknown): Interceptor {
  return interceptPath(path, async (_request, forward) => {
    const response = await forward();
    const body = await response.text();
    await operation();
    return new Response(body, { status: response.status });
  });
}

/** Runs one sync cycle through `interceptor`, and returns whether it completed. */
export async function synchronizeWith(
  device: TestDevice,
  interceptor: Interceptor,
): Promise<boolean> {
  const { network } = device.adapters;
  network.interceptor = interceptor;
  const isComplete = await device.synchronize();
  network.interceptor = null;
  return isComplete;
}

/** Returns a list that receives the path of each further request of `device`. */
export function recordRequestPaths(device: TestDevice): string[] {
  const paths: string[] = [];
  device.adapters.network.interceptor = (request, forward) => {
    paths.push(new URL(request.url).pathname);
    return forward();
  };
  return paths;
}
