import { useMemo, useState } from 'react';
import { reportSave } from '../../components/feedback';
import { importedContactIdsQuery } from '../../db/queries/importedContacts';
import { importContacts } from '../../db/repositories/contactImport';
import { searchAddressBook, type AddressBookEntry } from '../../domain/addressBook';
import type { ImportOutcome } from '../../domain/contactImport';
import { useDeviceRegion } from '../../hooks/useDeviceRegion';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useAddressBook } from './useAddressBook';

export function useContactPicker(onImported: (outcomes: ImportOutcome[]) => void) {
  const workspace = useWorkspace();
  const addressBook = useAddressBook();
  const importedIds = useLocalQuery(importedContactIdsQuery);
  const [search, setSearch] = useState('');
  const [region, setRegion] = useState(useDeviceRegion());
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [isImporting, setIsImporting] = useState(false);

  const { entries } = addressBook;
  const matches = useMemo(
    () => entries && searchAddressBook(entries, search, region),
    [entries, region, search],
  );
  const selectedEntries = useMemo(
    () => entries?.filter(entry => selectedIds.has(entry.id)) ?? [],
    [entries, selectedIds],
  );
  const isImported = (entry: AddressBookEntry) => importedIds.data?.has(entry.id) ?? false;

  return {
    addressBook,
    matches,
    search,
    setSearch,
    isSearching: search.trim() !== '',
    region,
    setRegion,
    isImported,
    isImporting,
    selectedCount: selectedEntries.length,
    isSelected: (entry: AddressBookEntry) => selectedIds.has(entry.id),
    toggleEntry: ({ id }: AddressBookEntry) =>
      setSelectedIds(ids => {
        const nextIds = new Set(ids);
        if (!nextIds.delete(id)) nextIds.add(id);
        return nextIds;
      }),
    selectNewMatches: () => {
      const newIds = matches?.filter(entry => !isImported(entry)).map(entry => entry.id) ?? [];
      setSelectedIds(ids => new Set([...ids, ...newIds]));
    },
    clearSelection: () => setSelectedIds(new Set()),
    importSelection: () => {
      setIsImporting(true);
      const save = importContacts(workspace, selectedEntries, region);
      reportSave(
        save.finally(() => setIsImporting(false)),
        onImported,
      );
    },
  };
}
