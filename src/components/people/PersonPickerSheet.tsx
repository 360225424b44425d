import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PersonSummary } from '../../db/queries/people';
import { peopleQuery } from '../../db/queries/peopleSearch';
import { useDeviceRegion } from '../../hooks/useDeviceRegion';
import { usePagedQuery } from '../../hooks/useLocalQuery';
import { QueryErrorSheet } from '../ui/QueryErrorSheet';
import { SearchSheet } from '../ui/SearchSheet';
import { PersonRow } from './PersonRow';

interface PersonPickerSheetProps {
  /** Called after `onClose`, so that it can open another sheet. */
  onSelect: (person: PersonSummary) => void;
  onClose: () => void;
}

export function PersonPickerSheet({ onSelect, onClose }: PersonPickerSheetProps) {
  const { t } = useTranslation('people');
  const [search, setSearch] = useState('');
  const people = usePagedQuery(peopleQuery, { search, region: useDeviceRegion() });
  const title = t('pickerTitle');
  if (people.isError) return <QueryErrorSheet title={title} query={people} onClose={onClose} />;
  return (
    <SearchSheet
      title={title}
      search={search}
      onSearchChange={setSearch}
      data={people.items}
      keyExtractor={person => person.id}
      onEndReached={people.loadNextPage}
      onClose={onClose}
      renderItem={({ item: person }) => (
        <PersonRow
          person={person}
          search={search}
          onPress={() => {
            onClose();
            onSelect(person);
          }}
        />
      )}
    />
  );
}
