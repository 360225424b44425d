import { getSyncBadgeParts } from './syncBadge';

const ONLINE = { connection: 'online', progress: null };
const SUMMARY = { pendingCount: 0, rejectedCount: 0, lastSyncedAt: '2027-01-08T07:00:00.000Z' };

test.each([
  [{}, ['synced']],
  [{ connection: 'unknown' }, ['syncing']],
  [{ progress: 0.5 }, ['syncing']],
  [{ lastSyncedAt: null }, ['syncing']],
  [{ connection: 'failing' }, ['failing']],
  [{ pendingCount: 2 }, ['pending']],
  [{ rejectedCount: 1 }, ['rejected']],
  [
    { connection: 'offline', pendingCount: 2, rejectedCount: 1 },
    ['rejected', 'offline', 'pending'],
  ],
])('%j reads %j', (state, expected) => {
  const parts = getSyncBadgeParts({ ...ONLINE, ...state }, { ...SUMMARY, ...state });

  expect(parts.map(part => part.status)).toEqual(expected);
});

test('an outbox that has not been read never reads as synced', () => {
  expect(getSyncBadgeParts(ONLINE, undefined)).toEqual([{ status: 'syncing' }]);
});
