import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { PAGE_SIZE } from '../../hooks/useLocalQuery';
import { hrefs } from '../../navigation/hrefs';
import {
  buildClassification,
  buildEnrollment,
  buildMember,
  buildPerson,
  buildPipeline,
  buildStep,
  MEMBER_ID,
} from '../../test/factories';
import { fillField, pressControl, renderApp } from '../../test/renderApp';

const SEARCH_LABEL = 'Search by name or phone';

const sam = buildMember({ displayName: 'Sam Taylor' });
const formerMember = buildMember({ displayName: 'Pat Lee', active: false });
const homeGroup = buildClassification({ name: 'Northside' });
const pipeline = buildPipeline({ name: 'Newcomers' });
const step = buildStep({ pipelineId: pipeline.id, name: 'First call' });
const anna = buildPerson({ firstName: 'Anna', assigneeId: MEMBER_ID, homeGroupId: homeGroup.id });
const boris = buildPerson({ firstName: 'Boris', assigneeId: sam.id, phone: '+61491570156' });
const chloe = buildPerson({ firstName: 'Chloe', assigneeId: formerMember.id });
const churchRows = {
  members: [sam, formerMember],
  homeGroups: [homeGroup, buildClassification({ name: 'Old Mill', archived: true })],
  pipelines: [pipeline],
  steps: [step],
  people: [anna, boris, chloe],
  enrollments: [buildEnrollment(boris, step)],
};

