import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock -e server';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Loads `.env`, if there is one. A variable that is already set keeps its value. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}

/** Returns the interpreter of the server's virtual environment, or exits if it is missing. */
export function getPythonPath(): string {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) exitWithMessage(`Install the server's packages: ${INSTALL_COMMAND}`);
  return pythonPath;
}
