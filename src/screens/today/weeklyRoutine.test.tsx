import { screen } from '@testing-library/react-native';
import { formatLocalDate } from '../../domain/calendarDays';
import { resumeAppAt } from '../../test/appClock';
import { addDaysToNow, buildMember, MEMBER_ID } from '../../test/factories';
import { fillField, openTab, pressControl, renderApp } from '../../test/renderApp';

async function capturePerson(firstName, phone) {
  await pressControl('Capture someone');
  await fillField('First name', firstName);
  await fillField('Phone', phone);
  await pressControl('Save');
  await screen.findByRole('button', { name: `Call ${firstName}` });
}

async function assignPeople(names, memberName) {
  await openTab('People');
  await pressControl('Select');
  for (const name of names) await pressControl(name, 'checkbox');
  await pressControl('Assign');
  await pressControl(memberName, 'radio');
  await openTab('Today');
}

/** Takes three of the four taps that calling, logging and scheduling may take. */
async function callWithFollowUp(firstName) {
  await pressControl(`Call ${firstName}`);
  await pressControl('No answer', 'radio');
  await pressControl('Tomorrow');
  await screen.findByText(/^Follow-up set for/);
}

test('Weekly routine', async () => {
  const volunteer = buildMember({ displayName: 'Sam Taylor' });
  const tomorrow = addDaysToNow(1);
  const { device, backend } = await renderApp({ rows: { members: [volunteer] } });
  device.adapters.network.setAirplaneMode(true);

  await capturePerson('Anna', '202 555 0143');
  await capturePerson('Boris', '202 555 0144');
  await capturePerson('Chloe', '202 555 0145');
  await assignPeople([/Boris/, /Chloe/], /Sam Taylor/);
  await screen.findByText('Not contacted yet · 1');
  await callWithFollowUp('Anna');

  expect(device.adapters.links.openedUrls).toEqual(['tel:+12025550143']);
  expect(await screen.findByText('Nobody is waiting')).toBeVisible();

  await pressControl('Everyone', 'tab');
  await pressControl('Snooze Boris');
  await pressControl(/^Tomorrow/);

  await screen.findByText('Not contacted yet · 1');
  expect(screen.queryByRole('button', { name: 'Call Boris' })).toBeNull();

  resumeAppAt(device, tomorrow);

  expect(await screen.findByRole('button', { name: 'Call Boris' })).toBeVisible();
  expect(await screen.findByRole('checkbox', { name: 'Call Anna' })).toBeVisible();

  device.adapters.network.setAirplaneMode(false);

  await screen.findByRole('button', { name: 'Synced' });
  expect(backend.listRows('interactions')).toMatchObject([{ callOutcome: 'noAnswer' }]);
  expect(backend.listRows('tasks')).toMatchObject([{ title: 'Call Anna' }]);
  expect(backend.listRows('people')).toMatchObject([
    { firstName: 'Anna', assigneeId: MEMBER_ID },
    { firstName: 'Boris', assigneeId: volunteer.id, snoozedUntil: formatLocalDate(tomorrow) },
    { firstName: 'Chloe', assigneeId: volunteer.id },
  ]);
});
