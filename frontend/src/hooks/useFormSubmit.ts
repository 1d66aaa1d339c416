import { useState } from 'react';
import {
  type FieldPath,
  type FieldValues,
  get,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../services/apiError';

interface FormSubmit<Values> {
  /** Validates, calls `handler`, and shows the error that it rejects with at its fields. */
  submitForm(handler: (values: Values) => Promise<unknown>): void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** What to say above the form about the last attempt. */
  errorMessage: string | undefined;
}

export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): FormSubmit<Values> {
  const { t } = useTranslation();
  const { isSubmitting, isDirty, errors } = useFormState({ control: form.control });
  const [generalMessage, setGeneralMessage] = useState<string>();

  function showServerError(cause: unknown): void {
    const error = toApiError(cause);
    const entries = Object.entries(error.fields);
    const ownEntries = entries.filter(([name]) => get(form.getValues(), name) !== undefined);
    ownEntries.forEach(([name, messages], index) => {
      const fieldError = { type: 'server', message: messages.join(' ') };
      form.setError(name as FieldPath<Values>, fieldError, { shouldFocus: index === 0 });
    });
    if (ownEntries.length === 0 || ownEntries.length < entries.length) {
      setGeneralMessage(error.message);
    }
  }

  const hasFieldErrors = Object.keys(errors).length > 0;
  return {
    submitForm(handler) {
      setGeneralMessage(undefined);
      void form.handleSubmit((values) => handler(values).catch(showServerError))();
    },
    isSubmitting,
    isDirty,
    errorMessage: generalMessage ?? (hasFieldErrors ? t('common.checkFields') : undefined),
  };
}
