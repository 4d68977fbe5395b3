import { useState, type ReactNode } from 'react';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import type { ChoiceProps } from '../ui/SegmentedControl';
import { Typography } from '../ui/Typography';

export function SelectRow<T>({ leading, ...choice }: ChoiceProps<T> & { leading: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <ListRow
        leading={leading}
        title={choice.label}
        trailing={
          <Typography variant='secondary' isMuted>
            {selected?.label}
          </Typography>
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...choice} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
