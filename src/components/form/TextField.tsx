import { useFormContext } from 'react-hook-form';
import { useFormField } from '../../hooks/useFormField';
import { TextBox, type TextBoxProps } from '../ui/TextBox';
import { Field } from './Field';

type TextFieldProps = TextBoxProps & {
  name: string;
  label: string;
  hint?: string;
  /** The field that the return key moves to. */
  nextName?: string;
};

export function TextField({
  name,
  label,
  hint,
  nextName,
  onChangeText,
  ...inputProps
}: TextFieldProps) {
  const { setFocus } = useFormContext();
  const { value, error, setValue, registerInput } = useFormField<string>(name);
  const returnKeyProps: TextBoxProps = nextName
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) }
    : { returnKeyType: inputProps.multiline ? 'default' : 'done' };

  function handleChange(text: string) {
    onChangeText?.(text);
    setValue(text);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        autoCapitalize='words'
        {...returnKeyProps}
        {...inputProps}
        ref={registerInput}
        value={value}
        hasError={error !== undefined}
        onChangeText={handleChange}
      />
    </Field>
  );
}
