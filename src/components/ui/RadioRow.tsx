import { Checkbox } from './Checkbox';
import { ListRow } from './ListRow';

type Props = { title: string; subtitle?: string; isChecked: boolean; onPress: () => void };

export function RadioRow(props: Props) {
  return (
    <ListRow {...props} role='radio' trailing={<Checkbox isChecked={props.isChecked} isRound />} />
  );
}
