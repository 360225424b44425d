import { buildPerson, MEMBER_ID } from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { assignPeople, classifyPeople } from './people';

const [formerId, newId] = [crypto.randomUUID(), crypto.randomUUID()];

test('assigning several people is one action', async () => {
  const [anna, boris] = [buildPerson(), buildPerson()];
  const { device } = await createSignedInDevice({ rows: { people: [anna, boris] } });

  await assignPeople(device.workspace, [anna.id, boris.id], MEMBER_ID);

  const entries = await device.listOutbox();
  expect(entries).toMatchObject([
    { fields: { id: anna.id, assigneeId: MEMBER_ID } },
    { fields: { id: boris.id, assigneeId: MEMBER_ID }, actionId: entries[0].actionId },
  ]);
});

test.each([
  ['adds to their categories', 'categories', { categoryIds: [formerId, newId] }],
  ['replaces their home group', 'homeGroups', { homeGroupId: newId }],
  ['replaces their department', 'departments', { departmentId: newId }],
])('classifying a person %s', async (_, tableName, expectedChange) => {
  const person = buildPerson({
    categoryIds: [formerId],
    homeGroupId: formerId,
    departmentId: formerId,
  });
  const { device } = await createSignedInDevice({ rows: { people: [person] } });

  await classifyPeople(device.workspace, [person.id], { tableName, id: newId });

  expect(await device.listRows('people')).toMatchObject([{ ...person, ...expectedChange }]);
});

test('adding a category that the person has writes nothing', async () => {
  const person = buildPerson({ categoryIds: [formerId] });
  const { device } = await createSignedInDevice({ rows: { people: [person] } });

  await classifyPeople(device.workspace, [person.id], { tableName: 'categories', id: formerId });

  expect(await device.listOutbox()).toEqual([]);
});
