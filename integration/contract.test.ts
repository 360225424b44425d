/** Holds the stand-in that the screen tests use to the behavior of the real server. */
import { InMemorySyncServer } from '../dev/InMemorySyncServer';
import { createLogin, requestJson } from '../dev/testServer';

async function connectToStandIn() {
  const server = new InMemorySyncServer();
  return async (method, path, body) => {
    const request = new Request(`https://api.test${path}`, { method, body: JSON.stringify(body) });
    return (await server.handleRequest(request)).json();
  };
}

async function connectToRealServer() {
  const leader = await createLogin('leader');
  return (method, path, body) => requestJson(leader, method, path, body);
}

describe.each([
  ['InMemorySyncServer', connectToStandIn],
  ['the real server', connectToRealServer],
])('%s', (_name, connect) => {
  let sendJson, personId, cursor;

  const pushMutations = (...mutations) => sendJson('POST', '/sync/push', { mutations });
  const pullChanges = since => sendJson('GET', `/sync/pull${since ? `?since=${since}` : ''}`);
  const pullPeople = async since => (await pullChanges(since)).changes.people;
  const buildMutation = (op, fields, time) => ({
    id: crypto.randomUUID(),
    table: 'people',
    op,
    fields: { id: personId, ...fields },
    clientTime: new Date(time).toISOString(),
  });
  const buildUpdate = (fields, time) => buildMutation('update', fields, time);

  beforeEach(async () => {
    sendJson = await connect();
    personId = crypto.randomUUID();
    await pushMutations(buildMutation('create', { firstName: 'Anna' }, '2020'));
    ({ cursor } = await pullChanges());
  });

  test('a pull without a cursor returns every row', async () => {
    expect(await pullPeople()).toMatchObject([{ firstName: 'Anna' }]);
  });

  test('a pull returns only the rows that changed after its cursor', async () => {
    await pushMutations(
      buildMutation('create', { id: crypto.randomUUID(), firstName: 'Tom' }, '2020'),
    );

    expect(await pullPeople(cursor)).toMatchObject([{ firstName: 'Tom' }]);
  });

  test('a pull without changes keeps its cursor', async () => {
    expect(await pullChanges(cursor)).toMatchObject({
      cursor,
      hasMore: false,
      changes: { people: [] },
    });
  });

  test('a deletion is pulled as a removal', async () => {
    await pushMutations(buildMutation('delete', {}, '2021'));

    expect(await pullChanges(cursor)).toMatchObject({
      changes: { people: [] },
      removals: [{ table: 'people', id: personId }],
    });
  });

  test('a replay is accepted and changes nothing', async () => {
    const mutation = buildUpdate({ lastName: 'First' }, '2021');
    await pushMutations(mutation);
    const page = await pullChanges(cursor);

    const { results } = await pushMutations(mutation);

    expect(results).toEqual([{ id: mutation.id, statusCode: 200 }]);
    expect(await pullPeople(page.cursor)).toEqual([]);
  });

  test('each field keeps the write with the latest client time', async () => {
    await pushMutations(buildUpdate({ lastName: 'Later' }, '2022'));

    await pushMutations(buildUpdate({ lastName: 'Earlier', socialHandle: '@anna' }, '2021'));

    expect(await pullPeople()).toMatchObject([{ lastName: 'Later', socialHandle: '@anna' }]);
  });

  test('a tie goes to the later arrival', async () => {
    await pushMutations(
      buildUpdate({ lastName: 'First' }, '2021'),
      buildUpdate({ lastName: 'Second' }, '2021'),
    );

    expect(await pullPeople()).toMatchObject([{ lastName: 'Second' }]);
  });

  test('the author of a losing write pulls the winning value', async () => {
    await pushMutations(buildUpdate({ firstName: 'Loser' }, '2019'));

    expect(await pullPeople(cursor)).toMatchObject([{ firstName: 'Anna' }]);
  });

  test('a client time in the future counts as now', async () => {
    const { serverTime } = await pushMutations(buildUpdate({ lastName: 'Future' }, '2999'));

    await pushMutations(buildUpdate({ lastName: 'Now' }, serverTime));

    expect(await pullPeople()).toMatchObject([{ lastName: 'Now' }]);
  });
});
