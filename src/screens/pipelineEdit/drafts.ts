import { t } from 'i18next';
import type { PipelineDraft, StepDraft } from '../../db/repositories/pipelines';
import { sortByOrder } from '../../domain/ordering';

export type StepEdit = Pick<StepDraft, 'id'> & Partial<StepDraft>;

const NEWCOMER_STEPS = [
  { nameKey: 'met', actionNeeded: true },
  { nameKey: 'call', staleAfterDays: 7 },
  { nameKey: 'visit', staleAfterDays: 21 },
  { nameKey: 'homeGroup' },
] as const;

export function buildBlankStep(id: string, order: number): StepDraft {
  return { id, order, name: '', actionNeeded: false, staleAfterDays: null, archived: false };
}

/** Returns the ready-made pipeline for newcomers, in the member's language. */
export function buildNewcomersDraft(generateId: () => string): PipelineDraft {
  return {
    name: t('template.name', { ns: 'pipelines' }),
    archived: false,
    steps: NEWCOMER_STEPS.map(({ nameKey, ...rule }, order) => ({
      ...buildBlankStep(generateId(), order),
      ...rule,
      name: t(`template.${nameKey}`, { ns: 'pipelines' }),
    })),
  };
}

/** Returns `steps` with each of `edits` applied to the step of the same id, in their new order. */
export function applyStepEdits(steps: StepDraft[], edits: StepEdit[]): StepDraft[] {
  return sortByOrder(steps.map(step => ({ ...step, ...edits.find(({ id }) => id === step.id) })));
}
