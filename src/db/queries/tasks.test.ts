import { addDaysToNow, buildMember, buildTask, MEMBER_ID } from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { tasksQuery } from './tasks';

const teammate = buildMember();
const formerMember = buildMember({ active: false });

async function listTitles(tasks, params = {}) {
  const { device } = await createSignedInDevice({
    rows: { members: [teammate, formerMember], tasks },
  });
  const defaults = { memberId: MEMBER_ID, scope: 'mine', done: false, limit: 40, offset: 0 };
  const rows = await device.workspace.database.runQuery(tasksQuery, { ...defaults, ...params });
  return rows.map(task => task.title);
}

const tasks = [
  buildTask({ title: 'Undated' }),
  buildTask({ title: 'Upcoming', dueAt: addDaysToNow(1) }),
  buildTask({ title: 'Overdue', dueAt: addDaysToNow(-1) }),
  buildTask({ title: 'Done first', done: true, doneAt: addDaysToNow(-2), dueAt: addDaysToNow(-3) }),
  buildTask({ title: 'Done last', done: true, doneAt: addDaysToNow(-1) }),
];

test('open tasks are listed soonest first, and undated ones last', async () => {
  expect(await listTitles(tasks)).toEqual(['Overdue', 'Upcoming', 'Undated']);
});

test('done tasks are listed last completed first', async () => {
  expect(await listTitles(tasks, { done: true })).toEqual(['Done last', 'Done first']);
});

test('dueBefore omits later and undated tasks', async () => {
  expect(await listTitles(tasks, { dueBefore: addDaysToNow(0) })).toEqual(['Overdue']);
});

test('a page continues where the previous one ended', async () => {
  expect(await listTitles(tasks, { limit: 2, offset: 2 })).toEqual(['Undated']);
});

test.each([
  [{ scope: 'mine', done: false }, ['Inactive', 'Own']],
  [{ scope: 'mine', done: true }, ['Own']],
  [{ scope: 'everyone', done: false }, ['Inactive', 'Own', 'Teammate']],
])('the filter %j lists the assignees %j', async (filter, expected) => {
  const { done } = filter;
  const assignedTasks = [
    buildTask({ title: 'Own', done }),
    buildTask({ title: 'Teammate', done, assigneeId: teammate.id }),
    buildTask({ title: 'Inactive', done, assigneeId: formerMember.id }),
  ];

  expect((await listTitles(assignedTasks, filter)).sort()).toEqual(expected);
});
