import { createLogin, pushRows } from '../dev/testServer';
import {
  addDaysToNow,
  buildEnrollment,
  buildPerson,
  buildPipeline,
  buildStep,
} from '../src/test/factories';
import {
  expect,
  fillField,
  getText,
  openTab,
  pressControl,
  setAirplaneMode,
  test,
} from './support/fixtures';

async function createStep(leader, values = {}) {
  const pipeline = buildPipeline({ name: 'Newcomers' });
  const step = buildStep({ pipelineId: pipeline.id, name: 'First call', ...values });
  await pushRows(leader, 'create', 'pipelines', [pipeline]);
  await pushRows(leader, 'create', 'steps', [step]);
  return step;
}

test('Offline capture', async ({ openDevice }) => {
  const leader = await createLogin('leader');
  await createStep(leader);
  const page = await openDevice(await createLogin('volunteer', leader));
  const secondPage = await openDevice(leader);
  await setAirplaneMode(page, true);

  await openTab(page, 'People');
  await pressControl(page, 'Capture someone');
  await fillField(page, 'First name', 'Anna');
  await fillField(page, 'Last name', 'K.');
  await fillField(page, 'Phone', '(202) 555-0143');
  await pressControl(page, 'Newcomers', 'radio');
  await pressControl(page, 'Save');

  await expect(getText(page, 'Anna K.')).toBeVisible();
  await expect(getText(page, 'Offline · Pending 1')).toBeVisible();

  await getText(page, 'Anna K.').click();
  await pressControl(page, 'Add note');
  await fillField(page, 'Note', 'New in town');
  await pressControl(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto('/people');
  await expect(getText(page, 'Offline · Pending 2')).toBeVisible();
  await setAirplaneMode(page, false);

  await openTab(secondPage, 'People');
  await getText(secondPage, 'Anna K.').click();
  await expect(getText(secondPage, 'New in town')).toBeVisible();
  await expect(getText(secondPage, 'Since today in First call')).toBeVisible();
});

test('Stale flag', async ({ openDevice }) => {
  const leader = await createLogin('leader');
  const step = await createStep(leader, { staleAfterDays: 7 });
  const person = buildPerson({ firstName: 'Anna', assigneeId: leader.memberId });
  await pushRows(leader, 'create', 'people', [person]);
  await pushRows(leader, 'create', 'enrollments', [
    buildEnrollment(person, step, { enteredStepAt: addDaysToNow(-8) }),
  ]);

  const page = await openDevice(leader);

  await expect(page.getByRole('button', { name: /Anna.*8 days in First call/ })).toBeVisible();
});
