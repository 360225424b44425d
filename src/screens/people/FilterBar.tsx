import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import { Flex } from '../../components/ui/Flex';
import { FunnelIcon, XIcon } from '../../components/ui/icons';
import { FilterSheet } from './FilterSheet';
import { useFilterFields } from './useFilterFields';
import type { PeopleList } from './usePeopleList';

/** The button that opens the filters, with `children` opposite it, above the active filters. */
export function FilterBar({ list, children }: { list: PeopleList; children: ReactNode }) {
  const { t } = useTranslation('people');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fields = useFilterFields(list.criteria);
  const activeFilters = fields.flatMap(({ name, options }) => {
    const option = options.find(({ value }) => value === list.criteria[name]);
    return option ? { name, label: option.label } : [];
  });
  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };

  return (
    <Flex gap="sm">
      <Flex row wrap justify="space-between">
        <Chip label={t('filters.open')} icon={FunnelIcon} onPress={openSheet} />
        {children}
      </Flex>
      {activeFilters.length > 0 && (
        <Flex row wrap gap="sm">
          {activeFilters.map(({ name, label }) => (
            <Chip
              key={name}
              selected
              label={label}
              aria-label={t('filters.remove', { name: label })}
              trailingIcon={XIcon}
              onPress={() => list.setFilter(name, undefined)}
            />
          ))}
        </Flex>
      )}
      {isSheetOpen && (
        <FilterSheet list={list} fields={fields} onClose={() => setIsSheetOpen(false)} />
      )}
    </Flex>
  );
}
