import { createLogin, pushRows, sendRequest } from '../dev/testServer';
import { buildPerson } from '../src/test/factories';
import { expect, fillField, getText, openTab, test } from './support/fixtures';

test('Volunteer scope', async ({ openDevice }) => {
  const leader = await createLogin('leader');
  const volunteer = await createLogin('volunteer', leader);
  await pushRows(leader, 'create', 'people', [
    buildPerson({ firstName: 'Anna', assigneeId: volunteer.memberId }),
    buildPerson({ firstName: 'Boris', assigneeId: leader.memberId }),
  ]);
  const page = await openDevice(volunteer);
  await openTab(page, 'People');
  await expect(getText(page, 'Anna')).toBeVisible();

  await fillField(page, 'Search by name or phone', 'Boris');

  await expect(getText(page, 'No matches')).toBeVisible();
});

test('Church isolation', async ({ openDevice }) => {
  const [leaderA, leaderB] = [await createLogin('leader'), await createLogin('leader')];
  const person = buildPerson();
  await pushRows(leaderB, 'create', 'people', [person]);
  const page = await openDevice(leaderA);

  const response = await sendRequest(leaderA, 'GET', `/people/${person.id}`);
  await page.goto(`/person/${person.id}`);

  expect(response.status).toBe(404);
  await expect(getText(page, 'This person isn’t available')).toBeVisible();
});
