import { t } from 'i18next';
import type { Interaction } from '../../db/tables';

/** Returns the type of an interaction with its outcome and duration: "Call · Reached · 10 min". */
export function describeInteraction({ type, callOutcome, durationMin }: Interaction): string {
  return [
    t(`kinds.${type}`, { ns: 'person' }),
    callOutcome && t(`outcomes.${callOutcome}`, { ns: 'followUp' }),
    durationMin && t('interaction.minutes', { ns: 'person', minutes: durationMin }),
  ]
    .filter(Boolean)
    .join(' · ');
}
