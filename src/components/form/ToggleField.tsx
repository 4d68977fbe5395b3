import { useFormField } from '../../hooks/useFormField';
import { Card } from '../ui/Card';
import { ToggleRow } from '../ui/ToggleRow';

type Props = { name: string; label: string; description: string };

export function ToggleField({ name, label, description }: Props) {
  const { value, setValue } = useFormField<boolean>(name);
  return (
    <Card>
      <ToggleRow title={label} subtitle={description} value={value} onChange={setValue} />
    </Card>
  );
}
