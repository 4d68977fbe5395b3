import { useFormField } from '../../hooks/useFormField';
import { SegmentedControl, type Option } from '../ui/SegmentedControl';

type Props<T> = { name: string; label: string; options: Option<T>[] };

export function SegmentedField<T extends string | boolean>({ name, label, options }: Props<T>) {
  const { value, setValue } = useFormField<T>(name);
  return <SegmentedControl label={label} options={options} value={value} onChange={setValue} />;
}
