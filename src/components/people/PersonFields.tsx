import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { FormTextField } from '../form/FormTextField';
import { PhoneField } from '../form/PhoneField';
import type { Form } from '../form/useForm';
import { Flex } from '../ui/Flex';
import type { PersonValues } from './personForm';
import { SocialNetworkField } from './SocialNetworkField';

interface PersonFieldsProps<Values> {
  form: Form<Values>;
  /** Focuses the first name. */
  autoFocus?: boolean;
  showsEmail?: boolean;
}

/** At the default font size. Narrower than this, the two names take a line each. */
const MIN_NAME_FIELD_WIDTH = 130;

/** Autofill is off because it would offer the member's own details, not the person's. */
const CHAINED_FIELD_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

/** The fields that Quick capture and Person edit share. The return key moves through them. */
export function PersonFields<Values extends PersonValues>({
  form,
  autoFocus,
  showsEmail,
}: PersonFieldsProps<Values>) {
  const { t } = useTranslation(['common', 'people']);
  const lastNameInput = useRef<ComponentRef<typeof TextInput>>(null);
  const phoneInput = useRef<ComponentRef<typeof TextInput>>(null);
  const emailInput = useRef<ComponentRef<typeof TextInput>>(null);
  const socialHandleInput = useRef<ComponentRef<typeof TextInput>>(null);
  const pinnedNoteInput = useRef<ComponentRef<typeof TextInput>>(null);
  const { fontScale } = useWindowDimensions();
  const nameStyle = { flexBasis: MIN_NAME_FIELD_WIDTH * fontScale, flexGrow: 1, flexShrink: 1 };

  return (
    <>
      <Flex row wrap gap="md" align="flex-start">
        <View style={nameStyle}>
          <FormTextField
            {...CHAINED_FIELD_PROPS}
            form={form}
            name="firstName"
            label={t('fields.firstName')}
            autoFocus={autoFocus}
            autoCapitalize="words"
            onSubmitEditing={() => lastNameInput.current?.focus()}
          />
        </View>
        <View style={nameStyle}>
          <FormTextField
            {...CHAINED_FIELD_PROPS}
            ref={lastNameInput}
            form={form}
            name="lastName"
            label={t('fields.lastName')}
            autoCapitalize="words"
            onSubmitEditing={() => phoneInput.current?.focus()}
          />
        </View>
      </Flex>
      <PhoneField
        {...CHAINED_FIELD_PROPS}
        ref={phoneInput}
        form={form}
        // The iOS phone pad has no return key. The button above it is in English by default.
        inputAccessoryViewButtonLabel={t('people:form.nextField')}
        onSubmitEditing={() => (showsEmail ? emailInput : socialHandleInput).current?.focus()}
      />
      {showsEmail && (
        <FormTextField
          {...CHAINED_FIELD_PROPS}
          ref={emailInput}
          form={form}
          name="email"
          label={t('fields.email')}
          inputMode="email"
          autoCapitalize="none"
          onSubmitEditing={() => socialHandleInput.current?.focus()}
        />
      )}
      <FormTextField
        {...CHAINED_FIELD_PROPS}
        ref={socialHandleInput}
        form={form}
        name="socialHandle"
        label={t('fields.socialHandle')}
        placeholder={t('people:form.socialHandlePlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        onSubmitEditing={() => pinnedNoteInput.current?.focus()}
      />
      {form.values.socialHandle !== '' && (
        <SocialNetworkField
          value={form.values.socialNetwork}
          onChange={value => form.setValue('socialNetwork', value)}
        />
      )}
      <FormTextField
        ref={pinnedNoteInput}
        form={form}
        name="pinnedNote"
        label={t('fields.pinnedNote')}
        placeholder={t('people:form.pinnedNotePlaceholder')}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.pinnedNote}
      />
    </>
  );
}

const styles = StyleSheet.create({ pinnedNote: { minHeight: 76 } });
