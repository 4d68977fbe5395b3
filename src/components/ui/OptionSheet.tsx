import { RowGroup } from './Card';
import { RadioRow } from './RadioRow';
import type { ChoiceProps } from './SegmentedControl';
import { Sheet, type SheetProps } from './Sheet';

type Props<T> = SheetProps & Omit<ChoiceProps<T>, 'value'> & { value?: T };

export function OptionSheet<T>({ isOpen, onClose, label, options, value, onChange }: Props<T>) {
  function selectValue(selected: T) {
    onClose();
    onChange(selected);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={label}>
      <RowGroup>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            isChecked={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
