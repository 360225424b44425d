import { screen } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import { buildPerson } from '../../test/factories';
import { FAKE_TOKENS } from '../../test/FakeBackend';
import { createSignedOutDevice } from '../../test/fakeDevices';
import { pressControl, renderApp, renderDevice } from '../../test/renderApp';
import { waitUntil } from '../../test/waitUntil';

const people = [buildPerson({ firstName: 'Anna' }), buildPerson({ firstName: 'Boris' })];

const renderExport = options => renderApp({ url: hrefs.export, rows: { people }, ...options });

async function waitForSharedFile({ adapters: { sharing } }) {
  await waitUntil(() => expect(sharing.sharedFiles).toHaveLength(1));
  return sharing.sharedFiles[0];
}

test('Export', async () => {
  const { device } = await renderExport();

  await pressControl('Export CSV');

  const { fileName, content } = await waitForSharedFile(device);
  expect(fileName).toMatch(/^alongside-people-\d{4}-\d\d-\d\d\.csv$/);
  expect(content.split('\r\n')).toEqual([
    '\ufeffid,firstName,lastName,phone,socialHandle,assignee,categories,homeGroup,department,pipeline:step',
    expect.stringContaining(',Anna,'),
    expect.stringContaining(',Boris,'),
  ]);
});

test('staff can export offline, and are told that the file can be outdated', async () => {
  const { device } = await renderExport({ role: 'staff' });
  device.adapters.network.setAirplaneMode(true);

  await pressControl('Export JSON');

  expect(JSON.parse((await waitForSharedFile(device)).content).people).toHaveLength(2);
  expect(await screen.findByText(/will not have your team’s changes/)).toBeVisible();
});

test('no second export can start while the share sheet is open', async () => {
  const { device } = await renderExport();
  const closeSheet = device.adapters.sharing.keepSheetOpen();

  await pressControl('Export CSV');
  await waitForSharedFile(device);

  expect(screen.getByRole('button', { name: 'Export JSON' })).toBeDisabled();
  closeSheet();
  expect(await screen.findByRole('button', { name: 'Export JSON', disabled: false })).toBeVisible();
});

test('a failed export is reported', async () => {
  const { device } = await renderExport();
  device.adapters.sharing.shareTextFile = () => Promise.reject(new Error('ENOSPC'));

  await pressControl('Export CSV');

  expect(await screen.findByText(/Couldn’t share the file/)).toBeVisible();
});

test('nothing can be exported until the first download has ended', async () => {
  const { device } = createSignedOutDevice({ rows: { people } });
  await device.sessionService.startSession(FAKE_TOKENS);

  await renderDevice(device, hrefs.export);

  expect(await screen.findByText(/still downloading/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('a volunteer who opens the route is sent to Today', async () => {
  await renderExport({ role: 'volunteer' });

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
});
