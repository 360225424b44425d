/** The synced rows that a device holds and that the server shows a member, in comparable form. */
import { getTableColumns } from 'drizzle-orm';
import { requestJson, type Login } from '../../dev/testServer';
import {
  SYNCED_TABLE_NAMES,
  syncedTables,
  type SyncedRow,
  type SyncedTableName,
} from '../../src/db/tables';
import type { ApiSchemas } from '../../src/services/api/types';
import type { TestDevice } from '../../src/test/TestDevice';

export type View = { [Name in SyncedTableName]: SyncedRow<Name>[] };

export function readDeviceView(device: TestDevice): Promise<View> {
  return buildView(tableName => device.listRows(tableName));
}

export async function fetchServerView(login: Login): Promise<View> {
  const page = await requestJson<ApiSchemas['PullResponse']>(login, 'GET', '/sync/pull');
  if (page.hasMore) throw new Error(`the rows of member ${login.memberId} exceed one page`);
  return buildView(async tableName => page.changes[tableName]);
}

export async function expectConvergence(device: TestDevice, login: Login): Promise<void> {
  expect(await readDeviceView(device)).toEqual(await fetchServerView(login));
}

async function buildView(
  listRows: (tableName: SyncedTableName) => Promise<{ id: string }[]>,
): Promise<View> {
  const view: Record<string, object[]> = {};
  for (const tableName of SYNCED_TABLE_NAMES) {
    const columns = getTableColumns(syncedTables[tableName]);
    const isSharedField = ([name]: [string, unknown]) => name in columns && name !== 'searchName';
    view[tableName] = (await listRows(tableName))
      .sort((left, right) => left.id.localeCompare(right.id))
      .map(row => Object.fromEntries(Object.entries(row).filter(isSharedField)));
  }
  return view as View;
}
