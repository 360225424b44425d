import { screen } from '@testing-library/react-native';
import { addNote } from '../../db/repositories/notes';
import { buildPerson } from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { answerWithError } from '../../test/interceptors';
import { pressControl, renderDevice } from '../../test/renderApp';

async function renderDeactivatedDevice() {
  const person = buildPerson();
  const { device } = await createSignedInDevice({ rows: { people: [person] } });
  await renderDevice(device);
  await addNote(device.workspace, { personId: person.id, kind: 'note', text: 'Starts a new job' });
  device.adapters.network.interceptor = answerWithError(403, 'no_membership');
  await device.synchronize();
  return device;
}

test('a deactivated member is told to ask for an invite, and keeps what they wrote', async () => {
  await renderDeactivatedDevice();

  expect(await screen.findByText('Ask your church admin for an invite')).toBeVisible();
  expect(await screen.findByText('Starts a new job')).toBeVisible();
  expect(screen.getByText('Your access had ended before this was sent.')).toBeVisible();
});

test('checking again says when nothing has changed', async () => {
  await renderDeactivatedDevice();

  await pressControl('Check again');

  expect(await screen.findByText('You don’t have access yet.')).toBeVisible();
});

test('checking again opens the app for a reactivated member', async () => {
  const device = await renderDeactivatedDevice();
  device.adapters.network.interceptor = null;

  await pressControl('Check again');

  expect(await screen.findByRole('button', { name: 'Not accepted 1' })).toBeVisible();
});

test('switching account returns to sign-in', async () => {
  await renderDeactivatedDevice();

  await pressControl('Use an invite or another account');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
