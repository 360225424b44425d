import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { hrefs } from '../../navigation/hrefs';
import { buildPerson, buildPipeline, buildStep } from '../../test/factories';
import { fillField, pressControl, renderApp, restartApp } from '../../test/renderApp';

const tom = buildPerson({ firstName: 'Tom', phone: '+12025550143' });
const pipeline = buildPipeline({ name: 'Newcomers' });
const pipelineRows = { pipelines: [pipeline], steps: [buildStep({ pipelineId: pipeline.id })] };

async function savePerson(firstName, phone = '', buttonLabel = 'Save') {
  await fillField('First name', firstName);
  await fillField('Phone', phone);
  await pressControl(buttonLabel);
}

test('Offline capture', async () => {
  const { device, backend } = await renderApp({ url: hrefs.capture });
  device.adapters.network.setAirplaneMode(true);

  await savePerson('Anna K.', '(202) 555-0143');
  await screen.findByText('Anna K. is saved');
  await restartApp(device, hrefs.people);

  expect(await screen.findByText('Anna K.')).toBeVisible();
  expect(await screen.findByText('Offline · Pending 1')).toBeVisible();

  device.adapters.network.setAirplaneMode(false);

  await screen.findByText('Synced');
  expect(backend.listRows('people')).toMatchObject([
    { firstName: 'Anna K.', phone: '+12025550143' },
  ]);
});

test('an invalid number is rejected beside its field, and the form is kept', async () => {
  await renderApp({ url: hrefs.capture });

  await savePerson('Anna', '202-555-014');

  expect(await screen.findByRole('alert')).toHaveTextContent(/number isn’t valid/);
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Anna');
});

test('a foreign number keeps its own calling code', async () => {
  const { device } = await renderApp({ url: hrefs.capture });

  await savePerson('Anna', '+44 (0)20 7946 0018');

  await screen.findByText('Anna is saved');
  expect(await device.listRows('people')).toMatchObject([{ phone: '+442079460018' }]);
});

test('the return key moves through the fields', async () => {
  await renderApp({ url: hrefs.capture });
  const focusInput = jest.spyOn(TextInput.prototype, 'focus').mockClear();

  for (const label of ['First name', 'Last name', 'Phone', 'Social handle'])
    await fireEvent(await screen.findByLabelText(label), 'submitEditing');

  const focusedLabels = focusInput.mock.contexts.map(input => input.props['aria-label']);
  expect(focusedLabels).toEqual(['Last name', 'Phone', 'Social handle', 'Remember']);
});

test('"Add details" opens the saved person in the editor', async () => {
  await renderApp({ url: hrefs.capture });
  await fillField('First name', 'Anna');

  await pressControl('Add details');

  await screen.findByRole('heading', { name: 'Edit details' });
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Anna');
});

test('leaving the editor after "Add details" skips the capture form', async () => {
  await renderApp({ url: hrefs.capture });
  await fillField('First name', 'Anna');
  await pressControl('Add details');
  await screen.findByRole('heading', { name: 'Edit details' });

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
});

test('"Add details" still opens the editor after "Create anyway"', async () => {
  await renderApp({ url: hrefs.capture, rows: { people: [tom] } });

  await savePerson('Thomas', '+1 202 555 0143', 'Add details');
  await pressControl('Create anyway');

  expect(await screen.findByRole('heading', { name: 'Edit details' })).toBeVisible();
});

test('a duplicate number offers to open the existing person', async () => {
  await renderApp({ url: hrefs.capture, rows: { people: [tom] } });

  await savePerson('Thomas', '+1 202 555 0143');
  await pressControl('Open existing');

  expect(await screen.findByRole('heading', { name: 'Tom' })).toBeVisible();
});

test('a duplicate number can be created anyway', async () => {
  const { device } = await renderApp({ url: hrefs.capture, rows: { people: [tom] } });

  await savePerson('Thomas', '+1 202 555 0143');
  await pressControl('Create anyway');

  await screen.findByText('Thomas is saved');
  expect(await device.listRows('people')).toHaveLength(2);
});

test('the pipeline of the last capture is preselected', async () => {
  await renderApp({ url: hrefs.capture, rows: pipelineRows });
  await pressControl('Newcomers', 'radio');
  await savePerson('Anna');

  await pressControl('Capture someone');

  expect(await screen.findByRole('radio', { name: 'Newcomers' })).toBeChecked();
});

test('a pipeline that is archived while the form is open gets no enrollment', async () => {
  const { device, backend } = await renderApp({ url: hrefs.capture, rows: pipelineRows });
  await pressControl('Newcomers', 'radio');
  backend.writeRows('pipelines', [{ id: pipeline.id, archived: true }]);
  await device.synchronize();
  await waitFor(() => expect(screen.queryByText('Newcomers')).toBeNull());

  await savePerson('Anna');

  await screen.findByText('Anna is saved');
  expect(await device.listRows('enrollments')).toEqual([]);
});

test('a full disk is reported, and the form is kept', async () => {
  const { device } = await renderApp({ url: hrefs.capture });
  await screen.findByLabelText('First name');
  device.adapters.sqlite.isDiskFull = true;

  await savePerson('Anna');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save on this phone/);
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Anna');
});

test('leaving with unsaved input needs a confirmation', async () => {
  await renderApp({ url: hrefs.capture });
  await fillField('First name', 'Anna');

  await pressControl('Back');
  await pressControl('Discard');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
});

test('pasted characters that the server rejects are not saved', async () => {
  const { device } = await renderApp({ url: hrefs.capture });
  await fillField('First name', 'Anna\u0000');
  await fillField('Last name', 'van\u0000Dijk');

  await pressControl('Save');

  await screen.findByRole('button', { name: 'Open' });
  expect(await device.listRows('people')).toMatchObject([
    { firstName: 'Anna', lastName: 'van Dijk' },
  ]);
});

test('a first name of only control characters is blank', async () => {
  await renderApp({ url: hrefs.capture });
  await fillField('First name', '\u0085');

  await pressControl('Save');

  expect(await screen.findByText('Please fill this in.')).toBeVisible();
});
