import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { EyeIcon, EyeSlashIcon } from '../ui/icons';
import type { TextFieldProps } from '../ui/TextField';
import { NEW_PASSWORD_LIMIT } from './credentials';
import { FormTextField } from './FormTextField';
import type { Form } from './useForm';

type PasswordFieldProps<Name, Values> = TextFieldProps & {
  form: Form<Values>;
  name: Name;
  /** Whether the member is choosing the password, rather than recalling it. */
  isNew?: boolean;
};

/** A password that the member can reveal. By default, the return key submits the form. */
export function PasswordField<Name extends string, Values extends Record<Name, string>>({
  isNew,
  ...props
}: PasswordFieldProps<Name, Values>) {
  const { t } = useTranslation('auth');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField<Name, Values>
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      hint={isNew ? t('passwordRule', NEW_PASSWORD_LIMIT) : undefined}
      returnKeyType="go"
      onSubmitEditing={props.form.submit}
      trailing={
        <IconButton
          icon={isRevealed ? EyeSlashIcon : EyeIcon}
          label={isRevealed ? t('hidePassword') : t('showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
