import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getWeekday, type IsoDate } from '../../domain/dates';
import { moveToWeekday } from '../../domain/forms/entryForm';
import type { Schedule } from '../../domain/recurrence';
import { useFormField } from '../../hooks/useFormField';
import { DateField, TimeRangeFields } from '../form/DateTimeFields';
import { Field } from '../form/Field';
import { Select } from '../ui/Select';
import { WeekdayField } from './WeekdayField';

const RECURRENCES: Schedule['recurrence'][] = ['weekly', 'biweekly', 'once'];

type Props = {
  /** Shown while there is no last date. */
  openEndText: string;
};

export const ScheduleFields = memo(function ScheduleFields({ openEndText }: Props) {
  const { t } = useTranslation();
  const weekday = useFormField<number>('weekday');
  const firstDate = useFormField<IsoDate>('firstDate');
  const recurrence = useFormField<Schedule['recurrence']>('recurrence');

  function changeWeekday(value: number) {
    weekday.setValue(value);
    firstDate.setValue(moveToWeekday(firstDate.value, value));
  }

  return (
    <>
      <WeekdayField value={weekday.value} onChange={changeWeekday} />
      <TimeRangeFields />
      <Field label={t('timetable.fields.repeats')}>
        <Select
          label={t('timetable.fields.repeats')}
          options={RECURRENCES.map((value) => ({
            value,
            label: t(`timetable.recurrences.${value}`)
          }))}
          value={recurrence.value}
          onChange={recurrence.setValue}
        />
      </Field>
      {recurrence.value !== 'weekly' && (
        <DateField
          name='firstDate'
          label={t(recurrence.value === 'once' ? 'common.date' : 'timetable.fields.firstDate')}
          dateStyle='full'
          onChange={(date) => weekday.setValue(getWeekday(date))}
        />
      )}
      {recurrence.value !== 'once' && (
        <DateField
          name='lastDate'
          label={t('timetable.fields.lastDate')}
          dateStyle='full'
          whenEmpty={{ text: openEndText, initialDate: firstDate.value }}
        />
      )}
    </>
  );
});
