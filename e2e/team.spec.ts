import { createLogin, requestJson, sendRequest } from '../dev/testServer';
import { createChurch, readMailedCode } from './support/accessCodes';
import {
  expect,
  fillField,
  getControl,
  getText,
  openTab,
  pressControl,
  test,
  waitUntilSynced,
} from './support/fixtures';

const generateEmail = () => `${crypto.randomUUID()}@example.com`;

async function joinChurch(page, inviteCode, name) {
  await pressControl(page, 'Join with an invite code');
  await fillField(page, 'Invite code', inviteCode);
  await fillField(page, 'Your name', name);
  await fillField(page, 'Choose a password', 'walk-alongside');
  await pressControl(page, 'Join');
  await waitUntilSynced(page);
  return page;
}

/** Sends an invite from the Team screen, and returns the e-mailed code. */
async function inviteVolunteer(page) {
  const email = generateEmail();
  await pressControl(page, 'Invite someone');
  await fillField(page, 'E-mail', email);
  await pressControl(page, 'Send invite');
  await expect(getText(page, email)).toBeVisible();
  return readMailedCode(email);
}

async function openPerson(page, name) {
  await openTab(page, 'People');
  await getText(page, name).click();
}

test('Team onboarding', async ({ openDevice }) => {
  test.slow();
  const leaderCode = createChurch('Grace Church', generateEmail());
  const leaderPage = await joinChurch(await openDevice(null), leaderCode, 'Ruth');
  await pressControl(leaderPage, 'Settings');
  await pressControl(leaderPage, 'Team');
  const volunteerPage = await joinChurch(
    await openDevice(null),
    await inviteVolunteer(leaderPage),
    'Samuel',
  );
  const successorPage = await joinChurch(
    await openDevice(null),
    await inviteVolunteer(leaderPage),
    'Lydia',
  );

  await leaderPage.goto('/capture');
  await fillField(leaderPage, 'First name', 'Anna');
  await pressControl(leaderPage, 'Save');
  await openPerson(leaderPage, 'Anna');
  await pressControl(leaderPage, 'More actions');
  await pressControl(leaderPage, 'Reassign');
  await pressControl(leaderPage, /Samuel/, 'radio');

  await openPerson(volunteerPage, 'Anna');
  await pressControl(volunteerPage, 'Add note');
  await fillField(volunteerPage, 'Note', 'Asked about baptism');
  await pressControl(volunteerPage, 'Save');
  await expect(getText(leaderPage, 'Asked about baptism')).toBeVisible();

  await leaderPage.goto('/team');
  await pressControl(leaderPage, /Samuel.*Follows 1 person/);
  await pressControl(leaderPage, 'Deactivate');
  await pressControl(leaderPage, /Who takes over/);
  await pressControl(leaderPage, /Lydia/, 'radio');
  await pressControl(leaderPage, 'Deactivate member');

  await openPerson(successorPage, 'Anna');
  await expect(getText(successorPage, 'Asked about baptism')).toBeVisible();
  await expect(getText(successorPage, /Samuel/)).toBeVisible();
  await expect(getText(volunteerPage, 'Ask your church admin for an invite')).toBeVisible();
});

test('the code of a revoked invite is refused', async ({ openDevice }) => {
  const leaderPage = await openDevice(await createLogin('leader'));
  await leaderPage.goto('/team');
  const inviteCode = await inviteVolunteer(leaderPage);

  await pressControl(leaderPage, /Valid until/);
  await pressControl(leaderPage, /Revoke invite/);

  await expect(getText(leaderPage, 'No open invites')).toBeVisible();
  const body = { inviteCode, displayName: 'Samuel', password: 'walk-alongside' };
  const response = await sendRequest(null, 'POST', '/auth/accept-invite', body);
  expect(await response.json()).toMatchObject({ code: 'invalid_code' });
});

test('a new role reaches the member’s phone', async ({ openDevice }) => {
  const leader = await createLogin('leader');
  const volunteer = await createLogin('volunteer', leader);
  const [leaderPage, volunteerPage] = [await openDevice(leader), await openDevice(volunteer)];
  await pressControl(volunteerPage, 'Settings');
  await leaderPage.goto(`/team/${volunteer.memberId}`);

  await pressControl(leaderPage, 'Change role');
  await pressControl(leaderPage, /^Staff/, 'radio');
  await pressControl(leaderPage, 'Save');

  await expect(getControl(volunteerPage, 'Team')).toBeVisible();
});

test('a deactivated member can be reactivated', async ({ openDevice }) => {
  const leader = await createLogin('leader');
  const { memberId } = await createLogin('volunteer', leader);
  await requestJson(leader, 'PATCH', `/members/${memberId}`, { active: false });
  const page = await openDevice(leader);
  await page.goto(`/team/${memberId}`);

  await pressControl(page, 'Reactivate');
  await pressControl(page, 'Reactivate member');

  await expect(getControl(page, 'Deactivate')).toBeVisible();
});
