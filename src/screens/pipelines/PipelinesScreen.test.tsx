import { screen, waitFor } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import {
  buildEnrollment,
  buildMember,
  buildPerson,
  buildPipeline,
  buildStep,
} from '../../test/factories';
import { pressControl, renderApp } from '../../test/renderApp';

const newcomers = buildPipeline({ name: 'Newcomers' });
const baptism = buildPipeline({ name: 'Baptism', order: 1 });
const step = buildStep({ pipelineId: newcomers.id, name: 'Just met', actionNeeded: true });

const renderPipelines = (rows, role) => renderApp({ url: hrefs.pipelines, rows, role });

test('a pipeline shows its people by step, and how many need action', async () => {
  const people = [buildPerson(), buildPerson()];
  const enrollments = people.map(person => buildEnrollment(person, step));

  await renderPipelines({ pipelines: [newcomers], steps: [step], people, enrollments });

  expect(await screen.findByRole('button', { name: /Just met/ })).toHaveTextContent(
    /Newcomers.*2 people.*2 need action.*Just met.*2/,
  );
});

test('a pipeline can be moved up the list', async () => {
  await renderPipelines({ pipelines: [newcomers, baptism] });

  await pressControl('Options for Baptism');
  await pressControl('Move up');

  await waitFor(() =>
    expect(screen.getAllByText(/^(Newcomers|Baptism)$/)[0]).toHaveTextContent('Baptism'),
  );
});

test('archiving a pipeline lists it apart', async () => {
  await renderPipelines({ pipelines: [newcomers] });

  await pressControl('Options for Newcomers');
  await pressControl(/^Archive/);

  expect(await screen.findByRole('heading', { name: 'Archived' })).toBeVisible();
});

test('an archived pipeline still opens', async () => {
  await renderPipelines({ pipelines: [{ ...newcomers, archived: true }], steps: [step] });

  await pressControl(/^Newcomers/);

  expect(await screen.findByRole('heading', { name: 'Just met' })).toBeVisible();
});

test('an archived pipeline can be restored', async () => {
  const { device } = await renderPipelines({ pipelines: [{ ...newcomers, archived: true }] });

  await pressControl('Options for Newcomers');
  await pressControl('Restore');

  expect(await device.listRows('pipelines')).toEqual([newcomers]);
});

test('a church without a pipeline is offered one for newcomers', async () => {
  await renderPipelines({});

  await pressControl('Start with Newcomers');
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Newcomers' })).toBeVisible();
  expect(screen.getByText('Step 4 of 4')).toBeVisible();
});

test('a volunteer without a pipeline is told whom to ask', async () => {
  const leader = buildMember({ role: 'leader', displayName: 'Grace Lee' });

  await renderPipelines({ members: [leader] }, 'volunteer');

  expect(await screen.findByText(/You can ask Grace Lee\./)).toBeVisible();
});

test('a volunteer is offered no way to change pipelines', async () => {
  await renderPipelines({ pipelines: [newcomers] }, 'volunteer');

  await screen.findByText('Newcomers');

  expect(screen.queryByRole('button', { name: /New pipeline|Options for/ })).toBeNull();
});
