import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { FormErrors } from '../domain/forms/fields';
import { useGuardedSave, type GuardedSave } from './useGuardedSave';
import { useValidatedForm } from './useValidatedForm';

export type Editor<T extends FieldValues> = GuardedSave & { form: UseFormReturn<T> };

/** The state of an editor screen: its form, its save and its question before discarding. */
export function useEditor<T extends FieldValues>(
  defaultValues: T,
  validateValues: (values: T) => FormErrors
): Editor<T> {
  const form = useValidatedForm(defaultValues, validateValues);
  return { form, ...useGuardedSave(form.formState.isDirty) };
}
