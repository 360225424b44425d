import { Chip } from './Chip';
import { Flex } from './Flex';
import type { ChoiceProps } from './option';

/** One choice among a few options, all of them visible. `label` is for screen readers. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Flex row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Flex>
  );
}
