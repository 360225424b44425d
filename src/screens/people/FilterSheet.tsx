import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { SelectField } from '../../components/ui/SelectField';
import { Sheet } from '../../components/ui/Sheet';
import { TextButton } from '../../components/ui/TextButton';
import type { FilterField } from './useFilterFields';
import type { PeopleList } from './usePeopleList';

interface FilterSheetProps {
  list: PeopleList;
  fields: FilterField[];
  onClose: () => void;
}

/** Each choice applies at once, and the button counts the people who match. */
export function FilterSheet({ list, fields, onClose }: FilterSheetProps) {
  const { t } = useTranslation('people');
  return (
    <Sheet
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('filters.show', { count: list.matchCount ?? 0 })} onPress={onClose} />
          <TextButton
            label={t('filters.clear')}
            disabled={!list.hasFilters}
            onPress={list.clearFilters}
          />
        </>
      }
    >
      {fields.map(({ name, label, options }) => {
        const isAssignee = name === 'assigneeId';
        const Control = isAssignee ? ChipGroup : SelectField;
        const unfilteredLabel = t(isAssignee ? 'filters.everyone' : 'filters.any');
        return (
          <Control
            key={name}
            label={label}
            options={[{ value: undefined, label: unfilteredLabel }, ...options]}
            value={list.criteria[name]}
            onChange={value => list.setFilter(name, value)}
          />
        );
      })}
    </Sheet>
  );
}
