import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { awaitingOutcomeQuery } from '../../db/queries/interactions';
import { formatLocalDate } from '../../domain/calendarDays';
import { hrefs } from '../../navigation/hrefs';
import { addDaysToNow, buildInteraction, buildPerson } from '../../test/factories';
import { fillField, pressControl, renderApp, restartApp } from '../../test/renderApp';

const CALL_PROMPT = 'How did the call with Anna go?';

const anna = buildPerson({ firstName: 'Anna', phone: '+12025550143' });

const getDateInDays = dayCount => formatLocalDate(addDaysToNow(dayCount));

function renderPerson(values = {}, rows = {}) {
  const people = [{ ...anna, ...values }];
  return renderApp({ url: hrefs.person(anna.id), rows: { people, ...rows } });
}

describe('calling and messaging', () => {
  test('a call is logged before the dialer opens', async () => {
    const { device } = await renderPerson();
    const rowsWhenOpened = new Promise(resolve => {
      device.adapters.links.openUrl = async () => resolve(device.listRows('interactions'));
    });

    await pressControl('Call');

    expect(await rowsWhenOpened).toMatchObject([{ personId: anna.id, type: 'call' }]);
  });

  test('a double tap opens the dialer once', async () => {
    const { device } = await renderPerson();
    const button = await screen.findByRole('button', { name: 'Call' });
    // Offline and with a stopped clock, no time passes between the taps.
    device.adapters.network.setAirplaneMode(true);
    const now = new Date();
    device.adapters.clock.now = () => now;

    await fireEvent.press(button);
    await fireEvent.press(button);

    await screen.findByText(CALL_PROMPT);
    expect(device.adapters.links.openedUrls).toEqual(['tel:+12025550143']);
  });

  test('one tap on a follow-up saves the outcome, the summary and a task', async () => {
    const { device } = await renderPerson();
    await pressControl('Call');
    await pressControl('No answer', 'radio');
    await fillField('Summary', 'Try in the evening');

    await pressControl('In 3 days');

    await screen.findByText(/Follow-up set for/);
    expect(await device.listRows('interactions')).toMatchObject([
      { callOutcome: 'noAnswer', summary: 'Try in the evening' },
    ]);
    expect(await device.listRows('tasks')).toMatchObject([
      { title: 'Call Anna', personId: anna.id, dueAt: `${getDateInDays(3)}T10:00:00.000Z` },
    ]);
  });

  test('from Today, a call with its outcome and a follow-up takes three taps', async () => {
    const { device } = await renderApp({ rows: { people: [anna] } });

    await pressControl('Call Anna');
    await pressControl('Reached', 'radio');
    await pressControl('Next week');

    await screen.findByText(/Follow-up set for/);
    expect(await device.listRows('interactions')).toMatchObject([{ callOutcome: 'reached' }]);
    expect(await device.listRows('tasks')).toHaveLength(1);
  });

  test('the outcome is asked for on return from the dialer', async () => {
    const { device } = await renderPerson();
    const { appState, links } = device.adapters;
    links.openUrl = async () => appState.setStatus('background');
    await pressControl('Call');
    await waitFor(() => expect(appState.getStatus()).toBe('background'));

    appState.setStatus('active');

    expect(await screen.findByText(CALL_PROMPT)).toBeOnTheScreen();
  });

  test('the outcome is asked for at the next launch if the app ended during the call', async () => {
    const { device } = await renderPerson();
    await pressControl('Call');
    await screen.findByText('Today · Call');

    await restartApp(device);

    expect(await screen.findByText(CALL_PROMPT)).toBeOnTheScreen();
  });

  test('dismissing the prompt keeps the call, which then awaits no outcome', async () => {
    const { device } = await renderPerson();
    await pressControl('Call');

    await pressControl('Close');

    expect(await device.workspace.database.runQuery(awaitingOutcomeQuery)).toBeNull();
    expect(await device.listRows('interactions')).toMatchObject([{ callOutcome: null }]);
  });

  test('a skipped outcome can be added from the timeline', async () => {
    await renderPerson({}, { interactions: [buildInteraction({ personId: anna.id })] });

    await pressControl('Say how it went');
    await pressControl('Reached', 'radio');
    await pressControl('Save');

    expect(await screen.findByText('Call · Reached')).toBeVisible();
  });

  test('a dialer that does not open is reported, and the call is saved as unanswered', async () => {
    const { device } = await renderPerson();
    device.adapters.links.openUrl = () => Promise.reject(new Error('no app handles the URL'));

    await pressControl('Call');

    expect(await screen.findByText(/The call didn’t start/)).toBeVisible();
    expect(await device.listRows('interactions')).toMatchObject([{ callOutcome: 'noAnswer' }]);
    expect(await device.workspace.database.runQuery(awaitingOutcomeQuery)).toBeNull();
  });

  test('Call is disabled for a person without a number', async () => {
    await renderPerson({ phone: null });

    expect(await screen.findByRole('button', { name: 'Call' })).toBeDisabled();
  });

  test.each([
    ['Send an SMS', 'sms:+12025550143'],
    ['Send a WhatsApp message', 'https://wa.me/12025550143'],
  ])('"%s" logs a message and opens %s', async (label, expectedUrl) => {
    const { device } = await renderPerson();

    await pressControl(label);

    await screen.findByText('Your message to Anna');
    expect(device.adapters.links.openedUrls).toEqual([expectedUrl]);
    expect(await device.listRows('interactions')).toMatchObject([{ type: 'message' }]);
  });

  test('the network of a handle is asked for once', async () => {
    const { device } = await renderPerson({ socialHandle: '@anna.k' });
    await pressControl('Open profile');
    await pressControl('Telegram', 'radio');
    await waitFor(() => expect(screen.queryByText('Social handle')).toBeNull());

    await pressControl('Open profile');

    expect(device.adapters.links.openedUrls).toEqual(Array(2).fill('https://t.me/anna.k'));
  });
});

describe('snoozing', () => {
  async function openSnoozeSheet(values) {
    const { device } = await renderPerson(values);
    await pressControl('More actions');
    await pressControl('Snooze');
    return device;
  }

  test.each([
    [/Tomorrow/, 1],
    [/Next week/, 7],
  ])('%s snoozes for %i days', async (label, dayCount) => {
    const device = await openSnoozeSheet();

    await pressControl(label);

    const [person] = await device.listRows('people');
    expect(person.snoozedUntil).toBe(getDateInDays(dayCount));
  });

  test('a snooze can end on a chosen date', async () => {
    const device = await openSnoozeSheet();

    await pressControl('Pick a date…');
    await fillField('YYYY-MM-DD', getDateInDays(40));
    await pressControl('OK');

    expect(await device.listRows('people')).toMatchObject([{ snoozedUntil: getDateInDays(40) }]);
  });

  test('a snooze can be ended early', async () => {
    const device = await openSnoozeSheet({ snoozedUntil: getDateInDays(5) });

    await pressControl('End snooze');

    expect(await device.listRows('people')).toMatchObject([{ snoozedUntil: null }]);
  });

  test('Undo restores the previous snooze', async () => {
    const device = await openSnoozeSheet({ snoozedUntil: getDateInDays(5) });
    await pressControl(/Tomorrow/);

    await pressControl('Undo');

    expect(await device.listRows('people')).toMatchObject([{ snoozedUntil: getDateInDays(5) }]);
  });
});
