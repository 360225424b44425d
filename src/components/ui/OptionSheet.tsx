import { useState } from 'react';
import { View } from 'react-native';
import { matchesSearch } from '../../domain/searchText';
import { Icon } from './Icon';
import { CheckIcon } from './icons';
import type { Option } from './option';
import { Row } from './Row';
import { SearchSheet } from './SearchSheet';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value?: Value;
  /** Called after `onClose`, so that it can open another sheet. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 9;

/** One choice among `options`. A long list is searchable. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const [search, setSearch] = useState('');
  const renderOption = (option: Option<Value>) => (
    <Row
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      trailing={option.value === value && <Icon source={CheckIcon} color="accent" weight="bold" />}
      onPress={() => {
        sheetProps.onClose();
        onSelect(option.value);
      }}
    />
  );

  if (options.length > MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <SearchSheet
        {...sheetProps}
        search={search}
        onSearchChange={setSearch}
        data={options.filter(({ label, description = '' }) =>
          matchesSearch(`${label} ${description}`, search),
        )}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
      />
    );
  }
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => (
          <View key={String(option.value)}>{renderOption(option)}</View>
        ))}
      </View>
    </Sheet>
  );
}
