import { pipelines, steps } from '../schema';
import type { Pipeline, Step } from '../tables';
import { defineQuery } from './defineQuery';

export type PipelineWithSteps = Pipeline & { steps: Step[] };

/** Every pipeline with its steps, archived ones included, in their order. */
export const pipelinesQuery = defineQuery(
  'pipelines',
  [pipelines, steps],
  async (db): Promise<PipelineWithSteps[]> => {
    const pipelineRows = await db.select().from(pipelines).orderBy(pipelines.order, pipelines.id);
    const stepRows = await db.select().from(steps).orderBy(steps.order, steps.id);
    return pipelineRows.map(pipeline => ({
      ...pipeline,
      steps: stepRows.filter(step => step.pipelineId === pipeline.id),
    }));
  },
);

/** The pipelines and steps that accept a new enrollment. */
export const openPipelinesQuery = defineQuery('openPipelines', [pipelines, steps], async db =>
  (await pipelinesQuery.run(db, undefined))
    .map(pipeline => ({ ...pipeline, steps: pipeline.steps.filter(step => !step.archived) }))
    .filter(pipeline => !pipeline.archived && pipeline.steps.length > 0),
);
