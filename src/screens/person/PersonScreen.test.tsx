import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import {
  addDaysToNow,
  buildClassification,
  buildEnrollment,
  buildInteraction,
  buildMember,
  buildNote,
  buildPerson,
  buildPipeline,
  buildStep,
  buildTask,
} from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { loseRequest, PULL_PATH } from '../../test/interceptors';
import { fillField, pressControl, renderApp, renderDevice } from '../../test/renderApp';

const anna = buildPerson({ firstName: 'Anna', pinnedNote: 'Works nights' });
const personId = anna.id;
const sam = buildMember({ displayName: 'Sam Taylor' });

const buildPrayer = values =>
  buildNote({ personId, kind: 'prayer', prayerStatus: 'open', ...values });

function renderPerson(rows = {}, role = 'leader') {
  const url = hrefs.person(personId);
  return renderApp({ url, role, rows: { people: [anna], members: [sam], ...rows } });
}

test('Church isolation', async () => {
  const churchBRows = { people: [anna], notes: [buildNote({ personId, text: 'Confidential' })] };
  const { device, backend } = await createSignedInDevice({ rows: churchBRows });
  await device.sessionService.leaveSession();
  backend.setResponse('GET /me', 200, { member: sam, church: { name: 'Church A' } });
  // Without a pull, which replaces every row, only separate databases keep the churches apart.
  device.adapters.network.interceptor = loseRequest(PULL_PATH);
  await device.sessionService.signIn(sam.email, 'password');

  await renderDevice(device, hrefs.person(personId));

  expect(await screen.findByText('This person isn’t available')).toBeVisible();
  expect(screen.queryByText(/Anna|Confidential/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
  expect(device.listFilesContaining('Confidential')).not.toEqual([]);
});

test('a new task opens with this person chosen', async () => {
  await renderPerson();

  await pressControl('Add');
  await pressControl('Add task');

  expect(await screen.findByRole('button', { name: 'Person, Anna' })).toBeVisible();
});

describe('the overview', () => {
  test('shows what to know before the next call', async () => {
    await renderPerson({
      people: [{ ...anna, assigneeId: sam.id }],
      interactions: [buildInteraction({ personId, type: 'visit', occurredAt: addDaysToNow(-1) })],
      tasks: [buildTask({ personId, title: 'Bring a book', dueAt: addDaysToNow(1) })],
    });

    expect(await screen.findByText('Followed by Sam Taylor')).toBeVisible();
    expect(screen.getByText('Works nights')).toBeVisible();
    expect(screen.getByText('Yesterday · Visit')).toBeVisible();
    expect(screen.getByRole('button', { name: /Next task · Tomorrow.*a book/ })).toBeVisible();
  });

  test('shows the end of a snooze', async () => {
    await renderPerson({ people: [{ ...anna, snoozedUntil: '2099-03-14' }] });

    expect(await screen.findByText('Snoozed until Mar 14, 2099')).toBeVisible();
  });

  test("shows the person's classifications, archived ones included", async () => {
    const categories = ['Adult', 'Student', 'Visitor'].map(name => buildClassification({ name }));
    const homeGroup = buildClassification({ name: 'Northside', archived: true });
    const categoryIds = [categories[0].id, categories[2].id];

    await renderPerson({
      people: [{ ...anna, categoryIds, homeGroupId: homeGroup.id }],
      categories,
      homeGroups: [homeGroup],
    });

    expect(await screen.findByText('Adult, Visitor')).toBeVisible();
    expect(screen.getByText('Northside')).toBeVisible();
  });

  test('marks a prayer answered', async () => {
    await renderPerson({ notes: [buildPrayer()] });
    await pressControl(/Open prayer request/);
    await screen.findByRole('heading', { name: 'Prayer request' });
    const [buttonInSheet] = screen.getAllByRole('button', { name: 'Mark answered' });

    await fireEvent.press(buttonInSheet);

    expect(await screen.findByText('Answered')).toBeVisible();
  });

  test('shows all open prayers on request', async () => {
    await renderPerson({ notes: [buildPrayer(), buildPrayer(), buildPrayer()] });

    await pressControl('Show 1 more request');

    await waitFor(() => expect(screen.getAllByText('Open prayer request')).toHaveLength(3));
  });
});

describe('Remember', () => {
  test('is edited without leaving the screen', async () => {
    await renderPerson();

    await pressControl(/Works nights/);
    await fillField('Remember', 'Call after noon');
    await pressControl('Save');

    expect(await screen.findByText('Call after noon')).toBeVisible();
  });

  test("keeps a teammate's edit when it is saved unedited", async () => {
    const { device, backend } = await renderPerson();
    await pressControl(/Works nights/);
    backend.writeRows('people', [{ id: personId, pinnedNote: 'Works days now' }]);
    await device.synchronize();

    await pressControl('Save');

    await waitFor(() => expect(screen.queryByText('Before the next call')).toBeNull());
    expect(await device.listRows('people')).toMatchObject([{ pinnedNote: 'Works days now' }]);
  });
});

describe('enrollments', () => {
  const pipeline = buildPipeline({ name: 'Newcomers' });
  const firstCall = buildStep({ pipelineId: pipeline.id, name: 'First call', staleAfterDays: 7 });
  const coffee = buildStep({ pipelineId: pipeline.id, name: 'Coffee', order: 1 });
  const pipelineRows = { pipelines: [pipeline], steps: [firstCall, coffee] };
  const enrollment = buildEnrollment(anna, firstCall, { enteredStepAt: addDaysToNow(-8) });
  const renderEnrolledPerson = () => renderPerson({ ...pipelineRows, enrollments: [enrollment] });

  test('a stale enrollment shows its days in step and the flag', async () => {
    await renderEnrolledPerson();

    expect(await screen.findByText('8 days in First call')).toBeVisible();
    expect(screen.getByText('Needs action')).toBeVisible();
  });

  test('a person can be enrolled', async () => {
    await renderPerson(pipelineRows);

    await pressControl('Add');
    await pressControl('Add to a pipeline');
    await pressControl(/First call/, 'radio');

    expect(await screen.findByText('Since today in First call')).toBeVisible();
  });

  test('a person can be moved to another step', async () => {
    await renderEnrolledPerson();

    await pressControl('Move to…');
    await pressControl('Coffee', 'radio');

    expect(await screen.findByText('Since today in Coffee')).toBeVisible();
  });

  test.each([
    ['Mark as completed', 'Pipeline completed'],
    ['Leave the pipeline', 'Pipeline left'],
  ])('"%s" ends the enrollment', async (label, expected) => {
    await renderEnrolledPerson();

    await pressControl(/8 days in First call/);
    await pressControl(label);

    expect(await screen.findByText(expected)).toBeVisible();
    expect(screen.queryByText('Needs action')).toBeNull();
  });
});

describe('actions for leaders and staff', () => {
  test('a person can be reassigned', async () => {
    await renderPerson({}, 'staff');

    await pressControl('More actions');
    await pressControl('Reassign');
    await pressControl(/Sam Taylor/, 'radio');

    expect(await screen.findByText('Followed by Sam Taylor')).toBeVisible();
  });

  test('a person is deleted after a confirmation', async () => {
    const { device } = await renderPerson();
    await pressControl('More actions');
    await pressControl('Delete');
    await screen.findByText('Delete Anna?');

    await pressControl('Delete');

    await screen.findByText('Anna was deleted');
    expect(await device.listRows('people')).toEqual([]);
  });

  test('everything on a person can be exported', async () => {
    const { device } = await renderPerson({
      notes: [buildNote({ personId, text: 'Moving soon' })],
    });

    await pressControl('More actions');
    await pressControl('Export everything on this person');

    await waitFor(() =>
      expect(JSON.stringify(device.adapters.sharing.sharedFiles)).toContain('Moving soon'),
    );
  });

  test('a volunteer is offered none of them', async () => {
    await renderPerson({}, 'volunteer');

    await pressControl('More actions');

    await screen.findByRole('button', { name: 'Snooze' });
    expect(screen.queryByRole('button', { name: /Reassign|Export|Delete/ })).toBeNull();
  });
});
