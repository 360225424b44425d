import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FormTextField } from '../form/FormTextField';
import { PhoneField } from '../form/PhoneField';
import type { Form } from '../form/useForm';
import { useNextField } from '../form/useNextField';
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
const NO_SUGGESTION_PROPS = { autoComplete: 'off', autoCorrect: false } as const;

/** The fields that Quick capture and Person edit share. The return key moves through them. */
export function PersonFields<Values extends PersonValues>({
  form,
  autoFocus,
  showsEmail,
}: PersonFieldsProps<Values>) {
  const { t } = useTranslation(['common', 'people']);
  const [lastNameRef, toLastNameProps] = useNextField();
  const [phoneRef, toPhoneProps] = useNextField();
  const [emailRef, toEmailProps] = useNextField();
  const [socialHandleRef, toSocialHandleProps] = useNextField();
  const [pinnedNoteRef, toPinnedNoteProps] = useNextField();
  const { fontScale } = useWindowDimensions();
  const nameStyle = { flexBasis: MIN_NAME_FIELD_WIDTH * fontScale, flexGrow: 1, flexShrink: 1 };

  return (
    <>
      <Flex row wrap gap="md" align="flex-start">
        <View style={nameStyle}>
          <FormTextField
            {...NO_SUGGESTION_PROPS}
            form={form}
            name="firstName"
            label={t('fields.firstName')}
            autoFocus={autoFocus}
            autoCapitalize="words"
            {...toLastNameProps}
          />
        </View>
        <View style={nameStyle}>
          <FormTextField
            {...NO_SUGGESTION_PROPS}
            ref={lastNameRef}
            form={form}
            name="lastName"
            label={t('fields.lastName')}
            autoCapitalize="words"
            {...toPhoneProps}
          />
        </View>
      </Flex>
      <PhoneField
        ref={phoneRef}
        form={form}
        // The iOS phone pad has no return key. The button above it is in English by default.
        inputAccessoryViewButtonLabel={t('people:form.nextField')}
        {...(showsEmail ? toEmailProps : toSocialHandleProps)}
      />
      {showsEmail && (
        <FormTextField
          {...NO_SUGGESTION_PROPS}
          ref={emailRef}
          form={form}
          name="email"
          label={t('fields.email')}
          inputMode="email"
          autoCapitalize="none"
          {...toSocialHandleProps}
        />
      )}
      <FormTextField
        {...NO_SUGGESTION_PROPS}
        ref={socialHandleRef}
        form={form}
        name="socialHandle"
        label={t('fields.socialHandle')}
        placeholder={t('people:form.socialHandlePlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        {...toPinnedNoteProps}
      />
      {form.values.socialHandle !== '' && (
        <SocialNetworkField
          value={form.values.socialNetwork}
          onChange={value => form.setValue('socialNetwork', value)}
        />
      )}
      <FormTextField
        ref={pinnedNoteRef}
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
