import { createSignedOutDevice } from '../test/fakeDevices';
import { applyMigrations } from './migrate';

const CREATE_TABLE = ['create table items (value);'];
const insertItem = value => [`insert into items values (${value});`];

let connection;
beforeEach(async () => {
  connection = await createSignedOutDevice().device.adapters.sqlite.openDatabase('test.db');
});
afterEach(() => connection.close());

test('only the migrations that the file lacks are applied', async () => {
  await applyMigrations(connection, [CREATE_TABLE, insertItem(1)]);

  await applyMigrations(connection, [CREATE_TABLE, insertItem(1), insertItem(2)]);

  expect(await connection.query('select value from items', [])).toEqual([[1], [2]]);
});

test('a failed migration changes nothing, and the earlier ones stay applied', async () => {
  const failingMigration = [...insertItem(1), 'insert into missing values (1);'];

  await expect(applyMigrations(connection, [CREATE_TABLE, failingMigration])).rejects.toThrow(
    'no such table',
  );

  expect(await connection.query('select value from items', [])).toEqual([]);
  expect(await connection.query('pragma user_version', [])).toEqual([[1]]);
});
