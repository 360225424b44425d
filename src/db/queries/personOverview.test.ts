import {
  addDaysToNow,
  buildInteraction,
  buildNote,
  buildPerson,
  buildTask,
} from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { personOverviewQuery } from './personOverview';

const person = buildPerson();
const personId = person.id;

async function readOverview(rows) {
  const { device } = await createSignedInDevice({ rows: { people: [person], ...rows } });
  return device.workspace.database.runQuery(personOverviewQuery, personId);
}

test('the last interaction is the one that occurred last, whenever it was logged', async () => {
  const expected = buildInteraction({ personId, occurredAt: addDaysToNow(-1) });
  const backdated = buildInteraction({ personId, occurredAt: addDaysToNow(-9) });

  const overview = await readOverview({ interactions: [expected, backdated, buildInteraction()] });

  expect(overview.lastInteraction).toEqual(expected);
});

test('the next task is the open one that is due first', async () => {
  const expected = buildTask({ personId, dueAt: addDaysToNow(2) });

  const overview = await readOverview({
    tasks: [
      buildTask({ personId, dueAt: null }),
      buildTask({ personId, dueAt: addDaysToNow(1), done: true }),
      buildTask({ personId, dueAt: addDaysToNow(3) }),
      buildTask({ dueAt: addDaysToNow(1) }),
      expected,
    ],
  });

  expect(overview.nextTask).toEqual(expected);
});

test('only the open prayers of the person are listed', async () => {
  const expected = buildNote({ personId, kind: 'prayer', prayerStatus: 'open' });

  const overview = await readOverview({
    notes: [
      expected,
      buildNote({ personId }),
      buildNote({ personId, kind: 'prayer', prayerStatus: 'answered' }),
      buildNote({ kind: 'prayer', prayerStatus: 'open' }),
    ],
  });

  expect(overview.openPrayers).toEqual([expected]);
});
