import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getInitialTimetableDate } from '../../domain/agenda';
import { listOpenDeadlines } from '../../domain/assessments';
import { addDays, getWeekRange, listDates, toTimeOfDay, type IsoDate } from '../../domain/dates';
import { formatTime, joinDetails } from '../../domain/formatting';
import { listOccurrences } from '../../domain/occurrences';
import { useToday } from '../../hooks/useClock';
import { useAllRecords, useProfile } from '../../store/PlannerProvider';
import { spacing } from '../../theme/tokens';
import { Chip, ChipStrip } from '../ui/Chip';
import { Column } from '../ui/Flex';
import { FloatingButton } from '../ui/FloatingButton';
import type { TimetableMode } from './gridMetrics';
import { PeriodControls } from './PeriodControls';
import { TimeGrid } from './TimeGrid';
import { TimetableHint } from './TimetableHint';
import { WeekStrip } from './WeekStrip';

type Props = { focus: { date: IsoDate; minute: number } | undefined };

export function TimetableView({ focus }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useAllRecords();
  const profile = useProfile();
  const today = useToday();
  const [mode, setMode] = useState<TimetableMode>('week');
  // Null follows today's date.
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const [lastToday, setLastToday] = useState(today);
  if (today !== lastToday) {
    setLastToday(today);
    setChosenDate(null);
  }

  // A frozen tab gets a new day and a new `focus` in one render, so `focus` is applied last.
  const [appliedFocus, setAppliedFocus] = useState<Props['focus']>();
  if (focus && focus !== appliedFocus) {
    setAppliedFocus(focus);
    setChosenDate(focus.date);
  }

  const initialDate = useMemo(() => getInitialTimetableDate(records, today), [records, today]);
  const date = chosenDate ?? initialDate;
  const week = useMemo(() => getWeekRange(date, profile.weekStart), [date, profile.weekStart]);
  const range = useMemo(
    () => (mode === 'week' ? week : { startDate: date, endDate: date }),
    [mode, week, date]
  );
  const occurrences = useMemo(() => listOccurrences(records, range), [records, range]);
  const openDeadlines = useMemo(() => listOpenDeadlines(records.deadline), [records.deadline]);
  const dayDeadlines = openDeadlines.filter((deadline) => mode === 'day' && deadline.date === date);

  const showDay = useCallback((selectedDate: IsoDate) => {
    setChosenDate(selectedDate);
    setMode('day');
  }, []);

  return (
    <>
      <PeriodControls
        mode={mode}
        week={week}
        onModeChange={setMode}
        onWeekStep={(step) => setChosenDate(addDays(date, step * 7))}
        onReset={() => setChosenDate(null)}
      />
      <WeekStrip
        week={week}
        selectedDate={mode === 'day' ? date : null}
        deadlines={openDeadlines}
        onSelect={showDay}
      />
      <Column style={styles.notes}>
        <TimetableHint dates={listDates(range)} />
        {dayDeadlines.length > 0 && (
          <ChipStrip>
            {dayDeadlines.map(({ record: { id, title }, at }) => (
              <Chip
                key={id}
                icon='flag'
                label={joinDetails(
                  title,
                  t('exams.dueAt', { time: formatTime(toTimeOfDay(at), profile.use24h) })
                )}
                onPress={() => navigation.navigate('ExamEditor', { id })}
              />
            ))}
          </ChipStrip>
        )}
      </Column>
      <TimeGrid
        mode={mode}
        dates={listDates(range)}
        occurrences={occurrences}
        focus={appliedFocus?.date === date ? appliedFocus : undefined}
        onSwipe={(step) => setChosenDate(addDays(date, mode === 'week' ? step * 7 : step))}
      />
      <FloatingButton
        label={t('timetable.addClass')}
        onPress={() => navigation.navigate('ClassEditor', { date })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: spacing.lg }
});
