import { readFile } from 'node:fs/promises';
import { createLogin, pushRows, requestJson } from '../dev/testServer';
import { hrefs } from '../src/navigation/hrefs';
import { buildPerson } from '../src/test/factories';
import {
  expect,
  getControl,
  getText,
  pressControl,
  setAirplaneMode,
  test,
} from './support/fixtures';

async function listServerFirstNames(login) {
  const { people } = await requestJson(login, 'GET', '/people');
  return people.map(person => person.firstName).sort();
}

test('Contact import', async ({ openDevice }) => {
  const leader = await createLogin('leader');
  const page = await openDevice(await createLogin('volunteer', leader));
  await page.goto(hrefs.importContacts);
  await pressControl(page, 'Continue');
  await pressControl(page, /Caleb Brandt/, 'checkbox');
  await pressControl(page, 'Import 1 contact');
  await pressControl(page, 'Done');
  await page.goto(hrefs.importContacts);

  await pressControl(page, /Caleb Brandt.*Already imported/, 'checkbox');
  await pressControl(page, /Élodie Marchand/, 'checkbox');
  await pressControl(page, /Fergus O’Rourke/, 'checkbox');
  await pressControl(page, 'Import 3 contacts');

  await expect(getText(page, 'Created 2, skipped 1')).toBeVisible();
  await expect(getControl(page, /Caleb Brandt.*Already imported/)).toBeVisible();
  await expect.poll(() => listServerFirstNames(leader)).toEqual(['Caleb', 'Fergus', 'Élodie']);
});

test('Export', async ({ openDevice }) => {
  const leader = await createLogin('leader', undefined, 'Ruth Okafor');
  const anna = buildPerson({ phone: '+12025550143', assigneeId: leader.memberId });
  const maryam = buildPerson({ firstName: 'مريم', socialHandle: '@maryam' });
  await pushRows(leader, 'create', 'people', [anna, maryam]);
  const page = await openDevice(leader);
  await setAirplaneMode(page, true);
  await page.goto(hrefs.export);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, 'Export CSV'),
  ]);

  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    '\ufeffid,firstName,lastName,phone,socialHandle,assignee,categories,homeGroup,department,pipeline:step',
    `${anna.id},Anna,,"'+12025550143",,Ruth Okafor,,,,`,
    `${maryam.id},مريم,,,"'@maryam",,,,,`,
  ]);
});
