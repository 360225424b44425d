import { eq } from 'drizzle-orm';
import { enrollments, pipelines, steps } from '../schema';
import type { Enrollment, Pipeline, Step } from '../tables';
import { defineQuery } from './defineQuery';

export interface EnrollmentDetail {
  enrollment: Enrollment;
  pipeline: Pipeline;
  step: Step;
}

export const personEnrollmentsQuery = defineQuery(
  'personEnrollments',
  [enrollments, pipelines, steps],
  (db, personId: string): Promise<EnrollmentDetail[]> =>
    db
      .select({ enrollment: enrollments, pipeline: pipelines, step: steps })
      .from(enrollments)
      .innerJoin(pipelines, eq(pipelines.id, enrollments.pipelineId))
      .innerJoin(steps, eq(steps.id, enrollments.stepId))
      .where(eq(enrollments.personId, personId))
      .orderBy(pipelines.order, pipelines.id),
);
