import { screen, waitFor } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import { advanceClock, anna, createMediaDevice } from '../../test/media';
import { fillField, pressControl, renderDevice } from '../../test/renderApp';

let device;
let backend;

beforeEach(async () => {
  ({ device, backend } = await createMediaDevice({ syncsAutomatically: true }));
  await renderDevice(device, hrefs.person(anna.id));
  await pressControl('Record voice note');
});

async function recordTwentySeconds() {
  await pressControl('Record');
  await screen.findByText('Recording');
  advanceClock(device, 20_000);
  await screen.findByText('0:20');
}

test('Voice note', async () => {
  await recordTwentySeconds();
  await pressControl('Stop');
  await fillField('Caption (optional)', 'About her new job');
  await pressControl('Save');

  expect(await screen.findByText('Uploaded')).toBeVisible();
  expect(screen.getByText('About her new job')).toBeVisible();

  await pressControl('Play voice note');
  await waitFor(() => expect(device.adapters.audio.sounds[0]?.isRunning).toBe(true));
  advanceClock(device, 5_000);

  expect(await screen.findByText('0:05 / 0:20')).toBeVisible();
});

test('leaving the screen saves the recording', async () => {
  await recordTwentySeconds();

  await pressControl('Back');

  await screen.findByText('Voice note saved');
  expect(await device.listRows('voiceNotes')).toMatchObject([{ durationSec: 20 }]);
});

test('a stopped recording plays back before it is saved', async () => {
  await recordTwentySeconds();
  await pressControl('Stop');

  await pressControl('Play');

  await waitFor(() => expect(device.adapters.audio.sounds[0]?.isRunning).toBe(true));
  expect(await device.listRows('voiceNotes')).toEqual([]);
});

test('deleting a recording needs a confirmation', async () => {
  await recordTwentySeconds();

  await pressControl('Delete');
  await pressControl('Delete recording');

  expect(await screen.findByText('0:00')).toBeVisible();
  expect(device.adapters.files.listPaths()).toEqual([]);
});

test('refusing the microphone disables Record with a reason', async () => {
  device.adapters.permissions.setPromptResult('microphone', 'denied');

  await pressControl('Record');

  expect(await screen.findByText(/can’t use the microphone/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
});

test('a recording continues when a pull removes its person', async () => {
  await recordTwentySeconds();

  backend.writeRows('people', [{ id: anna.id, deleted: true }]);
  await device.synchronize();

  await waitFor(() => expect(screen.queryByText('Anna')).toBeNull());
  expect(screen.getByText('Recording')).toBeVisible();
});
