import { findRow } from '../rows';
import { interactions, people, storedValues } from '../schema';
import { defineStoredValue } from '../storedValues';
import type { Interaction, Person } from '../tables';
import { defineQuery } from './defineQuery';

export interface ContactAttempt {
  interaction: Interaction;
  person: Person;
}

/** The id of the call or message whose outcome the member has not yet been asked for. */
export const awaitingOutcomeId = defineStoredValue<string>('awaitingOutcomeId');

export const awaitingOutcomeQuery = defineQuery(
  'awaitingOutcome',
  [interactions, people, storedValues],
  async (db): Promise<ContactAttempt | null> => {
    const id = await awaitingOutcomeId.get(db);
    const interaction = id === null ? null : await findRow(db, 'interactions', id);
    if (!interaction) return null;
    const person = await findRow(db, 'people', interaction.personId);
    return person && { interaction, person };
  },
);
