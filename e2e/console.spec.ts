import { AxeBuilder } from '@axe-core/playwright';
import { createLogin, getTestServer, pushRows } from '../dev/testServer';
import {
  addDaysToNow,
  buildEnrollment,
  buildInteraction,
  buildNote,
  buildPerson,
  buildPipeline,
  buildStep,
  buildTask,
  buildVoiceNote,
} from '../src/test/factories';
import {
  expect,
  fillField,
  getControl,
  getText,
  openTab,
  pressControl,
  setAirplaneMode,
  test,
  waitUntilSynced,
} from './support/fixtures';

/** Two people, one with an invalid number, then a duplicate and a row without a name. */
const SHEET = [
  'Name;Mobile;Small group',
  'Hélène Bœuf;020 7946 0018;Northside',
  'Boris Lind;123;',
  'Hélène Bœuf;020 7946 0018;',
  ';020 7946 0019;',
].join('\r\n');

/** Each step ends on the next page of the wizard. */
const IMPORT_STEPS = [
  async page => {
    const file = { name: 'people.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) };
    await page.getByLabel('Spreadsheet').setInputFiles(file);
    await page.getByLabel('Country for phone numbers').selectOption('GB');
    await submitForm(page, 'Continue');
  },
  page => submitForm(page, 'Preview'),
  page => submitForm(page, 'Import 2 people'),
];

function openConsolePath(page, path) {
  return page.goto(`${getTestServer().url}/console${path}`);
}

async function submitForm(page, buttonName) {
  await Promise.all([page.waitForEvent('load'), pressControl(page, buttonName)]);
}

async function signInToConsole(page, { email, password }) {
  await openConsolePath(page, '/');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await submitForm(page, 'Sign in');
}

/** Creates a person with every kind of timeline entry, and a deleted person. */
async function createChurchContent(leader) {
  const pipeline = buildPipeline();
  const step = buildStep({ pipelineId: pipeline.id, actionNeeded: true });
  const person = buildPerson({ phone: '+12025550143', assigneeId: leader.memberId });
  const deletedPerson = buildPerson({ firstName: 'Boris' });
  const personId = person.id;
  const rowsByTable = {
    pipelines: [pipeline],
    steps: [step],
    people: [person, deletedPerson],
    enrollments: [buildEnrollment(person, step)],
    interactions: [buildInteraction({ personId, callOutcome: 'reached' })],
    notes: [
      buildNote({ personId }),
      buildNote({ personId, kind: 'prayer', prayerStatus: 'answered' }),
    ],
    voiceNotes: [buildVoiceNote({ personId })],
    tasks: [buildTask({ personId, assigneeId: leader.memberId, dueAt: addDaysToNow(-1) })],
  };
  for (const [table, rows] of Object.entries(rowsByTable)) {
    await pushRows(leader, 'create', table, rows);
  }
  await pushRows(leader, 'delete', 'people', [{ id: deletedPerson.id }]);
  return { person, deletedPerson };
}

async function expectNoViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
  expect.soft(descriptions, page.url()).toEqual([]);
}

test('Web console shows a person who was captured offline', async ({ openDevice, page }) => {
  const leader = await createLogin('leader');
  const appPage = await openDevice(await createLogin('volunteer', leader));
  await setAirplaneMode(appPage, true);
  await appPage.goto('/capture');
  await fillField(appPage, 'First name', 'Anna');
  await fillField(appPage, 'Phone', '(202) 555-0143');
  await pressControl(appPage, 'Save');
  await expect(getText(appPage, 'Offline · Pending 1')).toBeVisible();

  await setAirplaneMode(appPage, false);
  await waitUntilSynced(appPage);
  await signInToConsole(page, leader);
  await openConsolePath(page, '/people');

  await expect(page.getByRole('row', { name: /Anna.*202.555.0143/ })).toBeVisible();
});

test('Web console imports a sheet, whose people appear in the app', async ({
  openDevice,
  page,
}) => {
  const staff = await createLogin('staff', await createLogin('leader'));
  const appPage = await openDevice(staff);
  await openTab(appPage, 'People');
  await signInToConsole(page, staff);
  await openConsolePath(page, '/import');

  for (const runStep of IMPORT_STEPS) await runStep(page);

  await expect(getControl(appPage, /Hélène Bœuf.*\+44 20 7946 0018/)).toBeVisible();
  await expect(getText(appPage, 'Boris Lind')).toBeVisible();
});

test('Web console shows markup in a name as text', async ({ page }) => {
  const leader = await createLogin('leader');
  const firstName = '"><em>Anna</em> &amp; <br>Ben';
  await pushRows(leader, 'create', 'people', [buildPerson({ firstName })]);
  await signInToConsole(page, leader);
  await openConsolePath(page, '/people');

  await page.getByRole('link', { name: firstName }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(firstName);
  await expect(page.locator('em')).toHaveCount(0);
});

test('Web console refuses a volunteer', async ({ page }) => {
  const volunteer = await createLogin('volunteer', await createLogin('leader'));

  await signInToConsole(page, volunteer);

  await expect(page.getByText('The console is for leaders and staff')).toBeVisible();
  await openConsolePath(page, '/people');
  await expect(page).toHaveURL(/\/console\/sign-in/);
});

for (const [colorScheme, width] of [
  ['light', 1280],
  ['dark', 390],
]) {
  test(`Web console has no axe violation, ${colorScheme} at ${width} px`, async ({ page }) => {
    test.slow();
    const leader = await createLogin('leader');
    const listPaths = ['/', '/people', '/deleted', '/audit'];
    const checkPaths = async paths => {
      for (const path of paths) {
        await openConsolePath(page, path);
        await expect(getControl(page, 'Sign out')).toBeVisible();
        await expectNoViolations(page);
      }
    };
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 844 });

    await signInToConsole(page, { ...leader, password: 'not-the-password' });
    await expectNoViolations(page);
    await openConsolePath(page, '/missing-page');
    await expectNoViolations(page);

    await signInToConsole(page, leader);
    await checkPaths(listPaths);
    const { person, deletedPerson } = await createChurchContent(leader);
    await checkPaths([...listPaths, `/people/${person.id}`, `/deleted/${deletedPerson.id}/erase`]);

    await checkPaths(['/import']);
    for (const runStep of IMPORT_STEPS) {
      await runStep(page);
      await expectNoViolations(page);
    }
  });
}
