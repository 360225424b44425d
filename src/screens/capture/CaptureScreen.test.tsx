import { screen } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import { buildPerson, buildPipeline, buildStep } from '../../test/factories';
import { fillField, pressControl, renderApp, restartApp } from '../../test/renderApp';

const tom = buildPerson({ firstName: 'Tom', phone: '+12025550143' });

async function savePerson(firstName, phone = '') {
  await fillField('First name', firstName);
  await fillField('Phone', phone);
  await pressControl('Save');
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
  const pipeline = buildPipeline({ name: 'Newcomers' });
  await renderApp({
    url: hrefs.capture,
    rows: { pipelines: [pipeline], steps: [buildStep({ pipelineId: pipeline.id })] },
  });
  await pressControl('Newcomers', 'radio');
  await savePerson('Anna');

  await pressControl('Capture someone');

  expect(await screen.findByRole('radio', { name: 'Newcomers' })).toBeChecked();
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
