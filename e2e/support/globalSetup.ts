import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { requestJson, startTestServer } from '../../dev/testServer';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Builds and serves the preview, and starts the real server with the sample church. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  if (!process.env.SKIP_PREVIEW_BUILD) {
    execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  }
  const previewServer = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true }));
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  const stopTestServer = await startTestServer();
  await requestJson(null, 'POST', '/dev/seed');
  return async () => {
    previewServer.close();
    await stopTestServer();
  };
}
