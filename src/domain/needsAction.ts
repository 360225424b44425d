import { getDayStart } from './calendarDays';

interface ActionRule {
  actionNeeded: boolean;
  staleAfterDays: number | null;
}

const MAX_TIME = '9999-12-31T00:00:00.000Z';

/**
 * Returns the time before which an active enrollment must have entered `step` to need action on
 * the date `today`, or null if the step never needs action. Queries compare with it in SQL.
 */
export function getActionCutoff(step: ActionRule, today: string): string | null {
  if (step.actionNeeded) return MAX_TIME;
  return step.staleAfterDays === null ? null : getDayStart(today, 1 - step.staleAfterDays);
}

export function isActionNeeded(step: ActionRule, enteredStepAt: string, today: string): boolean {
  const cutoff = getActionCutoff(step, today);
  return cutoff !== null && enteredStepAt < cutoff;
}
