import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addNote } from '../../db/repositories/notes';
import { capturePerson } from '../../db/repositories/people';
import { hrefs } from '../../navigation/hrefs';
import { buildPerson } from '../../test/factories';
import { FAKE_TOKENS } from '../../test/FakeBackend';
import { createSignedOutDevice } from '../../test/fakeDevices';
import {
  answerWithError,
  loseRequestsAfter,
  PULL_PATH,
  rejectMutations,
} from '../../test/interceptors';
import { pressControl, renderApp, renderDevice } from '../../test/renderApp';

const anna = buildPerson({ firstName: 'Anna' });

async function renderRejectedNotes(...texts) {
  const { device, backend } = await renderApp({ url: hrefs.sync, rows: { people: [anna] } });
  device.adapters.network.interceptor = rejectMutations(404, 'not_found');
  for (const text of texts)
    await addNote(device.workspace, { personId: anna.id, kind: 'prayer', text });
  await screen.findByText(`Not accepted ${texts.length}`);
  device.adapters.network.interceptor = null;
  return { device, backend };
}

test('the badge opens the Sync screen, which shows the last sync', async () => {
  await renderApp();

  await pressControl('Synced');

  expect(await screen.findByText(/^Last synced: /)).toBeVisible();
});

test('pending changes are listed in the member’s words', async () => {
  const { device } = await renderApp({ url: hrefs.sync });
  device.adapters.network.setAirplaneMode(true);

  await capturePerson(device.workspace, { firstName: 'Tom', lastName: 'Vale' });

  expect(await screen.findByText('Offline · Pending 1')).toBeVisible();
  expect(await screen.findByText('Tom Vale')).toBeVisible();
  expect(screen.getByText(/^New person · /)).toBeVisible();
});

test('a server error is not shown as synced or as offline', async () => {
  const { device } = await renderApp({ url: hrefs.sync });
  await screen.findByText('Synced');
  device.adapters.network.interceptor = answerWithError(503, 'unavailable');

  await pressControl('Sync now');

  expect(await screen.findByText('Can’t sync')).toBeVisible();
});

test('a rejected change shows its reason and what was written', async () => {
  await renderRejectedNotes('For her mother');

  expect(await screen.findByText('For her mother')).toBeVisible();
  expect(screen.getByText(/no longer shared with you/)).toBeVisible();
  expect(screen.queryByText('Synced')).toBeNull();
});

test('retrying one rejected change leaves the others', async () => {
  const { backend } = await renderRejectedNotes('First', 'Second');
  await screen.findByText('Second');

  await fireEvent.press(screen.getAllByRole('button', { name: 'Try again, Anna' })[0]);

  await screen.findByText('Not accepted 1');
  expect(backend.listRows('notes')).toHaveLength(1);
});

test('all rejected changes can be retried at once', async () => {
  const { backend } = await renderRejectedNotes('First', 'Second');

  await pressControl('Try all again');

  await screen.findByText('Synced');
  expect(backend.listRows('notes')).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
});

test('a rejected change can be shared', async () => {
  const { device } = await renderRejectedNotes('For her mother');

  await pressControl('Share, Anna');

  expect(device.adapters.sharing.sharedTexts).toEqual([
    expect.stringMatching(/^Anna\nPrayer request · .+\n\nFor her mother$/),
  ]);
});

test('a rejected change is discarded after a confirmation', async () => {
  const { device } = await renderRejectedNotes('For her mother');

  await pressControl('Discard, Anna');
  await pressControl('Discard');

  await screen.findByText('Synced');
  await waitFor(() => expect(device.listFilesContaining('For her mother')).toEqual([]));
});

test('an interrupted first sync shows its progress until it has resumed and ended', async () => {
  const { device, backend } = createSignedOutDevice({
    syncsAutomatically: true,
    rows: { people: [anna, buildPerson()] },
  });
  backend.pageSize = 2;
  device.adapters.network.interceptor = loseRequestsAfter(PULL_PATH, 1);
  await device.sessionService.startSession(FAKE_TOKENS);
  await renderDevice(device);

  const progressBar = await screen.findByRole('progressbar', { name: /download continues/ });
  expect(progressBar).toHaveAccessibilityValue({ now: 50 });

  device.adapters.network.interceptor = null;
  device.adapters.appState.setStatus('active');

  await screen.findByText('Synced');
  expect(screen.queryByRole('progressbar', { name: /download/i })).toBeNull();
});
