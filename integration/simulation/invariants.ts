import { requestJson } from '../../dev/testServer';
import { findRow } from '../../src/db/rows';
import { fetchServerView, readDeviceView } from '../support/views';
import type { Participant } from './participants';

/** Asserts that the newest pending mutation shows on the device, unless its row was removed. */
export async function expectPendingEditsToShow({ device }: Participant): Promise<void> {
  const mutation = (await device.listOutbox()).findLast(({ status }) => status === 'pending');
  if (!mutation) return;
  const { table, op, fields } = mutation;
  const row = await device.workspace.database.read(db => findRow(db, table, fields.id));
  if (op === 'delete') expect(row).toBeNull();
  else if (row) expect(row).toMatchObject(fields);
}

/** Asserts that each note is on the server exactly once, or is rejected on its author's device. */
export async function expectNoLostNote({
  login,
  device,
  writtenNoteTexts,
}: Participant): Promise<void> {
  const path = `/dev/churches/${login.churchId}/note-texts`;
  const serverTexts = await requestJson<string[]>(null, 'GET', path);
  const outbox = await device.listOutbox();
  for (const text of writtenNoteTexts) {
    const serverCount = serverTexts.filter(serverText => serverText === text).length;
    const isRejected = outbox.some(
      entry => entry.status === 'rejected' && entry.fields.text === text,
    );
    expect({ text, serverCount }).toEqual({ text, serverCount: isRejected ? 0 : 1 });
  }
}

/** Asserts the scope rules from the leader's view, without relying on the member's own pull. */
export async function expectNoRowOutOfScope(
  { login, leader, role, device }: Participant,
  participants: Participant[],
): Promise<void> {
  const teammates = participants.filter(participant => participant.leader === leader);
  const churchPersonIds = teammates.flatMap(teammate => teammate.capturedPersonIds);
  const isVisibleTo = (...memberIds: (string | null)[]) =>
    role !== 'volunteer' || memberIds.includes(login.memberId);
  const expectedPersonIds = (await fetchServerView(leader)).people
    .filter(person => churchPersonIds.includes(person.id))
    .filter(person => isVisibleTo(person.assigneeId, person.createdBy))
    .map(person => person.id);

  const view = await readDeviceView(device);
  expect(view.people.map(person => person.id)).toEqual(expectedPersonIds);
  expect(view.members).toHaveLength(teammates.length);
  for (const row of [...view.enrollments, ...view.stepChanges, ...view.notes, ...view.tasks]) {
    if (row.personId) expect(expectedPersonIds).toContain(row.personId);
  }
  expect(view.tasks.filter(task => !task.personId && !isVisibleTo(task.assigneeId))).toEqual([]);
}
