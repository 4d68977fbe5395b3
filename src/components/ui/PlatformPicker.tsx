import { createContext, useState, type ComponentType, type PropsWithChildren } from 'react';
import { Keyboard, Platform } from 'react-native';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../domain/records';
import { useTheme } from '../../store/ThemeProvider';
import { Button } from './Button';
import { Column } from './Flex';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export type PickerProps = PropsWithChildren<
  Pick<Profile, 'use24h' | 'weekStart'> & {
    mode: 'date' | 'time';
    label: string;
    valueText: string;
    value: Date;
    onChange: (value: Date) => void;
  }
>;

/** Opens the system's date or time picker when `children` is tapped. */
function PlatformPicker({
  mode,
  label,
  valueText,
  value,
  onChange,
  use24h,
  weekStart,
  children
}: PickerProps) {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const [iosDraft, setIosDraft] = useState<Date | null>(null);

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setIosDraft(value);
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: use24h,
      firstDayOfWeek: weekStart === 'mon' ? 1 : 0,
      onValueChange: (_, date) => onChange(date)
    });
  }

  function confirmDraft() {
    setIosDraft(null);
    onChange(iosDraft ?? value);
  }

  // iOS takes the hour cycle and the first weekday from the locale.
  const isBritishStyle = mode === 'time' ? use24h : weekStart === 'mon';
  return (
    <>
      <Touchable aria-label={`${label}, ${valueText}`} onPress={openPicker}>
        {children}
      </Touchable>
      <Sheet isOpen={iosDraft !== null} onClose={() => setIosDraft(null)} title={label}>
        <Column align='center'>
          <DateTimePicker
            mode={mode}
            value={iosDraft ?? value}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={isBritishStyle ? 'en-GB' : 'en-US'}
            themeVariant={scheme}
            accentColor={colors.accent}
            onValueChange={(_, date) => setIosDraft(date)}
          />
        </Column>
        <Button label={t('common.done')} onPress={confirmDraft} />
      </Sheet>
    </>
  );
}

/** Lets an entry point supply another picker. */
export const PickerContext = createContext<{ Picker: ComponentType<PickerProps> }>({
  Picker: PlatformPicker
});
