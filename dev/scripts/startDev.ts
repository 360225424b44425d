/** Prepares the development database, then runs the API, Metro for the phone and the preview. */
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import {
  exitWithMessage,
  getPythonPath,
  loadEnvironmentFile,
  SERVER_DIRECTORY,
} from './environment';

const MIN_NODE_VERSION = 24;
const PORTS = { api: 8000, metro: 8081, preview: 8082 };
const LOOPBACK_HOST = '127.0.0.1';

async function requireFreePort(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening').catch(() =>
    exitWithMessage(`Stop the program that is using port ${port}.`),
  );
  await once(server.close(), 'close');
}

async function startDev(): Promise<void> {
  if (Number.parseInt(process.versions.node) < MIN_NODE_VERSION) {
    exitWithMessage(
      `Install Node ${MIN_NODE_VERSION} or newer (this is ${process.version}), then run npm ci again.`,
    );
  }
  loadEnvironmentFile();
  const pythonPath = getPythonPath();
  for (const port of Object.values(PORTS)) await requireFreePort(port);

  const preparation = spawnSync(pythonPath, ['-m', 'dev.prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (preparation.status !== 0) process.exit(1);

  const lanHost = process.env.DEV_HOST;
  const host = lanHost || LOOPBACK_HOST;
  const apiUrl = `http://${host}:${PORTS.api}`;
  console.log(`
Browser preview  http://localhost:${PORTS.preview}
Web console      http://localhost:${PORTS.api}/console
API              ${apiUrl}
Metro (phone)    http://${lanHost || 'localhost'}:${PORTS.metro}
`);

  const env = {
    EXPO_PUBLIC_API_BASE_URL: apiUrl,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const { concurrently } = await import('concurrently');
  const { result } = concurrently(
    [
      {
        name: 'api',
        cwd: SERVER_DIRECTORY,
        command: `.venv/bin/python -m uvicorn dev.app:create_dev_app --factory --reload --reload-dir alongside --no-access-log --host ${lanHost ? '0.0.0.0' : host} --port ${PORTS.api}`,
      },
      {
        name: 'metro',
        env: { ...env, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
        command: `expo start --dev-client --host ${lanHost ? 'lan' : 'localhost'} --port ${PORTS.metro}`,
      },
      { name: 'preview', env, command: `expo start dev --host localhost --port ${PORTS.preview}` },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => process.exit(1));
}

void startDev();
