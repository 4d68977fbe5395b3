import { useState } from 'react';
import { InputFrame, InputValue } from './InputFrame';
import { OptionSheet } from './OptionSheet';
import type { ChoiceProps } from './SegmentedControl';
import { Touchable } from './Touchable';

export function Select<T>(props: ChoiceProps<T>) {
  const [isOpen, setIsOpen] = useState(false);
  const text = props.options.find(({ value }) => value === props.value)?.label ?? '';
  return (
    <>
      <Touchable aria-label={`${props.label}, ${text}`} onPress={() => setIsOpen(true)}>
        <InputFrame icon='chevronDown'>
          <InputValue text={text} />
        </InputFrame>
      </Touchable>
      <OptionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
