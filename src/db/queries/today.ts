import { and, desc, eq, exists, gte, isNull, lte, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { getDayStart } from '../../domain/calendarDays';
import { getActionCutoff } from '../../domain/needsAction';
import type { Db } from '../database';
import { enrollments, interactions, members, people, steps, tasks } from '../schema';
import type { Step } from '../tables';
import { buildScopeCondition, type ScopeParams } from './assigneeScope';
import { defineQuery, type PageParams } from './defineQuery';
import { personSummaryColumns, type PersonSummary } from './people';

type TodayParams = ScopeParams & PageParams & { today: string };

export type PersonNeedingAction = PersonSummary & {
  stepName: string;
  enteredStepAt: string;
  wasContactedToday: boolean;
};
export type UncontactedPerson = PersonSummary & { createdAt: string };

const TABLES = [enrollments, interactions, members, people, steps];
const personEnrollment = alias(enrollments, 'personEnrollment');
const isContact = sql`${interactions.callOutcome} is not 'noAnswer'`;
/** Breaks ties in index order. A bulk enrollment gives thousands of rows the same time. */
const enrollmentRowId = sql`${enrollments}.rowid`;

/** The people who need action on the date `today`, each once, by their longest wait. */
export const needsActionQuery = defineQuery(
  'needsAction',
  TABLES,
  async (db, params: TodayParams): Promise<PersonNeedingAction[]> => {
    const stepRows = await db.select().from(steps);
    const longestWaitId = selectActionEnrollmentIds(db, stepRows, params.today)
      .orderBy(personEnrollment.enteredStepAt, personEnrollment.id)
      .limit(1);
    const isContactToday = and(isContact, gte(interactions.occurredAt, getDayStart(params.today)));
    return db
      .select({
        ...personSummaryColumns,
        stepName: steps.name,
        enteredStepAt: enrollments.enteredStepAt,
        wasContactedToday: exists(selectInteractions(db, isContactToday)).mapWith(Boolean),
      })
      .from(enrollments)
      .innerJoin(people, eq(people.id, enrollments.personId))
      .innerJoin(steps, eq(steps.id, enrollments.stepId))
      .where(
        and(
          eq(enrollments.status, 'active'),
          buildCutoffCondition(enrollments, stepRows, params.today),
          buildListedCondition(db, params),
          eq(enrollments.id, longestWaitId),
        ),
      )
      .orderBy(enrollments.enteredStepAt, enrollmentRowId)
      .limit(params.limit)
      .offset(params.offset);
  },
);

/**
 * The captured people whom nobody has contacted, newest first. It omits those in `needsActionQuery`,
 * and those who did not answer a call and have an open task.
 */
export const uncontactedPeopleQuery = defineQuery(
  'uncontactedPeople',
  [...TABLES, tasks],
  async (db, params: TodayParams): Promise<UncontactedPerson[]> => {
    const stepRows = await db.select().from(steps);
    return db
      .select({ ...personSummaryColumns, createdAt: people.createdAt })
      .from(people)
      .where(
        and(
          eq(people.imported, false),
          buildListedCondition(db, params),
          notExists(selectInteractions(db, isContact)),
          or(notExists(selectInteractions(db)), notExists(selectOpenTasks(db))),
          notExists(selectActionEnrollmentIds(db, stepRows, params.today)),
        ),
      )
      .orderBy(desc(people.createdAt), people.id)
      .limit(params.limit)
      .offset(params.offset);
  },
);

/** Matches the people in `scope` who are not snoozed on the date `today`. */
function buildListedCondition(db: Db, params: TodayParams): SQL | undefined {
  return and(
    buildScopeCondition(db, people.assigneeId, params),
    or(isNull(people.snoozedUntil), lte(people.snoozedUntil, params.today)),
  );
}

/** Matches the enrollments that entered their step before its `getActionCutoff`. */
function buildCutoffCondition(
  table: Record<'enteredStepAt' | 'stepId', SQLiteColumn>,
  stepRows: Step[],
  today: string,
): SQL {
  const branches = stepRows.flatMap(step => {
    const cutoff = getActionCutoff(step, today);
    return cutoff === null ? [] : sql` when ${step.id} then ${cutoff}`;
  });
  if (branches.length === 0) return sql`false`;
  const cutoff = sql`case ${table.stepId}${sql.join(branches)} end`;
  return sql`${table.enteredStepAt} < ${cutoff}`;
}

/** A subquery for the enrollments that need action, of the outer query's person. */
function selectActionEnrollmentIds(db: Db, stepRows: Step[], today: string) {
  return db
    .select({ id: personEnrollment.id })
    .from(personEnrollment)
    .where(
      and(
        eq(personEnrollment.personId, people.id),
        // Without the unary plus, SQLite scans the index on `status` once for each person.
        sql`+${personEnrollment.status} = 'active'`,
        buildCutoffCondition(personEnrollment, stepRows, today),
      ),
    );
}

/** A subquery for the interactions of the outer query's person. */
function selectInteractions(db: Db, condition?: SQL) {
  return db
    .select({ personId: interactions.personId })
    .from(interactions)
    .where(and(eq(interactions.personId, people.id), condition));
}

/** A subquery for the open tasks of the outer query's person. */
function selectOpenTasks(db: Db) {
  // Without the unary plus, SQLite can choose the index on `done` over the one on `personId`.
  return db
    .select({ personId: tasks.personId })
    .from(tasks)
    .where(and(eq(tasks.personId, people.id), sql`+${tasks.done} = 0`));
}
