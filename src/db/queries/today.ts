import { and, eq, lt, or } from 'drizzle-orm';
import { getActionCutoff } from '../../domain/needsAction';
import { enrollments, people, steps } from '../schema';
import { defineQuery, type PageParams } from './defineQuery';
import { personSummaryColumns, type PersonSummary } from './people';

export interface WaitingEnrollment {
  id: string;
  person: PersonSummary;
  stepName: string;
  enteredStepAt: string;
}

/** The active enrollments that need action on the date `today`, longest wait first. */
export const needsActionQuery = defineQuery(
  'needsAction',
  [enrollments, people, steps],
  async (db, params: { today: string } & PageParams): Promise<WaitingEnrollment[]> => {
    const stepConditions = (await db.select().from(steps)).flatMap(step => {
      const cutoff = getActionCutoff(step, params.today);
      if (cutoff === null) return [];
      return and(eq(enrollments.stepId, step.id), lt(enrollments.enteredStepAt, cutoff));
    });
    if (stepConditions.length === 0) return [];

    return db
      .select({
        id: enrollments.id,
        person: personSummaryColumns,
        stepName: steps.name,
        enteredStepAt: enrollments.enteredStepAt,
      })
      .from(enrollments)
      .innerJoin(people, eq(people.id, enrollments.personId))
      .innerJoin(steps, eq(steps.id, enrollments.stepId))
      .where(and(eq(enrollments.status, 'active'), or(...stepConditions)))
      .orderBy(enrollments.enteredStepAt, enrollments.id)
      .limit(params.limit)
      .offset(params.offset);
  },
);
