import { screen, waitFor } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import { buildPipeline, buildStep } from '../../test/factories';
import { fillField, pressControl, renderApp } from '../../test/renderApp';

const pipeline = buildPipeline({ name: 'Newcomers' });
const firstCall = buildStep({ pipelineId: pipeline.id, name: 'First call' });
const coffee = buildStep({ pipelineId: pipeline.id, name: 'Coffee', order: 1, staleAfterDays: 21 });
const lunch = buildStep({ pipelineId: pipeline.id, name: 'Lunch', order: 2, archived: true });

function renderEditor(role) {
  return renderApp({
    role,
    url: hrefs.pipelineEdit(pipeline.id),
    rows: { pipelines: [pipeline], steps: [firstCall, coffee, lunch] },
  });
}

async function submitStep() {
  await pressControl('Done');
  await waitFor(() => expect(screen.queryByLabelText('Step name')).not.toBeOnTheScreen());
}

async function addStep(name) {
  await pressControl('Add step');
  await fillField('Step name', name);
  await submitStep();
}

/** Saves the form offline, and returns the fields of each mutation that it wrote. */
async function saveOffline(device) {
  device.adapters.network.setAirplaneMode(true);
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Today' });
  return (await device.listOutbox()).map(mutation => mutation.fields);
}

test('Custom pipeline', async () => {
  await renderApp({ url: hrefs.pipelines });

  await pressControl('Start from scratch');
  await fillField('Pipeline name', 'Baptism prep');
  for (const name of ['Interested', 'Course', 'Date set']) await addStep(name);
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Baptism prep' })).toBeVisible();
  await waitFor(() => expect(screen.getAllByText('Nobody in this step')).toHaveLength(3));
  expect(screen.getByLabelText('Date set')).toHaveTextContent(/Step 3 of 3/);
});

test('a pipeline needs a name and a step', async () => {
  await renderApp({ url: hrefs.newPipeline });

  await pressControl('Save');

  expect(await screen.findByText('Please fill this in.')).toBeVisible();
  expect(screen.getByText('Add at least one step.')).toBeVisible();
});

test.each(['0', '366', '1.5'])('a threshold of %s is rejected beside its field', async text => {
  await renderEditor();
  await pressControl(/No time limit/);

  await fillField('Needs action after (days)', text);
  await pressControl('Done');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 365.');
  expect(screen.getByLabelText('Needs action after (days)')).toHaveDisplayValue(text);
});

test('a step takes a new name, a threshold and the action flag', async () => {
  const { device } = await renderEditor();

  await pressControl(/No time limit/);
  await fillField('Step name', ' Welcome call ');
  await fillField('Needs action after (days)', '365');
  await pressControl(/Always needs action/, 'switch');
  await submitStep();

  expect(await saveOffline(device)).toEqual([
    { id: firstCall.id, name: 'Welcome call', staleAfterDays: 365, actionNeeded: true },
  ]);
});

test('emptying a threshold removes it', async () => {
  const { device } = await renderEditor();

  await pressControl(/after 21 days/);
  await fillField('Needs action after (days)', '');
  await submitStep();

  expect(await saveOffline(device)).toEqual([{ id: coffee.id, staleAfterDays: null }]);
});

test('reordering writes the order of the two steps alone', async () => {
  const { device } = await renderEditor();

  await pressControl('Move Coffee up');

  expect(await saveOffline(device)).toEqual([
    { id: coffee.id, order: 0 },
    { id: firstCall.id, order: 1 },
  ]);
});

test('a saved step can be archived', async () => {
  const { device } = await renderEditor();

  await pressControl(/after 21 days/);
  await pressControl('Archive this step');

  expect(await saveOffline(device)).toEqual([{ id: coffee.id, archived: true }]);
});

test('an archived step can be restored', async () => {
  const { device } = await renderEditor();

  await pressControl('Restore Lunch');

  expect(await saveOffline(device)).toEqual([{ id: lunch.id, archived: false }]);
});

test('a step that is removed before saving is never written', async () => {
  const { device } = await renderEditor();
  await addStep('Visit');

  await pressControl(/Visit.*No time limit/);
  await pressControl('Remove this step');

  expect(await saveOffline(device)).toEqual([]);
});

test('saving keeps what a teammate changed while the editor was open', async () => {
  const { device, backend } = await renderEditor();
  await fillField('Pipeline name', 'Welcome');
  backend.writeRows('pipelines', [{ id: pipeline.id, archived: true }]);
  backend.writeRows('steps', [{ id: coffee.id, name: 'Tea' }]);

  await device.synchronize();

  expect(await saveOffline(device)).toEqual([{ id: pipeline.id, name: 'Welcome' }]);
});

test.each([
  ['a new pipeline', hrefs.newPipeline],
  ['an existing pipeline', hrefs.pipelineEdit(pipeline.id)],
])('a volunteer who opens the editor of %s is sent to Today', async (_, url) => {
  await renderApp({ role: 'volunteer', url, rows: { pipelines: [pipeline] } });

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
});
