/** Controls server/dev/throwaway_server.py, the real server on a throwaway database. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { SyncedRow, WritableTableName } from '../src/db/tables';
import type { Role } from '../src/domain/membership';
import type { ApiSchemas, Tokens } from '../src/services/api/types';
import { getPythonPath, loadEnvironmentFile, SERVER_DIRECTORY } from './scripts/environment';

export interface TestServer {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
}

export interface Login {
  churchId: string;
  memberId: string;
  email: string;
  password: string;
  tokens: Tokens;
}

export interface ServerProcess extends TestServer {
  /** Resolves with the signal that ended the process, or with null after a normal exit. */
  exitSignal: Promise<string | null>;
  stop: () => Promise<void>;
}

/** Starts the server for this process and its workers, and returns the function that stops it. */
export async function startTestServer(): Promise<() => Promise<void>> {
  loadEnvironmentFile();
  const { url, databaseUrl, mediaDirectory, stop } = await startServerProcess([]);
  process.env.TEST_SERVER = JSON.stringify({ url, databaseUrl, mediaDirectory });
  return stop;
}

/** Starts another process on the test server's database and media directory, with its own port. */
export function startServerWorker(): Promise<ServerProcess> {
  const { databaseUrl, mediaDirectory } = getTestServer();
  return startServerProcess([databaseUrl, mediaDirectory]);
}

async function startServerProcess(serverArguments: string[]): Promise<ServerProcess> {
  const child = spawn(getPythonPath(), ['-m', 'dev.throwaway_server', ...serverArguments], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitSignal = once(child, 'exit').then(() => child.signalCode);
  for await (const line of createInterface(child.stdout)) {
    return {
      ...(JSON.parse(line) as TestServer),
      exitSignal,
      async stop() {
        child.stdin.end();
        await exitSignal;
      },
    };
  }
  throw new Error('the test server did not start; check that DATABASE_URL reaches PostgreSQL');
}

export function getTestServer(): TestServer {
  return JSON.parse(String(process.env.TEST_SERVER)) as TestServer;
}

/** Sends a JSON request, signed in as `login` unless that is null. */
export function sendRequest(
  login: Login | null,
  method: string,
  path: string,
  body?: object,
): Promise<Response> {
  return fetch(`${getTestServer().url}${path}`, {
    method,
    body: JSON.stringify(body),
    headers: {
      'Content-Type': 'application/json',
      ...(login && { Authorization: `Bearer ${login.tokens.accessToken}` }),
    },
  });
}

/** Like `sendRequest`, but returns the body and throws unless the request succeeds. */
export async function requestJson<Body>(...request: Parameters<typeof sendRequest>): Promise<Body> {
  const response = await sendRequest(...request);
  const text = await response.text();
  if (!response.ok) throw new Error(`${response.url} answered ${response.status} ${text}`);
  return JSON.parse(text || 'null') as Body;
}

/** Creates a member in the church of `teammate`, or in a new church. */
export function createLogin(
  role: Role,
  teammate?: Login,
  displayName = `Test ${role}`,
): Promise<Login> {
  return requestJson(null, 'POST', '/dev/logins', {
    role,
    displayName,
    churchId: teammate?.churchId,
  });
}

/** Pushes one mutation for each of `rows` as `login`, and throws if any is rejected. */
export async function pushRows<Name extends WritableTableName>(
  login: Login,
  op: ApiSchemas['Mutation']['op'],
  table: Name,
  rows: Partial<SyncedRow<Name>>[],
): Promise<void> {
  const clientTime = new Date().toISOString();
  const mutations = rows.map(fields => ({
    id: crypto.randomUUID(),
    table,
    op,
    fields,
    clientTime,
  }));
  const { results } = await requestJson<ApiSchemas['PushResponse']>(login, 'POST', '/sync/push', {
    mutations,
  });
  const rejection = results.find(result => result.statusCode !== 200);
  if (rejection) throw new Error(`the push to ${table} was rejected: ${rejection.message}`);
}
