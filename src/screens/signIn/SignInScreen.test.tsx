import { screen } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import { FAKE_TOKENS } from '../../test/FakeBackend';
import { createSignedOutDevice } from '../../test/fakeDevices';
import { fillField, pressControl, renderDevice } from '../../test/renderApp';

async function renderSignIn() {
  const { device, backend } = createSignedOutDevice();
  await renderDevice(device, hrefs.signIn);
  return backend;
}

test('an account without a membership is told to ask for an invite', async () => {
  const backend = await renderSignIn();
  backend.setResponse('GET /me', 403, { code: 'no_membership' });

  await fillField('E-mail', 'ruth@example.com');
  await fillField('Password', 'walk-alongside');
  await pressControl('Sign in');

  expect(await screen.findByText('Ask your church admin for an invite')).toBeVisible();
});

test('the password is hidden until the member reveals it', async () => {
  await renderSignIn();
  expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressControl('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a reset code is requested for the address typed at sign-in', async () => {
  const backend = await renderSignIn();
  backend.setResponse('POST /auth/request-password-reset', 204);
  await fillField('E-mail', 'ruth+church@example.com');

  await pressControl('Forgot your password?');
  await pressControl('Send me a code');

  await screen.findByText(/a code is on its way/);
  expect(backend.requests).toMatchObject([{ body: { email: 'ruth+church@example.com' } }]);
});

test('a reset code from the operator signs in without an e-mail', async () => {
  const backend = await renderSignIn();
  backend.setResponse('POST /auth/reset-password', 200, FAKE_TOKENS);

  await pressControl('Forgot your password?');
  await pressControl('I already have a code');
  await fillField('Code', 'ABCD-EFGH-JKMN');
  await fillField('New password', 'walk-alongside');
  await pressControl('Save and sign in');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a short password is refused before the invite code is used', async () => {
  const backend = await renderSignIn();

  await pressControl('Join with an invite code');
  await fillField('Invite code', 'ABCD-EFGH-JKMN');
  await fillField('Your name', 'Ruth');
  await fillField('Choose a password', 'short');
  await pressControl('Join');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  expect(backend.requests).toEqual([]);
});
