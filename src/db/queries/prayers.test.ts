import { addDaysToNow, buildNote, buildPerson } from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { openPrayersQuery } from './prayers';

const person = buildPerson();

const buildPrayer = values =>
  buildNote({ personId: person.id, kind: 'prayer', prayerStatus: 'open', ...values });

async function listPrayerIds(notes, page = { limit: 10, offset: 0 }) {
  const { device } = await createSignedInDevice({ rows: { people: [person], notes } });
  const prayers = await device.workspace.database.runQuery(openPrayersQuery, page);
  return prayers.map(({ id }) => id);
}

test('prayers are paged, newest first', async () => {
  const prayers = [-3, -1, -2].map(days => buildPrayer({ createdAt: addDaysToNow(days) }));

  const ids = await listPrayerIds(prayers, { limit: 2, offset: 1 });

  expect(ids).toEqual([prayers[2].id, prayers[0].id]);
});

test('an answered prayer is not listed', async () => {
  expect(await listPrayerIds([buildPrayer({ prayerStatus: 'answered' })])).toEqual([]);
});

test('a prayer whose person is not on the device is not listed', async () => {
  expect(await listPrayerIds([buildPrayer({ personId: crypto.randomUUID() })])).toEqual([]);
});
