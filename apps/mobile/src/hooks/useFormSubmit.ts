import { useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from './useAsyncAction';
import { ApiError, type FieldErrors } from '../api/errors';
import { describeError } from '../i18n/errorMessages';

type FormSubmit = {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** Describes a failure that belongs to no field. */
  errorMessage: string | undefined;
};

/** Validates form and calls onSubmit. The field errors of a 422 are shown at their fields. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => unknown,
): FormSubmit {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: unknown): void {
    const isShownAtField = error instanceof ApiError && showFieldErrors(form, error.fieldErrors);
    if (!isShownAtField) setErrorMessage(describeError(t, error));
  }

  const { runAction, isRunning } = useAsyncAction(() => {
    setErrorMessage(undefined);
    return form.handleSubmit((values) => onSubmit(values))();
  }, showError);

  return { submitForm: runAction, isSubmitting: isRunning, errorMessage };
}

/** Sets the errors whose field is in form, and returns whether there was any. */
export function showFieldErrors<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  fieldErrors: FieldErrors,
): boolean {
  const values = form.getValues();
  const entries = Object.entries(fieldErrors).filter(([name]) => name in values);
  for (const [name, [code]] of entries) form.setError(name as Path<Input>, { message: code });
  return entries.length > 0;
}
