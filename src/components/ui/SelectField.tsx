import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './Field';
import type { ChoiceProps } from './option';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        valueText={options.find(option => option.value === value)?.label}
        placeholder={t('actions.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
