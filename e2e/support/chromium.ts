import { existsSync } from 'node:fs';
import path from 'node:path';
import { exitWithMessage, loadEnvironmentFile } from '../../dev/scripts/environment';

/** Returns CHROMIUM_PATH, or the `chromium` on PATH. */
export function findChromium(): string {
  loadEnvironmentFile();
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.map(directory => path.join(directory, 'chromium'));
  return (
    process.env.CHROMIUM_PATH ??
    candidates.find(existsSync) ??
    exitWithMessage('Install Chromium, or set CHROMIUM_PATH in .env to a Chrome executable.')
  );
}
