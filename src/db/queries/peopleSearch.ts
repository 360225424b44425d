import { and, eq, exists, inArray, or, sql, type SQL } from 'drizzle-orm';
import { normalizePhoneNumber, type Region } from '../../domain/phoneNumbers';
import { extractPhoneDigits, splitSearchWords } from '../../domain/searchText';
import type { Db } from '../database';
import { enrollments, members, people, pipelines, steps } from '../schema';
import { buildUnassignedCondition } from './assigneeScope';
import { defineQuery, type PageParams } from './defineQuery';
import { personSummaryColumns, type PersonSummary } from './people';

/** A person must match every filter that is not undefined. */
export interface PeopleFilters {
  /** Null matches the people who have no assignee or an inactive one. */
  assigneeId?: string | null;
  categoryId?: string;
  homeGroupId?: string;
  departmentId?: string;
  /** `pipelineId` and `stepId` match active enrollments only. */
  pipelineId?: string;
  stepId?: string;
}

export interface PeopleCriteria extends PeopleFilters {
  search: string;
  /** The region in which `search` is read as a phone number. */
  region: Region | null;
}

export interface ListedPerson extends PersonSummary {
  /** The person's step in the filtered pipeline, or else in the first one they are active in. */
  stepName: string | null;
}

const CRITERIA_TABLES = [enrollments, members, people];

/** One page of the people who match the criteria, in alphabetical order. */
export const peopleQuery = defineQuery(
  'people',
  [...CRITERIA_TABLES, pipelines, steps],
  async (db, params: PeopleCriteria & PageParams): Promise<ListedPerson[]> => {
    const page = await db
      .select(personSummaryColumns)
      .from(people)
      .where(buildCriteriaCondition(db, params))
      .orderBy(people.searchName, people.id)
      .limit(params.limit)
      .offset(params.offset);
    const personIds = page.map(person => person.id);
    const activeSteps = await listActiveSteps(db, personIds, params.pipelineId);
    return page.map(person => ({
      ...person,
      stepName: activeSteps.find(step => step.personId === person.id)?.name ?? null,
    }));
  },
);

export const matchingPeopleCountQuery = defineQuery(
  'matchingPeopleCount',
  CRITERIA_TABLES,
  async (db, criteria: PeopleCriteria) => db.$count(people, buildCriteriaCondition(db, criteria)),
);

export const matchingPersonIdsQuery = defineQuery(
  'matchingPersonIds',
  CRITERIA_TABLES,
  async (db, criteria: PeopleCriteria) => {
    const condition = buildCriteriaCondition(db, criteria);
    const rows = await db.select({ id: people.id }).from(people).where(condition);
    return rows.map(row => row.id);
  },
);

function buildCriteriaCondition(db: Db, criteria: PeopleCriteria): SQL | undefined {
  const { categoryId, homeGroupId, departmentId } = criteria;
  return and(
    buildSearchCondition(criteria),
    buildAssigneeCondition(db, criteria),
    categoryId ? sql`instr(${people.categoryIds}, ${categoryId})` : undefined,
    homeGroupId ? eq(people.homeGroupId, homeGroupId) : undefined,
    departmentId ? eq(people.departmentId, departmentId) : undefined,
    buildEnrollmentCondition(db, criteria),
  );
}

/**
 * Matches a name that contains every word of `search`, or a phone that contains its digits.
 * A complete number also matches after a dialing prefix that is not made of zeros, such as 011.
 */
function buildSearchCondition({ search, region }: PeopleCriteria): SQL | undefined {
  const phoneFragments = [extractPhoneDigits(search), normalizePhoneNumber(search, region)];
  return or(
    and(...splitSearchWords(search).map(word => sql`instr(${people.searchName}, ${word})`)),
    ...phoneFragments
      .filter(fragment => fragment !== null)
      .map(fragment => sql`instr(${people.phone}, ${fragment})`),
  );
}

function buildAssigneeCondition(db: Db, { assigneeId }: PeopleFilters): SQL | undefined {
  if (assigneeId === undefined) return undefined;
  if (assigneeId === null) return buildUnassignedCondition(db, people.assigneeId);
  return eq(people.assigneeId, assigneeId);
}

/** A step's few people are listed up front. A pipeline can hold everyone, so it is probed. */
function buildEnrollmentCondition(db: Db, { pipelineId, stepId }: PeopleFilters): SQL | undefined {
  const selectEnrolledIds = (...conditions: SQL[]) =>
    db
      .select({ id: enrollments.personId })
      .from(enrollments)
      .where(and(...conditions, eq(enrollments.status, 'active')));
  const isOwnEnrollment = eq(enrollments.personId, people.id);
  return and(
    stepId ? inArray(people.id, selectEnrolledIds(eq(enrollments.stepId, stepId))) : undefined,
    pipelineId
      ? exists(selectEnrolledIds(eq(enrollments.pipelineId, pipelineId), isOwnEnrollment))
      : undefined,
  );
}

async function listActiveSteps(db: Db, personIds: string[], pipelineId: string | undefined) {
  const pipelineCondition = pipelineId ? eq(enrollments.pipelineId, pipelineId) : undefined;
  const rows = await db
    .select({ personId: enrollments.personId, status: enrollments.status, name: steps.name })
    .from(enrollments)
    .innerJoin(pipelines, eq(pipelines.id, enrollments.pipelineId))
    .innerJoin(steps, eq(steps.id, enrollments.stepId))
    .where(and(inArray(enrollments.personId, personIds), pipelineCondition))
    .orderBy(pipelines.order, pipelines.id);
  // With `status` in the condition, SQLite would use its index and read every active enrollment.
  return rows.filter(row => row.status === 'active');
}
