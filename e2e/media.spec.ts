import { createLogin, pushRows } from '../dev/testServer';
import { buildPerson } from '../src/test/factories';
import {
  expect,
  fillField,
  getText,
  pressControl,
  setAirplaneMode,
  test,
} from './support/fixtures';

let leader;
let personUrl;

test.beforeEach(async () => {
  leader = await createLogin('leader');
  const person = buildPerson();
  await pushRows(leader, 'create', 'people', [person]);
  personUrl = `/person/${person.id}`;
});

/** Moves the fake clock forward and stops it there, so that a slow machine changes no duration. */
function advanceClock(page, durationMs) {
  return page.evaluate(offsetMs => {
    const timeMs = fakeAdapters.clock.now().getTime() + offsetMs;
    fakeAdapters.clock.now = () => new Date(timeMs);
  }, durationMs);
}

async function recordTwentySeconds(page) {
  await page.goto(personUrl);
  await pressControl(page, 'Record voice note');
  await advanceClock(page, 0);
  await pressControl(page, 'Record');
  await expect(getText(page, 'Recording')).toBeVisible();
  await advanceClock(page, 20_000);
  await expect(getText(page, '0:20')).toBeVisible();
}

async function expectPlayback(page) {
  await pressControl(page, 'Play voice note');
  await expect(getText(page, /^0:(0[1-9]|1\d) \/ 0:20$/)).toBeVisible();
}

async function expectPhoto(page) {
  await expect(page.locator('img[src^="data:"]').last()).toHaveJSProperty('naturalWidth', 240);
}

test('Voice note', async ({ openDevice }) => {
  const page = await openDevice(leader);

  await recordTwentySeconds(page);
  await pressControl(page, 'Stop');
  await fillField(page, 'Caption (optional)', 'About her new job');
  await pressControl(page, 'Save');

  await expect(getText(page, 'Uploaded')).toBeVisible();
  await expect(getText(page, '0:20')).toBeVisible();

  const secondPage = await openDevice(leader);
  await secondPage.goto(personUrl);
  await expect(getText(secondPage, 'About her new job')).toBeVisible();
  await expectPlayback(secondPage);
});

test('a paused recording survives the app being killed offline', async ({ openDevice }) => {
  const page = await openDevice(leader);
  await setAirplaneMode(page, true);
  await recordTwentySeconds(page);
  await pressControl(page, 'Pause');
  await expect(getText(page, 'Paused')).toBeVisible();

  await page.goto(personUrl);

  await expect(getText(page, 'Saved on this phone, waiting to upload')).toBeVisible();
  await expectPlayback(page);
});

test('a photo that a second device has shown is there offline', async ({ openDevice }) => {
  const page = await openDevice(leader);
  const secondPage = await openDevice(leader);
  await page.goto(`${personUrl}/edit`);
  await pressControl(page, 'Take a photo');
  await pressControl(page, 'Take the photo');
  await secondPage.goto('/people');
  await expectPhoto(secondPage);

  await setAirplaneMode(secondPage, true);
  await secondPage.reload();

  await expectPhoto(secondPage);
});
