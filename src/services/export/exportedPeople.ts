/** Turns rows into self-contained people: each id that a row refers to gets its name beside it. */
import type { ExportRows, TimelineRows } from '../../db/queries/exportRows';

export type ExportedPerson = ReturnType<typeof buildExportedPeople>[number];

export function buildExportedPeople({ people, enrollments, members, namesById }: ExportRows) {
  const getName = (id: string | null) => namesById.get(id) ?? null;
  // The people of an inactive member are unassigned, here as on every screen.
  const getAssigneeName = createMemberNameLookup(members.filter(member => member.active));
  const enrollmentsByPersonId = groupByPersonId(enrollments);

  return people.map(({ searchName: _searchName, ...person }) => ({
    ...person,
    assignee: getAssigneeName(person.assigneeId),
    categories: person.categoryIds.flatMap(id => getName(id) ?? []),
    homeGroup: getName(person.homeGroupId),
    department: getName(person.departmentId),
    enrollments: (enrollmentsByPersonId.get(person.id) ?? []).map(enrollment => ({
      ...enrollment,
      pipeline: getName(enrollment.pipelineId),
      step: getName(enrollment.stepId),
    })),
  }));
}

/** Returns the people of `buildExportedPeople`, each with their timeline, newest first. */
export function buildPeopleWithTimelines(rows: ExportRows, timelineRows: TimelineRows) {
  const entriesByPersonId = groupByPersonId(buildTimelineEntries(rows, timelineRows));
  return buildExportedPeople(rows).map(person => ({
    ...person,
    timeline: (entriesByPersonId.get(person.id) ?? []).sort(
      (left, right) => Date.parse(right.time) - Date.parse(left.time),
    ),
  }));
}

function buildTimelineEntries({ members, namesById }: ExportRows, rows: TimelineRows) {
  // A member who has deleted their account has no name.
  const getMemberName = createMemberNameLookup(members.filter(member => member.authUid !== null));
  const buildEntry = <Row extends { byMemberId: string }>(
    entryType: string,
    time: string,
    row: Row,
  ) => ({ entryType, time, author: getMemberName(row.byMemberId), ...row });

  return [
    ...rows.interactions.map(row => buildEntry('interaction', row.occurredAt, row)),
    ...rows.notes.map(row => buildEntry('note', row.createdAt, row)),
    ...rows.voiceNotes.map(row => buildEntry('voiceNote', row.createdAt, row)),
    ...rows.stepChanges.map(row => ({
      ...buildEntry('stepChange', row.at, row),
      fromStep: namesById.get(row.fromStepId) ?? null,
      toStep: namesById.get(row.toStepId) ?? null,
    })),
    ...rows.tasks.map(row => ({
      entryType: 'task',
      time: row.createdAt,
      assignee: getMemberName(row.assigneeId),
      ...row,
    })),
  ];
}

function createMemberNameLookup(members: ExportRows['members']) {
  const namesById = new Map<string | null, string>(
    members.map(member => [member.id, member.displayName]),
  );
  return (memberId: string | null) => namesById.get(memberId) ?? null;
}

function groupByPersonId<Row extends { personId: string | null }>(rows: Row[]) {
  const rowsByPersonId = new Map<string | null, Row[]>();
  for (const row of rows) {
    const group = rowsByPersonId.get(row.personId);
    if (group) group.push(row);
    else rowsByPersonId.set(row.personId, [row]);
  }
  return rowsByPersonId;
}
