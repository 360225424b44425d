import dayjs from 'dayjs';
import { buildEnrollmentId } from '../db/repositories/enrollments';
import type {
  Classification,
  Enrollment,
  Interaction,
  Member,
  Note,
  Person,
  Pipeline,
  Step,
  Task,
  VoiceNote,
} from '../db/tables';

/** The member whom `createSignedInDevice` signs in, and the default author of every row. */
export const MEMBER_ID = '00000000-0000-4000-8000-000000000001';

/** Returns the current time plus `dayCount` calendar days, as an ISO time. */
export function addDaysToNow(dayCount: number): string {
  return dayjs().add(dayCount, 'day').toISOString();
}

function defineFactory<Row>(buildDefaults: () => Omit<Row, 'id'>): (values?: Partial<Row>) => Row {
  return values => ({ id: crypto.randomUUID(), ...buildDefaults(), ...values }) as Row;
}

const buildEntryDefaults = () => ({ personId: crypto.randomUUID(), byMemberId: MEMBER_ID });
const buildRetractableDefaults = () => ({
  ...buildEntryDefaults(),
  createdAt: addDaysToNow(0),
  retractedAt: null,
  retractedBy: null,
});

export const buildMember = defineFactory<Member>(() => ({
  authUid: crypto.randomUUID(),
  displayName: 'Sam Taylor',
  email: 'sam@example.com',
  role: 'volunteer',
  active: true,
}));

export const buildClassification = defineFactory<Classification>(() => ({
  name: 'Northside',
  archived: false,
}));

export const buildPipeline = defineFactory<Pipeline>(() => ({
  name: 'Newcomers',
  order: 0,
  archived: false,
}));

export const buildStep = defineFactory<Step>(() => ({
  pipelineId: crypto.randomUUID(),
  name: 'First call',
  order: 0,
  actionNeeded: false,
  staleAfterDays: null,
  archived: false,
}));

/** The person is unassigned, so that the real server accepts the row from any member. */
export const buildPerson = defineFactory<Person>(() => ({
  firstName: 'Anna',
  lastName: null,
  phone: null,
  socialHandle: null,
  socialNetwork: null,
  email: null,
  photoKey: null,
  assigneeId: null,
  categoryIds: [],
  homeGroupId: null,
  departmentId: null,
  deviceContactId: null,
  pinnedNote: null,
  snoozedUntil: null,
  imported: false,
  createdBy: MEMBER_ID,
  createdAt: addDaysToNow(0),
  updatedAt: addDaysToNow(0),
}));

export function buildEnrollment(
  person: Pick<Person, 'id'>,
  step: Step,
  values?: Partial<Enrollment>,
): Enrollment {
  return {
    id: buildEnrollmentId(person.id, step.pipelineId),
    personId: person.id,
    pipelineId: step.pipelineId,
    stepId: step.id,
    enteredStepAt: addDaysToNow(0),
    status: 'active',
    ...values,
  };
}

export const buildInteraction = defineFactory<Interaction>(() => ({
  ...buildEntryDefaults(),
  type: 'call',
  occurredAt: addDaysToNow(0),
  durationMin: null,
  summary: null,
  callOutcome: null,
}));

export const buildNote = defineFactory<Note>(() => ({
  ...buildRetractableDefaults(),
  kind: 'note',
  text: 'Met after the service',
  prayerStatus: null,
}));

export const buildVoiceNote = defineFactory<VoiceNote>(() => ({
  ...buildRetractableDefaults(),
  mediaKey: null,
  durationSec: 20,
  caption: null,
}));

export const buildTask = defineFactory<Task>(() => ({
  personId: null,
  title: 'Call back',
  dueAt: null,
  reminderMinutesBefore: null,
  assigneeId: MEMBER_ID,
  done: false,
  doneAt: null,
  createdAt: addDaysToNow(0),
}));
