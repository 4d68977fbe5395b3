import { useController, useFormContext } from 'react-hook-form';

type FormField<T> = {
  value: T;
  error: string | undefined;
  setValue: (value: T) => void;
  /** Lets react-hook-form's `setFocus` reach the input. */
  registerInput: (input: unknown) => void;
};

/** Binds the field `name` of the enclosing form. */
export function useFormField<T>(name: string): FormField<T> {
  const { trigger } = useFormContext();
  const { field, fieldState, formState } = useController({ name });
  const { isSubmitted } = formState;
  return {
    value: field.value,
    error: fieldState.error?.message,
    registerInput: field.ref,
    setValue(value) {
      field.onChange(value);
      // A change can fix another field's error, as a start time does for the end time.
      if (isSubmitted) void trigger();
    }
  };
}
