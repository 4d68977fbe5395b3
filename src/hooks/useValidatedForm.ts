import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn
} from 'react-hook-form';
import type { FormErrors } from '../domain/forms/fields';

/** Connects a validator from `domain/forms` to react-hook-form. */
export function useValidatedForm<T extends FieldValues>(
  defaultValues: T,
  validateValues: (values: T) => FormErrors,
  mode: 'onSubmit' | 'onChange' = 'onSubmit'
): UseFormReturn<T> {
  return useForm<T>({
    mode,
    defaultValues: defaultValues as DefaultValues<T>,
    shouldFocusError: false,
    resolver(values) {
      const errors: FieldErrors<T> = {};
      for (const [path, message] of Object.entries(validateValues(values))) {
        if (message) set(errors, path, { type: 'validate', message });
      }
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
    }
  });
}
