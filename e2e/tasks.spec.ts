import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { createLogin } from '../dev/testServer';
import {
  expect,
  fillField,
  getControl,
  getText,
  openTab,
  pressControl,
  test,
} from './support/fixtures';

dayjs.extend(utc);
dayjs.extend(timezone);

const TIME_ZONE = 'Europe/Vienna';

test('Calendar export', async ({ openDevice }) => {
  const page = await openDevice(await createLogin('leader'), { timezoneId: TIME_ZONE });
  await page.evaluate(() => fakeAdapters.permissions.setStatus('calendar', 'granted'));
  const tomorrow = dayjs().tz(TIME_ZONE).add(1, 'day').format('YYYY-MM-DD');
  const startsAt = dayjs.tz(`${tomorrow} 10:00`, TIME_ZONE).toISOString();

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
    .toMatchObject([{ title: 'Hospital visit', startsAt }]);
});
