/** The rules and keyboard settings of the fields that identify an account. */
import { t } from 'i18next';
import type { TextInputProps } from 'react-native';
import { string } from 'yup';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { buildEmailSchema } from './validation';

export const NEW_PASSWORD_LIMIT = fieldLimits.ChangePasswordRequest.newPassword;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} satisfies TextInputProps;

export const CODE_INPUT_PROPS = {
  placeholder: 'XXXX-XXXX-XXXX',
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  autoCorrect: false,
} satisfies TextInputProps;

export const accountEmailSchema = buildEmailSchema(fieldLimits.SignInRequest.email).required(() =>
  t('validation.required'),
);

/** Unlike other text, a password is not trimmed. */
export const passwordSchema = string()
  .required(() => t('validation.required'))
  .max(NEW_PASSWORD_LIMIT.max, () => t('validation.tooLong', NEW_PASSWORD_LIMIT));

export const newPasswordSchema = passwordSchema.min(NEW_PASSWORD_LIMIT.min, () =>
  t('passwordRule', { ns: 'auth', ...NEW_PASSWORD_LIMIT }),
);
