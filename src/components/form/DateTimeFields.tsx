import { use } from 'react';
import { useTranslation } from 'react-i18next';
import {
  toInstant,
  toIsoDate,
  toTimeOfDay,
  type IsoDate,
  type TimeOfDay
} from '../../domain/dates';
import { formatDate, formatTime, type DateStyle } from '../../domain/formatting';
import { useToday } from '../../hooks/useClock';
import { useFormField } from '../../hooks/useFormField';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { InputFrame, InputValue } from '../ui/InputFrame';
import { PickerContext, type PickerProps } from '../ui/PlatformPicker';
import { Field } from './Field';
import { FieldPair } from './FieldPair';

type Props = { name: string; label: string };

type DateFieldProps = Props & {
  dateStyle?: DateStyle;
  /** Makes the date optional: the text shown without one, and the date that the picker opens on. */
  whenEmpty?: { text: string; initialDate: IsoDate };
  onChange?: (date: IsoDate) => void;
};

type PickerInputProps = Omit<PickerProps, 'use24h' | 'weekStart'> & {
  hasError: boolean;
  isEmpty?: boolean;
};

function PickerInput({ hasError, isEmpty, ...pickerProps }: PickerInputProps) {
  const { Picker } = use(PickerContext);
  const { use24h, weekStart } = useDisplayPreferences();
  return (
    <Picker {...pickerProps} use24h={use24h} weekStart={weekStart}>
      <InputFrame icon={pickerProps.mode === 'date' ? 'calendar' : 'clock'} hasError={hasError}>
        <InputValue text={pickerProps.valueText} isPlaceholder={isEmpty} />
      </InputFrame>
    </Picker>
  );
}

export function TimeField({ name, label }: Props) {
  const today = useToday();
  const { use24h } = useDisplayPreferences();
  const { value, error, setValue } = useFormField<TimeOfDay>(name);
  return (
    <Field label={label} error={error}>
      <PickerInput
        mode='time'
        label={label}
        value={toInstant(today, value)}
        valueText={formatTime(value, use24h)}
        onChange={(instant) => setValue(toTimeOfDay(instant))}
        hasError={error !== undefined}
      />
    </Field>
  );
}

export function TimeRangeFields() {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <TimeField name='start' label={t('common.starts')} />
      <TimeField name='end' label={t('common.ends')} />
    </FieldPair>
  );
}

export function DateField({
  name,
  label,
  dateStyle = 'medium',
  whenEmpty,
  onChange
}: DateFieldProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { value, error, setValue } = useFormField<IsoDate | null>(name);

  function handleChange(instant: Date) {
    onChange?.(toIsoDate(instant));
    setValue(toIsoDate(instant));
  }

  return (
    <Field label={label} error={error}>
      <Row gap='xs'>
        <Column fill>
          <PickerInput
            mode='date'
            label={label}
            value={toInstant(value ?? whenEmpty?.initialDate ?? today)}
            valueText={value ? formatDate(value, dateStyle) : (whenEmpty?.text ?? '')}
            onChange={handleChange}
            hasError={error !== undefined}
            isEmpty={value === null}
          />
        </Column>
        {whenEmpty && value !== null && (
          <IconButton
            icon='x'
            label={t('common.remove', { name: label })}
            onPress={() => setValue(null)}
          />
        )}
      </Row>
    </Field>
  );
}
