import { createLogin, pushRows } from '../dev/testServer';
import {
  addDaysToNow,
  buildEnrollment,
  buildPerson,
  buildPipeline,
  buildStep,
} from '../src/test/factories';
import { expect, fillField, getText, openTab, pressControl, test } from './support/fixtures';

const STEP_NAMES = ['Just met', 'First call', 'Coffee', 'Home group'];

/** Creates a church whose pipeline has `firstNames` in its first step, and returns its leader. */
async function createChurch(firstNames = ['Anna']) {
  const leader = await createLogin('leader');
  const pipeline = buildPipeline({ name: 'Newcomers' });
  const steps = STEP_NAMES.map((name, order) =>
    buildStep({ pipelineId: pipeline.id, name, order }),
  );
  const people = firstNames.map(firstName => buildPerson({ firstName }));
  const enrollments = people.map((person, index) =>
    buildEnrollment(person, steps[0], { enteredStepAt: addDaysToNow(index - people.length) }),
  );
  await pushRows(leader, 'create', 'pipelines', [pipeline]);
  await pushRows(leader, 'create', 'steps', steps);
  await pushRows(leader, 'create', 'people', people);
  await pushRows(leader, 'create', 'enrollments', enrollments);
  return leader;
}

async function openBoard(page, pipelineName = 'Newcomers') {
  await openTab(page, 'Pipelines');
  await getText(page, pipelineName).click();
}

function getColumn(page, stepName) {
  return page.getByRole('group', { name: stepName });
}

/** Presses a card until its drag preview appears. */
async function startDrag(page, firstName) {
  await getText(page, firstName).hover();
  await page.mouse.down();
  await expect(getText(page, firstName)).toHaveCount(2);
}

test('Custom pipeline', async ({ openDevice }) => {
  const leader = await createLogin('leader');
  const page = await openDevice(leader);
  const stepNames = ['Interested', 'Course', 'Date set'];

  await openTab(page, 'Pipelines');
  await pressControl(page, 'Start from scratch');
  await fillField(page, 'Pipeline name', 'Baptism prep');
  for (const name of stepNames) {
    await pressControl(page, 'Add step');
    await fillField(page, 'Step name', name);
    await pressControl(page, 'Done');
  }
  await pressControl(page, 'Save');

  const emptyColumns = stepNames.map(name => new RegExp(`${name}.*Nobody in this step`));
  await expect(page.getByRole('group')).toHaveText(emptyColumns);
  const secondPage = await openDevice(leader);
  await openBoard(secondPage, 'Baptism prep');
  await expect(secondPage.getByRole('group')).toHaveText(emptyColumns);
});

test('Move step', async ({ openDevice }) => {
  const leader = await createChurch();
  // At this width a point of the second column lies outside the zone that scrolls the board.
  const page = await openDevice(leader, { viewport: { width: 480, height: 844 } });
  await openBoard(page);

  await startDrag(page, 'Anna');
  await page.mouse.move(400, 300, { steps: 10 });
  await expect(getText(page, 'Let go to move to First call')).toBeVisible();
  await page.mouse.up();

  await getColumn(page, 'First call').getByRole('button', { name: /Anna/ }).click();
  await expect(getText(page, 'Moved to First call')).toBeVisible();
  const secondPage = await openDevice(leader);
  await openBoard(secondPage);
  await expect(getColumn(secondPage, 'First call')).toContainText('Anna');
});

test('holding a card at the edge scrolls the board to its last step', async ({ openDevice }) => {
  const page = await openDevice(await createChurch());
  await openBoard(page);

  await startDrag(page, 'Anna');
  await page.mouse.move(385, 300, { steps: 10 });
  await expect(getColumn(page, 'Home group')).toBeInViewport({ ratio: 0.9 });
  await page.mouse.up();

  await expect(getColumn(page, 'Home group')).toContainText('Anna');
});

test('a column loads further pages as it scrolls', async ({ openDevice }) => {
  const firstNames = Array.from({ length: 50 }, (_, index) => `Guest ${index + 1}`);
  const page = await openDevice(await createChurch(firstNames));
  await openBoard(page);

  await getText(page, 'Guest 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await getText(page, 'Guest 50').count()).toBe(1);
  }).toPass();
});
