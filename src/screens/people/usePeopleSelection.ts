import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { missingPersonIdsQuery } from '../../db/queries/people';
import { matchingPersonIdsQuery, type PeopleCriteria } from '../../db/queries/peopleSearch';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { translateError } from '../../i18n/errors';
import { showSnackbar } from '../../stores/snackbarStore';

export interface PeopleSelection {
  isActive: boolean;
  personIds: string[];
  startSelection: () => void;
  endSelection: () => void;
  /** Also starts the selection. */
  togglePerson: (personId: string) => void;
  /** Adds everyone who matches the criteria, including the pages that have not been loaded. */
  selectAll: () => void;
}

/** The selection outlasts a change of `criteria`, so it can be collected over several searches. */
export function usePeopleSelection(criteria: PeopleCriteria): PeopleSelection {
  const { database } = useWorkspace();
  const isFocused = useIsFocused();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isActive = selectedIds !== null;
  // A pull can remove a selected person, whose row is then no longer there to deselect.
  const missingIds = new Set(useLocalQuery(missingPersonIdsQuery, selectedIds ?? []).data);
  const personIds = selectedIds?.filter(id => !missingIds.has(id)) ?? [];

  useEffect(() => {
    if (!isActive || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelectedIds(null);
      return true;
    });
    return () => subscription.remove();
  }, [isActive, isFocused]);

  return {
    isActive,
    personIds,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
    togglePerson(personId) {
      const otherIds = personIds.filter(id => id !== personId);
      setSelectedIds(personIds.includes(personId) ? otherIds : [...otherIds, personId]);
    },
    selectAll() {
      database.runQuery(matchingPersonIdsQuery, criteria).then(
        matchingIds => setSelectedIds(ids => ids && [...new Set([...ids, ...matchingIds])]),
        (error: unknown) => showSnackbar(translateError(error)),
      );
    },
  };
}
