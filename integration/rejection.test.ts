import { createLogin, pushRows } from '../dev/testServer';
import { moveEnrollment } from '../src/db/repositories/enrollments';
import { addNote } from '../src/db/repositories/notes';
import { capturePerson, deletePerson, updatePerson } from '../src/db/repositories/people';
import { buildEnrollment, buildNote } from '../src/test/factories';
import { loseRequest, PULL_PATH, synchronizeWith } from '../src/test/interceptors';
import { createChurch, createSteps, updateMember } from './support/churches';
import { startDevice } from './support/devices';
import { expectConvergence, fetchServerView, readDeviceView } from './support/views';

test('rule 10, rejection: a move into an archived step is rolled back, and the rest continue', async () => {
  const { leader, volunteer, personId } = await createChurch();
  const [firstStep, secondStep] = await createSteps(leader);
  const enrollment = buildEnrollment({ id: personId }, firstStep);
  await pushRows(leader, 'create', 'enrollments', [enrollment]);
  const device = await startDevice(volunteer);
  await pushRows(leader, 'update', 'steps', [{ id: secondStep.id, archived: true }]);

  await moveEnrollment(device.workspace, enrollment.id, secondStep.id);
  await addNote(device.workspace, { personId, kind: 'note', text: 'After the move' });
  await device.synchronize();

  expect(await readDeviceView(device)).toMatchObject({
    enrollments: [{ stepId: firstStep.id }],
    stepChanges: [],
    notes: [{ text: 'After the move' }],
  });
  expect(await device.listOutbox()).toMatchObject([
    { errorCode: 'archived' },
    { errorCode: 'archived' },
  ]);
});

test('rule 10, rejection: a deactivated member’s device keeps only its own mutations', async () => {
  const { leader, volunteer } = await createChurch({ firstName: 'Zebedee' });
  const device = await startDevice(volunteer);
  await capturePerson(device.workspace, { firstName: 'Tom' });

  await updateMember(leader, volunteer, { active: false });
  await device.synchronize();

  expect(device.listFilesContaining('Zebedee')).toEqual([]);
  expect(await device.listOutbox()).toMatchObject([
    { status: 'rejected', errorCode: 'no_membership', fields: { firstName: 'Tom' } },
  ]);
});

test('a reactivated member can retry what was rejected', async () => {
  const { leader, volunteer } = await createChurch();
  const device = await startDevice(volunteer);
  const personId = await capturePerson(device.workspace, { firstName: 'Tom' });
  await addNote(device.workspace, { personId, kind: 'note', text: 'New in town' });
  await updateMember(leader, volunteer, { active: false });
  await device.synchronize();

  await updateMember(leader, volunteer, { active: true });
  await device.workspace.sync.retryActions();

  expect((await fetchServerView(leader)).notes).toMatchObject([{ personId, text: 'New in town' }]);
  await expectConvergence(device, volunteer);
});

test('a rejected deletion brings the person’s timeline back', async () => {
  const { volunteer, personId } = await createChurch();
  await pushRows(volunteer, 'create', 'notes', [buildNote({ personId })]);
  const device = await startDevice(volunteer);

  await deletePerson(device.workspace, personId);
  await device.synchronize();

  expect(await readDeviceView(device)).toMatchObject({
    people: [{ id: personId }],
    notes: [{ personId }],
  });
});

test('a rejected deletion restores the timeline even if the next pull fails', async () => {
  const { volunteer, personId } = await createChurch();
  const device = await startDevice(volunteer);
  await addNote(device.workspace, { personId, kind: 'note', text: 'Met today' });
  await device.synchronize();
  await deletePerson(device.workspace, personId);

  await synchronizeWith(device, loseRequest(PULL_PATH));
  await device.synchronize();

  expect(await device.listRows('notes')).toMatchObject([{ text: 'Met today' }]);
});

test('a rollback during a demotion that is undone before the next pull loses no row', async () => {
  const { leader, personId } = await createChurch();
  const staff = await createLogin('staff', leader);
  const device = await startDevice(staff);
  await updatePerson(device.workspace, personId, { lastName: 'K.' });
  await updateMember(leader, staff, { role: 'volunteer' });
  await synchronizeWith(device, loseRequest(PULL_PATH));

  await updateMember(leader, staff, { role: 'staff' });
  await device.synchronize();

  await expectConvergence(device, staff);
});

test('an offline assignment to a member who was deactivated meanwhile is rejected', async () => {
  const { leader, volunteer, personId } = await createChurch({ assigneeId: null });
  const device = await startDevice(leader);
  await updatePerson(device.workspace, personId, { assigneeId: volunteer.memberId });

  await updateMember(leader, volunteer, { active: false });
  await device.synchronize();

  expect(await device.listOutbox()).toMatchObject([{ errorCode: 'member_inactive' }]);
  expect(await device.listRows('people')).toMatchObject([{ assigneeId: null }]);
  expect(await device.listRows('members')).toContainEqual(
    expect.objectContaining({ id: volunteer.memberId, active: false }),
  );
});
