import type { CSSProperties } from 'react';
import { View } from 'react-native';
import type { PickerProps } from '../../src/components/ui/PlatformPicker';
import { toInstant, toIsoDate, toTimeOfDay } from '../../src/domain/dates';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer'
};

/** An invisible HTML input over the field opens the browser's own picker. */
export function BrowserPicker({ mode, label, value, onChange, children }: PickerProps) {
  function handleChange(text: string) {
    if (text) onChange(mode === 'date' ? toInstant(text) : toInstant(toIsoDate(value), text));
  }

  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={mode === 'date' ? toIsoDate(value) : toTimeOfDay(value)}
        onChange={(event) => handleChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={INPUT_STYLE}
      />
    </View>
  );
}
