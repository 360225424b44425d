import { createLogin, sendRequest } from '../dev/testServer';
import { readMailedCode } from './support/accessCodes';
import {
  expect,
  fillField,
  getControl,
  getText,
  pressControl,
  setAirplaneMode,
  test,
  waitUntilSynced,
} from './support/fixtures';

const NEW_PASSWORD = 'a new password';

async function getSignInStatus({ email, password }) {
  return (await sendRequest(null, 'POST', '/auth/sign-in', { email, password })).status;
}

test('Sign-out guard', async ({ openDevice }) => {
  const page = await openDevice(await createLogin('leader'));
  await setAirplaneMode(page, true);
  await page.goto('/capture');
  await fillField(page, 'First name', 'Anna');
  await pressControl(page, 'Save');
  await expect(getText(page, 'Offline · Pending 1')).toBeVisible();

  await pressControl(page, 'Settings');
  await pressControl(page, 'Sign out');

  await expect(getText(page, 'Some changes are only on this phone')).toBeVisible();
  await pressControl(page, 'See the changes');
  await expect(page).toHaveURL('/sync');
  await page.goto('/people');
  await expect(getText(page, 'Anna')).toBeVisible();
  await expect(getText(page, 'Offline · Pending 1')).toBeVisible();
});

test('a forgotten password is replaced with the e-mailed code', async ({ openDevice }) => {
  const { email } = await createLogin('leader');
  const page = await openDevice(null);

  await pressControl(page, 'Forgot your password?');
  await fillField(page, 'E-mail', email);
  await pressControl(page, 'Send me a code');
  await fillField(page, 'Code', await readMailedCode(email));
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressControl(page, 'Save and sign in');

  await waitUntilSynced(page);
  expect(await getSignInStatus({ email, password: NEW_PASSWORD })).toBe(200);
});

test('the password is changed with the keyboard alone', async ({ openDevice }) => {
  const login = await createLogin('leader');
  const page = await openDevice(login);
  await pressControl(page, 'Settings');
  await pressControl(page, 'Change password');

  await fillField(page, 'Current password', login.password);
  await page.keyboard.type(`\n${NEW_PASSWORD}\n`);

  await expect(getText(page, 'Your password is changed')).toBeVisible();
  expect(await getSignInStatus({ ...login, password: NEW_PASSWORD })).toBe(200);
});

test('Settings shows a new display name and a new church name', async ({ openDevice }) => {
  const page = await openDevice(await createLogin('leader'));
  await pressControl(page, 'Settings');

  await pressControl(page, /Test leader/);
  await fillField(page, 'Your name', 'Ruth');
  await pressControl(page, 'Save');
  await pressControl(page, /^Church name/);
  await fillField(page, 'Church name', 'Grace Church');
  await pressControl(page, 'Save');

  await expect(getControl(page, /Ruth.*Grace Church/)).toBeVisible();
});

test('a leader signs out a teammate’s lost phone', async ({ openDevice }) => {
  const leader = await createLogin('leader');
  const volunteer = await createLogin('volunteer', leader);
  const page = await openDevice(leader);
  await page.goto(`/team/${volunteer.memberId}`);

  await pressControl(page, 'Signed-in devices');
  await pressControl(page, /^Sign out this device/);
  await pressControl(page, 'Sign it out');

  await expect(getText(page, 'No devices')).toBeVisible();
  const response = await sendRequest(volunteer, 'GET', '/me');
  expect(await response.json()).toMatchObject({ code: 'device_revoked' });
});

test('deleting the account ends at sign-in', async ({ openDevice }) => {
  const volunteer = await createLogin('volunteer', await createLogin('leader'));
  const page = await openDevice(volunteer);
  await pressControl(page, 'Settings');

  await pressControl(page, 'Delete account');
  await fillField(page, 'Current password', volunteer.password);
  await pressControl(page, 'Delete my account');

  await expect(getControl(page, 'Sign in')).toBeVisible();
  await expect(getText(page, /signed out from another device/)).toBeHidden();
  expect(await getSignInStatus(volunteer)).toBe(401);
});
