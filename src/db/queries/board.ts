import { and, count, eq, sql } from 'drizzle-orm';
import { getActionCutoff } from '../../domain/needsAction';
import type { Db } from '../database';
import { enrollments, people, pipelines, steps } from '../schema';
import type { Enrollment, Pipeline, Step } from '../tables';
import { defineQuery, type PageParams } from './defineQuery';
import { personSummaryColumns, type PersonSummary } from './people';
import { pipelinesQuery } from './pipelines';

interface EnrollmentCounts {
  personCount: number;
  /** How many of `personCount` need action. */
  actionCount: number;
}

export type StepSummary = Step & EnrollmentCounts;
export type PipelineSummary = Pipeline & EnrollmentCounts & { steps: StepSummary[] };
export type EnrollmentWithPerson = Enrollment & { person: PersonSummary };

const isActive = eq(enrollments.status, 'active');

/**
 * Every pipeline with the counts of its active enrollments on the date `today`. An archived step
 * is included for as long as it has any.
 */
export const pipelineSummariesQuery = defineQuery(
  'pipelineSummaries',
  [enrollments, pipelines, steps],
  async (db, today: string): Promise<PipelineSummary[]> => {
    const pipelineRows = await pipelinesQuery.run(db, undefined);
    const stepRows = pipelineRows.flatMap(pipeline => pipeline.steps);
    const countsByStepId = await countEnrollments(db, stepRows, today);
    return pipelineRows.map(pipeline => {
      const stepSummaries = pipeline.steps
        .map(step => ({ ...step, personCount: 0, actionCount: 0, ...countsByStepId.get(step.id) }))
        .filter(step => !step.archived || step.personCount > 0);
      return {
        ...pipeline,
        steps: stepSummaries,
        personCount: stepSummaries.reduce((sum, step) => sum + step.personCount, 0),
        actionCount: stepSummaries.reduce((sum, step) => sum + step.actionCount, 0),
      };
    });
  },
);

/** One page of a step's active enrollments, longest wait first. */
export const stepEnrollmentsQuery = defineQuery(
  'stepEnrollments',
  [enrollments, people],
  async (db, params: { stepId: string } & PageParams): Promise<EnrollmentWithPerson[]> => {
    const rows = await db
      .select({ enrollment: enrollments, person: personSummaryColumns })
      .from(enrollments)
      .innerJoin(people, eq(people.id, enrollments.personId))
      .where(and(eq(enrollments.stepId, params.stepId), isActive))
      .orderBy(enrollments.enteredStepAt, enrollments.id)
      .limit(params.limit)
      .offset(params.offset);
    return rows.map(({ enrollment, person }) => ({ ...enrollment, person }));
  },
);

async function countEnrollments(
  db: Db,
  stepRows: Step[],
  today: string,
): Promise<Map<string, EnrollmentCounts>> {
  const cutoffsByStepId = Object.fromEntries(
    stepRows.map(step => [step.id, getActionCutoff(step, today)]),
  );
  // A cross join fixes the loop order, so that each step reads one range of its index.
  const rows = await db
    .select({
      stepId: sql<string>`cutoff.key`,
      personCount: count(),
      actionCount: sql<number>`count(*) filter (where ${enrollments.enteredStepAt} < cutoff.value)`,
    })
    .from(sql`json_each(${JSON.stringify(cutoffsByStepId)}) as cutoff`)
    .crossJoin(enrollments)
    .where(and(eq(enrollments.stepId, sql`cutoff.key`), isActive))
    .groupBy(sql`cutoff.key`);
  return new Map(rows.map(({ stepId, ...counts }) => [stepId, counts]));
}
