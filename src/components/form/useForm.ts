import { useFormik, type FormikValues } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AnyObjectSchema } from 'yup';
import { translateError } from '../../i18n/errors';
import { playSaveHaptic } from '../feedback';

interface FormOptions<Values, Result> {
  initialValues: Values;
  schema: AnyObjectSchema;
  /** Stores the values. Resolving with `false` keeps the form open without an error. */
  onSubmit: (values: Values) => Promise<Result | false>;
  /** Runs once the form no longer guards against leaving, so it can navigate. */
  onSaved?: (result: Result) => void;
}

export interface FormState {
  hasUnsavedInput: boolean;
  hasFieldErrors: boolean;
  isSubmitting: boolean;
  /** Why the last submission failed, in the member's language. */
  submitError: string | null;
  submit: () => void;
}

export interface Form<Values> extends FormState {
  values: Values;
  /** The values that the form opened with. They do not follow later changes to the row. */
  initialValues: Values;
  setValue: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  setValues: (values: Partial<Values>) => void;
  /** Returns a field's error once the member has tried to submit. */
  getError: (name: keyof Values & string) => string | undefined;
}

/** A formik form that keeps its input and reports the reason when a submission fails. */
export function useForm<Values extends FormikValues, Result>(
  options: FormOptions<Values, Result>,
): Form<Values> {
  const [initialValues] = useState(options.initialValues);
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const [submitError, setSubmitError] = useState<string | null>(null);
  // State updates too late to stop the second tap of a double tap.
  const isSubmissionInFlight = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validationSchema: options.schema,
    async onSubmit(values) {
      setSubmitError(null);
      try {
        const result = await options.onSubmit(values);
        if (result !== false) setSaved({ result });
      } catch (error) {
        setSubmitError(translateError(error));
      }
    },
  });

  const handleSaved = useEffectEvent((result: Result) => {
    playSaveHaptic();
    options.onSaved?.(result);
  });
  useEffect(() => {
    if (saved) handleSaved(saved.result);
  }, [saved]);

  return {
    values: formik.values,
    initialValues,
    hasUnsavedInput: formik.dirty && !saved,
    hasFieldErrors: formik.submitCount > 0 && !formik.isValid,
    isSubmitting: formik.isSubmitting,
    submitError,
    setValue: (name, value) => void formik.setFieldValue(name, value),
    setValues: values => void formik.setValues(current => ({ ...current, ...values })),
    getError: name => (formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined),
    submit() {
      if (isSubmissionInFlight.current || saved) return;
      isSubmissionInFlight.current = true;
      void formik.submitForm().finally(() => {
        isSubmissionInFlight.current = false;
      });
    },
  };
}
