import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { parseApiError } from '../utils';
import { useErrorMessages } from './useErrorMessages';
import { useToast } from './useToast';

/**
 * Returns a press handler that validates `form` and calls `submitValues`. The server's field
 * errors appear beside the fields with the same name; any other error appears as a toast.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: (values: Values) => Promise<unknown>,
) {
  const { describeRule } = useErrorMessages();
  const { showApiError } = useToast();

  const submitForm = form.handleSubmit(async values => {
    try {
      await submitValues(values);
    } catch (error) {
      const { fields, details } = parseApiError(error);
      const fieldErrors = Object.entries(fields).filter(([name]) => name in values);
      fieldErrors.forEach(([name, rule]) =>
        form.setError(
          name as Path<Values>,
          { message: describeRule(rule, details) },
          { shouldFocus: true },
        ),
      );
      if (fieldErrors.length === 0) {
        showApiError(error);
      }
    }
  });
  const { isSubmitting } = form.formState;
  return () => (isSubmitting ? undefined : submitForm());
}
