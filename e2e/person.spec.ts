import { createLogin, pushRows } from '../dev/testServer';
import { buildNote, buildPerson } from '../src/test/factories';
import {
  expect,
  fillField,
  getControl,
  getText,
  pressControl,
  setAirplaneMode,
  test,
} from './support/fixtures';

async function createChurchWithPerson() {
  const leader = await createLogin('leader');
  const volunteer = await createLogin('volunteer', leader);
  const person = buildPerson({ phone: '+12025550143', assigneeId: volunteer.memberId });
  await pushRows(leader, 'create', 'people', [person]);
  return { leader, volunteer, personId: person.id, personUrl: `/person/${person.id}` };
}

test('Microphone denied', async ({ openDevice }) => {
  const { volunteer, personUrl } = await createChurchWithPerson();
  const page = await openDevice(volunteer);
  await page.evaluate(() => fakeAdapters.permissions.setStatus('microphone', 'blocked'));

  await page.goto(personUrl);

  await expect(getControl(page, 'Record voice note')).toBeDisabled();
  await expect(getText(page, /microphone access was refused/)).toBeVisible();

  await pressControl(page, 'Add note');
  await fillField(page, 'Note', 'Written instead');
  await pressControl(page, 'Save');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getText(page, 'Written instead')).toBeVisible();
});

test('an offline call survives a restart and reaches the team once', async ({ openDevice }) => {
  const { leader, volunteer, personUrl } = await createChurchWithPerson();
  const [page, leaderPage] = [await openDevice(volunteer), await openDevice(leader)];
  await setAirplaneMode(page, true);
  await page.goto(personUrl);

  await pressControl(page, 'Call');
  await expect(getText(page, 'How did the call with Anna go?')).toBeVisible();
  await page.goto('/');
  await pressControl(page, 'Left a message', 'radio');
  await pressControl(page, 'Tomorrow');
  await setAirplaneMode(page, false);

  await leaderPage.goto(personUrl);
  await expect(getControl(leaderPage, /Next task · Tomorrow.*Call Anna/)).toBeVisible();
  await expect(getText(leaderPage, 'Call · Left a message')).toBeVisible();
  await expect(getText(leaderPage, /^Test volunteer · /)).toHaveCount(1);
});

test("a note that a leader retracts leaves its author's device", async ({ openDevice }) => {
  const { leader, volunteer, personId, personUrl } = await createChurchWithPerson();
  await pushRows(volunteer, 'create', 'notes', [buildNote({ personId, text: 'Wrong person' })]);
  const [page, leaderPage] = [await openDevice(volunteer), await openDevice(leader)];
  await page.goto(personUrl);
  await expect(getText(page, 'Wrong person')).toBeVisible();

  await leaderPage.goto(personUrl);
  await pressControl(leaderPage, 'Remove this entry');
  await pressControl(leaderPage, 'Remove');

  await expect(getText(page, 'Removed by Test leader')).toBeVisible();
  await expect(getText(page, 'Wrong person')).toBeHidden();
});
