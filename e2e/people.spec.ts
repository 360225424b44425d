import { createLogin, pushRows } from '../dev/testServer';
import { buildPerson } from '../src/test/factories';
import {
  expect,
  fillField,
  getText,
  openTab,
  pressControl,
  setAirplaneMode,
  test,
} from './support/fixtures';

test('people who are assigned together reach the volunteer’s device', async ({ openDevice }) => {
  const leader = await createLogin('leader');
  const volunteer = await createLogin('volunteer', leader);
  const people = ['Anna', 'Boris', 'Chloe'].map(firstName => buildPerson({ firstName }));
  await pushRows(leader, 'create', 'people', people);
  const leaderPage = await openDevice(leader);
  await openTab(leaderPage, 'People');

  await getText(leaderPage, 'Anna').hover();
  await leaderPage.mouse.down();
  await getText(leaderPage, '1 selected').waitFor();
  await leaderPage.mouse.up();
  await pressControl(leaderPage, /Boris/, 'checkbox');
  await pressControl(leaderPage, 'Assign');
  await pressControl(leaderPage, /Volunteer · 0 people/, 'radio');

  const volunteerPage = await openDevice(volunteer);
  await openTab(volunteerPage, 'People');
  await expect(getText(volunteerPage, '2 people')).toBeVisible();
});

test('a number that is cleared offline is empty on another device', async ({ openDevice }) => {
  const leader = await createLogin('leader');
  const person = buildPerson({ phone: '+12025550143' });
  await pushRows(leader, 'create', 'people', [person]);
  const [page, otherPage] = [await openDevice(leader), await openDevice(leader)];
  await openTab(otherPage, 'People');
  await getText(otherPage, '+1 202 555 0143 · Unassigned').waitFor();
  await page.goto(`/person/${person.id}/edit`);

  await fillField(page, 'Phone', '');
  await setAirplaneMode(page, true);
  await pressControl(page, 'Save');
  await getText(page, 'Details saved').waitFor();
  await setAirplaneMode(page, false);

  await expect(getText(otherPage, 'Unassigned')).toBeVisible();
});
