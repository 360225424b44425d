import { existsSync } from 'node:fs';
import path from 'node:path';
import { exitWithMessage, loadEnvironmentFile } from '../../dev/scripts/environment';

/** Returns CHROMIUM_PATH, or the `chromium` on PATH. */
export function findChromium(): string {
  loadEnvironmentFile();
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = PATH.split(path.delimiter).map(directory => path.join(directory, 'chromium'));
  return (
    CHROMIUM_PATH ??
    candidates.find(existsSync) ??
    exitWithMessage('Install Chromium, or set CHROMIUM_PATH in .env to a Chrome executable.')
  );
}
