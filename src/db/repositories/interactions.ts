import { commitAction, type Action, type WriteContext } from '../action';
import { awaitingOutcomeId, awaitingOutcomeQuery } from '../queries/interactions';
import { findRow, upsertRows } from '../rows';
import type { Interaction } from '../tables';
import { writeNewTask, type NewTask } from './tasks';

export type NewInteraction = Pick<Interaction, 'personId' | 'type'> &
  Partial<Pick<Interaction, 'occurredAt' | 'durationMin' | 'summary' | 'callOutcome'>>;

const DOUBLE_TAP_WINDOW_MS = 3_000;

export function logInteraction(context: WriteContext, values: NewInteraction): Promise<string> {
  return commitAction(context, action => writeNewInteraction(action, values));
}

/**
 * Logs a call or a message that is about to start, and marks it as awaiting its outcome. Returns
 * false, and logs nothing, when it repeats the previous attempt within `DOUBLE_TAP_WINDOW_MS`.
 */
export function logContactAttempt(
  context: WriteContext,
  values: Pick<Interaction, 'personId' | 'type'>,
): Promise<boolean> {
  return commitAction(context, async action => {
    const previous = (await awaitingOutcomeQuery.run(action.db, undefined))?.interaction;
    const isDoubleTap =
      previous?.personId === values.personId &&
      Date.parse(action.time) - Date.parse(previous.occurredAt) < DOUBLE_TAP_WINDOW_MS;
    if (isDoubleTap) return false;
    await awaitingOutcomeId.set(action.db, await writeNewInteraction(action, values));
    return true;
  });
}

/** Fills in how `interaction` went, and returns the id of the task created from `followUp`. */
export function saveOutcome(
  context: WriteContext,
  interaction: Interaction,
  outcome: Pick<Interaction, 'callOutcome' | 'summary'>,
  followUp?: NewTask,
): Promise<string | null> {
  return commitAction(context, async action => {
    // A reassignment during the call removes the row, but the server still accepts its outcome.
    if (!(await findRow(action.db, 'interactions', interaction.id)))
      await upsertRows(action.db, 'interactions', [interaction]);
    await action.updateRow('interactions', interaction.id, outcome);
    await awaitingOutcomeId.clear(action.db);
    return followUp ? writeNewTask(action, { ...followUp, personId: interaction.personId }) : null;
  });
}

/** Ends the last attempt, whose app did not open. A call is saved as unanswered. */
export function saveFailedAttempt(context: WriteContext): Promise<void> {
  return commitAction(context, async action => {
    const interaction = (await awaitingOutcomeQuery.run(action.db, undefined))?.interaction;
    if (interaction?.type === 'call')
      await action.updateRow('interactions', interaction.id, { callOutcome: 'noAnswer' });
    await awaitingOutcomeId.clear(action.db);
  });
}

/** Stops asking for the outcome of the last attempt, which stays logged. */
export function skipOutcome({ database }: WriteContext): Promise<void> {
  return database.write(awaitingOutcomeId.clear);
}

async function writeNewInteraction(action: Action, values: NewInteraction): Promise<string> {
  const id = action.generateId();
  await action.createRow('interactions', {
    occurredAt: action.time,
    durationMin: null,
    summary: null,
    callOutcome: null,
    ...values,
    id,
    byMemberId: action.memberId,
  });
  return id;
}
