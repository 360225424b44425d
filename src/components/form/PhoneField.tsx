import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findPhoneRegion,
  formatPhoneNumber,
  normalizePhoneNumber,
  removeCallingCode,
  type Region,
} from '../../domain/phoneNumbers';
import { getCountryName, listCountryOptions } from '../../i18n/countries';
import { CaretDownIcon } from '../ui/icons';
import { OptionSheet } from '../ui/OptionSheet';
import { TextButton } from '../ui/TextButton';
import type { TextFieldProps } from '../ui/TextField';
import { FormTextField } from './FormTextField';
import type { Form } from './useForm';

export interface PhoneValues {
  phone: string;
  phoneRegion: Region | null;
}

/** A national number can be valid in several countries, so this shows what will be saved. */
export function PhoneField<Values extends PhoneValues>({
  form,
  ...inputProps
}: { form: Form<Values> } & Partial<TextFieldProps>) {
  const { t } = useTranslation();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const { phone, phoneRegion } = form.values;
  const e164Number = normalizePhoneNumber(phone, phoneRegion);
  const formattedNumber = e164Number && formatPhoneNumber(e164Number);
  const region = (e164Number === null ? null : findPhoneRegion(e164Number)) ?? phoneRegion;
  const changeRegion = (newRegion: Region | null) => {
    if (newRegion === region) return;
    // A calling code left in the text would override the chosen country.
    const values: PhoneValues = { phone: removeCallingCode(phone), phoneRegion: newRegion };
    form.setValues(values as Partial<Values>);
  };

  return (
    <>
      <FormTextField
        {...inputProps}
        form={form}
        name="phone"
        label={t('fields.phone')}
        inputMode="tel"
        autoComplete="off"
        hint={
          formattedNumber && formattedNumber !== phone
            ? t('fields.phoneSavedAs', { number: formattedNumber })
            : undefined
        }
        trailing={
          <TextButton
            label={region ?? t('fields.country')}
            aria-label={region ? `${t('fields.country')}, ${getCountryName(region)}` : undefined}
            icon={CaretDownIcon}
            onPress={() => setIsChoosingCountry(true)}
            style={{ flexDirection: 'row-reverse' }}
          />
        }
      />
      {isChoosingCountry && (
        <OptionSheet<Region | null>
          title={t('fields.country')}
          options={listCountryOptions()}
          value={region}
          onSelect={changeRegion}
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </>
  );
}
