import { useEffect, useState, useSyncExternalStore } from 'react';
import { awaitingOutcomeQuery, type ContactAttempt } from '../../db/queries/interactions';
import { skipOutcome } from '../../db/repositories/interactions';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { logError } from '../../utils/logError';
import { OutcomeSheet } from './OutcomeSheet';

/** Keeps the second tap of a double tap on Call from landing on the sheet or its scrim. */
const PROMPT_DELAY_MS = 500;

/** Asks how the last call or message went, on return to the app or at its next launch. */
export function OutcomePrompt() {
  const workspace = useWorkspace();
  const { appState } = workspace.adapters;
  const appStatus = useSyncExternalStore(appState.subscribe, appState.getStatus);
  const { data: awaitingAttempt } = useLocalQuery(awaitingOutcomeQuery);
  // A copy, so that the sheet and its input outlive a pull that removes the person.
  const [shownAttempt, setShownAttempt] = useState<ContactAttempt | null>(null);

  useEffect(() => {
    if (!awaitingAttempt || appStatus !== 'active') return;
    const timer = setTimeout(() => setShownAttempt(awaitingAttempt), PROMPT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [appStatus, awaitingAttempt]);

  if (!shownAttempt) return null;
  return (
    <OutcomeSheet
      key={shownAttempt.interaction.id}
      {...shownAttempt}
      onClose={() => {
        setShownAttempt(null);
        skipOutcome(workspace).catch((error: unknown) => logError('Skipping an outcome', error));
      }}
    />
  );
}
