import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { SERVER_DIRECTORY } from '../../dev/scripts/environment';
import { getTestServer, requestJson } from '../../dev/testServer';
import { expect } from './fixtures';

function extractCode(text: string): string {
  const code = /^\w{4}-\w{4}-\w{4}$/m.exec(text)?.[0];
  if (!code) throw new Error(`text must have a line with a code, received "${text}"`);
  return code;
}

/** Runs `alongside create-church` on the test server's database, and returns the invite code. */
export function createChurch(name: string, leaderEmail: string): string {
  const output = execFileSync(
    path.join(SERVER_DIRECTORY, '.venv/bin/alongside'),
    ['create-church', '--name', name, '--leader-email', leaderEmail],
    { encoding: 'utf8', env: { ...process.env, DATABASE_URL: getTestServer().databaseUrl } },
  );
  return extractCode(output);
}

/** Waits for the first e-mail to `recipient`, and returns its code. */
export async function readMailedCode(recipient: string): Promise<string> {
  const listMail = () =>
    requestJson<{ body: string }[]>(
      null,
      'GET',
      `/dev/mail?recipient=${encodeURIComponent(recipient)}`,
    );
  await expect.poll(listMail).not.toHaveLength(0);
  const [mail] = await listMail();
  return extractCode(mail?.body ?? '');
}
