import { useFormField } from '../../hooks/useFormField';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Toggle } from '../ui/Toggle';

type Props = { name: string; label: string; description: string };

export function ToggleField({ name, label, description }: Props) {
  const { value, setValue } = useFormField<boolean>(name);
  return (
    <RowGroup>
      <ListRow
        title={label}
        subtitle={description}
        trailing={<Toggle label={label} value={value} onChange={setValue} />}
      />
    </RowGroup>
  );
}
