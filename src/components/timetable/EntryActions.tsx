import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listWeekdays, type IsoDate } from '../../domain/dates';
import { formatDate, formatWeekday } from '../../domain/formatting';
import type { Schedule } from '../../domain/recurrence';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import { Chip, ChipGroup } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';

type Props = {
  entry: Schedule;
  date: IsoDate;
  onToggleCancelled: () => void;
  onDuplicate: (weekday: number) => void;
};

/** What a saved class or event offers beside its form. `date` is the tapped occurrence. */
export function EntryActions({ entry, date, onToggleCancelled, onDuplicate }: Props) {
  const { t } = useTranslation();
  const { weekStart } = useDisplayPreferences();
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const isCancelled = entry.excludedDates.includes(date);
  const otherWeekdays = listWeekdays(weekStart).filter((weekday) => weekday !== entry.weekday);

  return (
    <ChipGroup>
      <Chip
        icon={isCancelled ? 'undo' : 'calendarX'}
        label={t(isCancelled ? 'timetable.restoreOn' : 'timetable.cancelOn', {
          date: formatDate(date, 'short')
        })}
        onPress={onToggleCancelled}
      />
      <Chip icon='copy' label={t('timetable.duplicate')} onPress={() => setIsChoosingDay(true)} />
      <OptionSheet
        isOpen={isChoosingDay}
        onClose={() => setIsChoosingDay(false)}
        label={t('timetable.duplicateTo')}
        options={otherWeekdays.map((value) => ({ value, label: formatWeekday(value) }))}
        onChange={onDuplicate}
      />
    </ChipGroup>
  );
}
