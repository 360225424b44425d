import { t } from 'i18next';
import { string, type StringSchema } from 'yup';
import { normalizePhoneNumber, type Region } from '../../domain/phoneNumbers';
import { sanitizeText } from '../../domain/text';

/** Pass an entry of `fieldLimits`, which is generated from the server's rules. */
export function buildTextSchema({ max }: { max: number }): StringSchema {
  return string()
    .transform(sanitizeText)
    .max(max, () => t('validation.tooLong', { max }));
}

export function buildRequiredTextSchema(limit: { max: number }): StringSchema {
  return buildTextSchema(limit).required(() => t('validation.required'));
}

export function buildEmailSchema(limit: { max: number }): StringSchema {
  return buildTextSchema(limit).email(() => t('validation.email'));
}

/** Validates an optional whole number that is typed as text. */
export function buildIntegerSchema(
  { min, max }: { min: number; max: number },
  getMessage: () => string,
): StringSchema {
  return string()
    .trim()
    .test({
      name: 'integer',
      message: getMessage,
      test: text => !text || (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max),
    });
}

/** Validates `phone` in the region of the sibling field `phoneRegion`. */
export const phoneSchema = string()
  .trim()
  .test({
    name: 'phone',
    message: () => t('validation.phone'),
    test(text, context) {
      const { phoneRegion } = context.parent as { phoneRegion: Region | null };
      return !text || normalizePhoneNumber(text, phoneRegion) !== null;
    },
  });
