import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { FormErrors } from '../domain/forms/fields';
import { useGuardedSave, type GuardedSave } from './useGuardedSave';
import { useValidatedForm } from './useValidatedForm';

export type Editor<T extends FieldValues> = GuardedSave & {
  form: UseFormReturn<T>;
  /** Calls `onValid` with the form's values, or else shows their errors. */
  submitForm: (onValid: (values: T) => void) => void;
};

/** The state of an editor screen: its form, its save and its question before discarding. */
export function useEditor<T extends FieldValues>(
  defaultValues: T,
  validateValues: (values: T) => FormErrors
): Editor<T> {
  const form = useValidatedForm(defaultValues, validateValues);

  function submitForm(onValid: (values: T) => void): void {
    const values = form.getValues();
    const hasErrors = Object.values(validateValues(values)).some(Boolean);
    // `handleSubmit` renders every field twice, which a form without errors does not need.
    if (hasErrors) void form.handleSubmit(onValid)();
    else onValid(values);
  }

  return { form, submitForm, ...useGuardedSave(form.formState.isDirty) };
}