function renderPeople(options = {}) {
  return renderApp({ url: hrefs.people, rows: churchRows, ...options });
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function expectListedNames(expectedNames) {
  const listNames = () =>
    screen.queryAllByText(/^(Anna|Boris|Chloe)$/).map(text => text.props.children);
  return waitFor(() => expect(listNames().sort()).toEqual(expectedNames));
}

async function chooseFilter(label, optionName) {
  await pressControl(`${label}, Any`);
  await pressControl(optionName, 'radio');
}

async function selectPeople(...names) {
  await pressControl('Select');
  for (const name of names) await pressControl(new RegExp(name), 'checkbox');
}

function pullRemoval({ device, backend }, person) {
  backend.writeRows('people', [{ id: person.id, deleted: true }]);
  return device.synchronize();
}

test('Volunteer scope', async () => {
  const app = await renderPeople({ role: 'volunteer', rows: { people: [anna] } });
  await fillField(SEARCH_LABEL, 'Anna');
  await expectListedNames(['Anna']);

  // This is what the server sends a volunteer whose person is assigned to another member.
  await pullRemoval(app, anna);

  expect(await screen.findByText('No matches')).toBeVisible();
});

describe('the list', () => {
  test('is searched on the device, not on the server', async () => {
    const { backend } = await renderPeople({ role: 'volunteer', rows: { people: [anna] } });
    await screen.findByText('Synced');
    backend.writeRows('people', [boris]);

    await fillField(SEARCH_LABEL, 'Boris');

    expect(await screen.findByText('No matches')).toBeVisible();
  });

  test('shows a person’s step and assignee', async () => {
    await renderPeople();

    expect(await screen.findByText('First call · Sam Taylor')).toBeVisible();
  });

  test('shows the number that a search matched', async () => {
    await renderPeople();

    await fillField(SEARCH_LABEL, '0491 570');

    await expectListedNames(['Boris']);
    expect(screen.getByText('+61 491 570 156 · Sam Taylor')).toBeVisible();
  });

  test('offers capture and import when it is empty', async () => {
    await renderPeople({ rows: {} });

    expect(await screen.findByText('Capture a person')).toBeVisible();
    expect(screen.getByText('Import contacts')).toBeVisible();
  });

  test('offers import when it has people', async () => {
    await renderPeople();
    await screen.findByText('3 people');

    expect(screen.getByRole('button', { name: 'Import contacts' })).toBeVisible();
  });
});

describe('a filter', () => {
  beforeEach(async () => {
    await renderPeople();
    await pressControl('Filter');
  });

  test.each([
    ['Mine', 'Anna'],
    ['Unassigned', 'Chloe'],
  ])('for %s lists %s', async (optionName, expectedName) => {
    await pressControl(optionName, 'radio');
    await pressControl('Show 1 person');

    await expectListedNames([expectedName]);
  });

  test('is removed by its chip', async () => {
    await chooseFilter('Home group', 'Northside');
    await pressControl('Show 1 person');

    await pressControl('Remove the filter Northside');

    await expectListedNames(['Anna', 'Boris', 'Chloe']);
  });

  test('for a step is removed with that for its pipeline', async () => {
    await chooseFilter('Pipeline', 'Newcomers');
    await chooseFilter('Step', 'First call');
    await pressControl('Show 1 person');

    await pressControl('Remove the filter Newcomers');

    await expectListedNames(['Anna', 'Boris', 'Chloe']);
  });
});

describe('the selection', () => {
  test('starts with a long press', async () => {
    await renderPeople();

    await fireEvent(await screen.findByText('Anna'), 'longPress');

    expect(await screen.findByRole('checkbox', { name: /Anna/ })).toBeChecked();
  });

  test('ends with the hardware back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderPeople();
    await selectPeople('Anna');
    const [, handleBackPress] = addEventListener.mock.lastCall;

    const isHandled = handleBackPress();

    expect(isHandled).toBe(true);
    expect(await screen.findByRole('button', { name: 'Select' })).toBeVisible();
  });

  test('is kept across searches', async () => {
    await renderPeople();
    await selectPeople('Anna');

    await fillField(SEARCH_LABEL, 'Boris');
    await expectListedNames(['Boris']);
    await pressControl(/Boris/, 'checkbox');

    expect(await screen.findByText('2 selected')).toBeVisible();
  });

  test('of all matches includes those beyond the first page', async () => {
    const guests = Array.from({ length: PAGE_SIZE + 1 }, () => buildPerson({ firstName: 'Guest' }));
    await renderPeople({ rows: { people: [anna, ...guests] } });
    await fillField(SEARCH_LABEL, 'Guest');

    await pressControl('Select');
    await pressControl('Select all');

    expect(await screen.findByText(`${guests.length} selected`)).toBeVisible();
  });

  test('drops a person whom a pull removes', async () => {
    const app = await renderPeople();
    await selectPeople('Anna', 'Boris');

    await pullRemoval(app, boris);

    expect(await screen.findByText('1 selected')).toBeVisible();
  });

  test('is assigned to a member', async () => {
    await renderPeople();
    await selectPeople('Anna', 'Chloe');

    await pressControl('Assign');
    await pressControl(/Sam Taylor/, 'radio');

    expect(await screen.findAllByText('Sam Taylor')).toHaveLength(2);
  });

  test('can be assigned to active members only, who are shown with their load', async () => {
    await renderPeople({ rows: { ...churchRows, people: [boris, chloe] } });
    await selectPeople('Chloe');

    await pressControl('Assign');

    const options = await screen.findAllByRole('radio');
    expect(options).toHaveLength(2);
    expect(options[0]).toHaveTextContent(/Ruth Okafor.*0 people/);
    expect(options[1]).toHaveTextContent(/Sam Taylor.*1 person/);
  });

  test('cannot be assigned by a volunteer', async () => {
    await renderPeople({ role: 'volunteer' });

    await selectPeople('Anna');

    expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull();
  });

  test('is enrolled in a step', async () => {
    const { device } = await renderPeople();
    await selectPeople('Anna', 'Chloe');

    await pressControl('Enroll');
    await pressControl(/First call/, 'radio');

    await screen.findByRole('button', { name: 'Select' });
    expect(await device.listRows('enrollments')).toHaveLength(3);
  });

  test('is added to a home group', async () => {
    const { device } = await renderPeople();
    await selectPeople('Boris', 'Chloe');

    await pressControl('Classify');
    await pressControl(/Northside/, 'radio');

    await screen.findByText('2 people added to Northside');
    const homeGroupIds = (await device.listRows('people')).map(person => person.homeGroupId);
    expect(homeGroupIds).toEqual([homeGroup.id, homeGroup.id, homeGroup.id]);
  });

  test('cannot be added to an archived home group', async () => {
    await renderPeople();
    await selectPeople('Boris');

    await pressControl('Classify');

    await screen.findByText('Northside');
    expect(screen.queryByText(/Old Mill/)).toBeNull();
  });
});
