/** Runs `python -m <arguments>` in server/, with the server's virtual environment. */
import { spawnSync } from 'node:child_process';
import { getPythonPath, loadEnvironmentFile, SERVER_DIRECTORY } from './environment';

loadEnvironmentFile();
const { status } = spawnSync(getPythonPath(), ['-m', ...process.argv.slice(2)], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.exit(status ?? 1);
