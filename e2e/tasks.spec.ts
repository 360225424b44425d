import { createLogin } from '../dev/testServer';
import { addDaysToNow } from '../src/test/factories';
import {
  expect,
  fillField,
  getControl,
  getText,
  openTab,
  pressControl,
  test,
} from './support/fixtures';

test('Calendar export', async ({ openDevice }) => {
  const page = await openDevice(await createLogin('leader'), { timezoneId: 'UTC' });
  await page.evaluate(() => fakeAdapters.permissions.setStatus('calendar', 'granted'));
  const tomorrow = addDaysToNow(1).slice(0, 10);

  await openTab(page, 'Tasks');
  await pressControl(page, 'New task');
  await fillField(page, 'Title', 'Hospital visit');
  await pressControl(page, /^Due date/);
  await fillField(page, 'YYYY-MM-DD', tomorrow);
  await pressControl(page, 'OK');
  await pressControl(page, /^Time/);
  await fillField(page, 'HH:mm', '10:00');
  await pressControl(page, 'OK');
  await pressControl(page, /^Export to calendar/, 'switch');
  await expect(getControl(page, /^Export to calendar/, 'switch')).toBeChecked();
  await pressControl(page, 'Save');

  await expect(getText(page, /^Tomorrow, 10:00/)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => [...fakeAdapters.calendar.events.values()]))
    .toMatchObject([{ title: 'Hospital visit', startsAt: `${tomorrow}T10:00:00.000Z` }]);
});
