import { createLogin, requestJson } from '../dev/testServer';
import { addDaysToNow } from '../src/test/factories';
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

const PHONES_BY_NAME = { Anna: '202 555 0143', Boris: '202 555 0144', Chloe: '202 555 0145' };

async function countTaps(page, operation) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await operation();
  return (await counter.jsonValue()).tapCount;
}

test('Weekly routine', async ({ openDevice }) => {
  const leader = await createLogin('leader');
  const volunteer = await createLogin('volunteer', leader, 'Sam Taylor');
  const page = await openDevice(leader);
  await setAirplaneMode(page, true);

  await test.step('capture three people', async () => {
    for (const [name, phone] of Object.entries(PHONES_BY_NAME)) {
      await pressControl(page, 'Capture someone');
      await fillField(page, 'First name', name);
      await fillField(page, 'Phone', phone);
      await pressControl(page, 'Save');
    }
    await expect(getText(page, 'Not contacted yet · 3')).toBeVisible();
  });

  await test.step('assign two of them at once', async () => {
    await openTab(page, 'People');
    await pressControl(page, 'Select');
    await pressControl(page, /Boris/, 'checkbox');
    await pressControl(page, /Chloe/, 'checkbox');
    await pressControl(page, 'Assign');
    await pressControl(page, /Sam Taylor/, 'radio');
    await openTab(page, 'Today');
    await expect(getText(page, 'Not contacted yet · 1')).toBeVisible();
  });

  await test.step('call the third, log it and schedule the next call', async () => {
    const tapCount = await countTaps(page, async () => {
      await pressControl(page, 'Call Anna');
      await pressControl(page, 'No answer', 'radio');
      await pressControl(page, 'Tomorrow');
      await expect(getText(page, /^Follow-up set for/)).toBeVisible();
    });
    expect(tapCount).toBeLessThanOrEqual(4);
    await expect(getText(page, 'Nobody is waiting')).toBeVisible();
  });

  await test.step('snooze someone until tomorrow', async () => {
    await pressControl(page, 'Everyone', 'tab');
    await pressControl(page, 'Snooze Boris');
    await pressControl(page, /^Tomorrow/);
    await expect(getText(page, 'Not contacted yet · 1')).toBeVisible();
    await expect(getText(page, 'Boris')).toBeHidden();
  });

  await test.step('find the snooze ended and the follow-up due the next day', async () => {
    await page.evaluate(time => {
      fakeAdapters.clock.setTime(time);
      fakeAdapters.appState.setStatus('active');
    }, addDaysToNow(1));
    await expect(getText(page, 'Boris')).toBeVisible();
    await expect(getControl(page, 'Call Anna', 'checkbox')).toBeVisible();
  });

  await test.step('sync', async () => {
    await setAirplaneMode(page, false);
    await waitUntilSynced(page);
    const { changes } = await requestJson(leader, 'GET', '/sync/pull');
    expect(changes.interactions).toMatchObject([{ type: 'call', callOutcome: 'noAnswer' }]);
    expect(changes.tasks).toMatchObject([{ title: 'Call Anna' }]);

    // This device's clock has not moved, so Boris is still snoozed.
    const volunteerPage = await openDevice(volunteer);
    await expect(getText(volunteerPage, 'Chloe')).toBeVisible();
    await expect(getText(volunteerPage, 'Not contacted yet · 1')).toBeVisible();
  });
});
