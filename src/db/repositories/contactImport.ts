import type { AddressBookEntry } from '../../domain/addressBook';
import {
  DuplicateIndex,
  evaluateContact,
  type ContactValues,
  type ImportOutcome,
} from '../../domain/contactImport';
import type { Region } from '../../domain/phoneNumbers';
import { commitAction, type Action, type WriteContext } from '../action';
import { listKnownPeople } from '../queries/importedContacts';
import { writeNewPerson } from './people';

/** Creates people from `entries`, whose numbers are read in `region`. Each gets one outcome. */
export function importContacts(
  context: WriteContext,
  entries: AddressBookEntry[],
  region: Region | null,
): Promise<ImportOutcome[]> {
  return commitAction(context, async action => {
    const duplicates = new DuplicateIndex(await listKnownPeople(action.db));
    const outcomes: ImportOutcome[] = [];
    for (const entry of entries) {
      const evaluation = evaluateContact(entry, region, duplicates);
      if (evaluation.status === 'new') {
        const personId = await writeImportedPerson(action, evaluation.values);
        duplicates.addPerson({ ...evaluation.values, id: personId });
        outcomes.push({ entry, status: 'created', personId });
      } else {
        outcomes.push({ entry, ...evaluation });
      }
    }
    return outcomes;
  });
}

/** Creates a person whom `importContacts` skipped, and returns their id. */
export function importSkippedContact(
  context: WriteContext,
  values: ContactValues,
): Promise<string> {
  return commitAction(context, action => writeImportedPerson(action, values));
}

function writeImportedPerson(action: Action, values: ContactValues): Promise<string> {
  return writeNewPerson(action, { ...values, imported: true });
}
