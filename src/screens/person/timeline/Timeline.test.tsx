import { screen, waitFor } from '@testing-library/react-native';
import { SETTINGS_URL } from '../../../../dev/adapters/links';
import { formatLocalDate } from '../../../domain/calendarDays';
import { PAGE_SIZE } from '../../../hooks/useLocalQuery';
import { hrefs } from '../../../navigation/hrefs';
import {
  addDaysToNow,
  buildMember,
  buildNote,
  buildPerson,
  buildVoiceNote,
  MEMBER_ID,
} from '../../../test/factories';
import { createSignedInDevice } from '../../../test/fakeDevices';
import { fillField, pressControl, renderApp, renderDevice } from '../../../test/renderApp';

const anna = buildPerson();
const personId = anna.id;
const sam = buildMember({ displayName: 'Sam Taylor' });

function renderTimeline(rows = {}, role = 'volunteer') {
  const url = hrefs.person(personId);
  return renderApp({ url, role, rows: { people: [anna], members: [sam], ...rows } });
}

test('an entry shows its author and date', async () => {
  const createdAt = '2020-03-14T15:30:00.000Z';
  await renderTimeline({ notes: [buildNote({ personId, createdAt, byMemberId: sam.id })] });

  expect(await screen.findByText(/^Sam Taylor · Mar 14, 2020, 3:30\sPM$/)).toBeVisible();
});

test('a timeline of 1,000 entries renders less than a page of them', async () => {
  const notes = Array.from({ length: 1_000 }, () => buildNote({ personId, text: 'Visited' }));
  await renderTimeline({ notes });

  expect((await screen.findAllByText('Visited')).length).toBeLessThan(PAGE_SIZE);
});

describe('notes', () => {
  test.each([
    ['Note', 'Note', { kind: 'note', prayerStatus: null }],
    ['Comment', 'Comment', { kind: 'comment', prayerStatus: null }],
    ['Prayer', 'Prayer request', { kind: 'prayer', prayerStatus: 'open' }],
  ])('the tab %s saves that kind of note', async (tabName, fieldLabel, expected) => {
    const { device } = await renderTimeline();
    await pressControl('Add note');

    await pressControl(tabName, 'tab');
    await fillField(fieldLabel, ' New in town ');
    await pressControl('Save');

    await screen.findAllByText('New in town');
    expect(await device.listRows('notes')).toMatchObject([{ ...expected, text: 'New in town' }]);
  });

  test('a blank note is rejected beside its field', async () => {
    await renderTimeline();
    await pressControl('Add note');

    await fillField('Note', '  ');
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Please fill this in.');
  });

  test('a note being typed can still be saved after a pull removes the person', async () => {
    const { device, backend } = await renderTimeline();
    await pressControl('Add note');
    await fillField('Note', 'Asked about baptism');

    backend.writeRows('people', [{ id: personId, deleted: true }]);
    await device.synchronize();
    await screen.findByText(/no longer on your phone/);
    await pressControl('Save');

    await waitFor(() =>
      expect(backend.listRows('notes')).toMatchObject([{ text: 'Asked about baptism' }]),
    );
  });

  test('an answered prayer can be reopened', async () => {
    const prayer = buildNote({ personId, kind: 'prayer', prayerStatus: 'answered' });
    await renderTimeline({ notes: [prayer] });

    await pressControl('Reopen');

    expect(await screen.findByText('Open prayer request')).toBeVisible();
  });
});

describe('encounters', () => {
  async function openEncounterForm() {
    const { device } = await renderTimeline();
    await pressControl('Add');
    await pressControl(/Log an encounter/);
    return device;
  }

  test('a meeting can be logged on a past date', async () => {
    const device = await openEncounterForm();
    const date = formatLocalDate(addDaysToNow(-5));

    await pressControl('Meeting', 'radio');
    await pressControl('Date, Today');
    await fillField('YYYY-MM-DD', date);
    await pressControl('OK');
    await fillField('Summary', 'Coffee in town');
    await fillField('Duration in minutes', '45');
    await pressControl('Save');

    await screen.findByText('Meeting · 45 min');
    expect(await device.listRows('interactions')).toMatchObject([
      { occurredAt: expect.stringContaining(date), summary: 'Coffee in town' },
    ]);
  });

  test('a time in the future is rejected', async () => {
    const device = await openEncounterForm();
    await screen.findByLabelText('Summary');
    device.adapters.clock.setTime(addDaysToNow(-1));

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a time that has passed.');
  });

  test.each(['1.5', '1441'])('the duration %s is rejected', async duration => {
    await openEncounterForm();

    await fillField('Duration in minutes', duration);
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/whole number, up to 1440/);
  });
});

describe('retraction', () => {
  test.each([
    ['its author', 'volunteer', MEMBER_ID],
    ['staff', 'staff', sam.id],
    ['a leader', 'leader', sam.id],
  ])('a note that %s retracts leaves a "removed by" line', async (_, role, byMemberId) => {
    const note = buildNote({ personId, byMemberId });
    await renderTimeline({ notes: [note] }, role);

    await pressControl('Remove this entry');
    await pressControl('Remove');

    expect(await screen.findByText('Removed by Ruth Okafor')).toBeVisible();
    expect(screen.queryByText(note.text)).toBeNull();
  });

  test('a retracted voice note leaves a "removed by" line', async () => {
    await renderTimeline({ voiceNotes: [buildVoiceNote({ personId, caption: 'After church' })] });

    await pressControl('Remove this entry');
    await pressControl('Remove');

    expect(await screen.findByText('Removed by Ruth Okafor')).toBeVisible();
    expect(screen.queryByText('After church')).toBeNull();
  });

  test("a volunteer is not offered to retract a teammate's note", async () => {
    const note = buildNote({ personId, byMemberId: sam.id });
    await renderTimeline({ notes: [note] });

    await screen.findByText(note.text);

    expect(screen.queryByRole('button', { name: 'Remove this entry' })).toBeNull();
  });
});

describe('without access to the microphone', () => {
  async function renderWithoutMicrophone() {
    const { device } = await createSignedInDevice({ rows: { people: [anna] } });
    device.adapters.permissions.setStatus('microphone', 'blocked');
    await renderDevice(device, hrefs.person(personId));
    return device;
  }

  test('Microphone denied', async () => {
    await renderWithoutMicrophone();

    expect(await screen.findByText(/microphone access was refused/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Record voice note' })).toBeDisabled();

    await pressControl('Add note');
    await fillField('Note', 'Written instead');
    await pressControl('Save');

    expect(await screen.findByText('Written instead')).toBeVisible();
  });

  test("the reason leads to the system's settings", async () => {
    const device = await renderWithoutMicrophone();

    await pressControl('Open settings');

    expect(device.adapters.links.openedUrls).toEqual([SETTINGS_URL]);
  });
});
