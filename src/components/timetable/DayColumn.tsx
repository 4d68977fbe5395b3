import { useRef } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../domain/dates';
import { formatDate } from '../../domain/formatting';
import { assignColumns, type HourRange } from '../../domain/gridLayout';
import type { Occurrence } from '../../domain/occurrences';
import { useToday } from '../../hooks/useClock';
import { clamp } from '../../lib/math';
import { useCurrentCourses } from '../../store/PlannerProvider';
import { useTheme } from '../../store/ThemeProvider';
import { Column } from '../ui/Flex';
import { describeOccurrence } from './describeOccurrence';
import { GridBlock } from './GridBlock';
import type { TimetableMode } from './gridMetrics';
import { NowLine } from './NowLine';

type Props = HourRange & {
  date: IsoDate;
  occurrences: Occurrence[];
  mode: TimetableMode;
  hourHeight: number;
  width: number;
};

export function DayColumn({
  date,
  occurrences,
  mode,
  startHour,
  endHour,
  hourHeight,
  width
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const courses = useCurrentCourses();
  const isToday = useToday() === date;
  const pressedHourRef = useRef(startHour);
  const getOffset = (minuteOfDay: number) => (minuteOfDay / 60 - startHour) * hourHeight;

  function handlePressIn({ nativeEvent: { locationY = 0 } }: GestureResponderEvent) {
    pressedHourRef.current = clamp(
      startHour + Math.floor(locationY / hourHeight),
      startHour,
      endHour - 1
    );
  }

  return (
    <Column fill>
      <Pressable
        role='button'
        aria-label={t('timetable.addOnDate', { date: formatDate(date, 'long') })}
        onPressIn={handlePressIn}
        onPress={() =>
          navigation.navigate('ClassEditor', { date, startMinute: pressedHourRef.current * 60 })
        }
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          styles.tint,
          (pressed || (isToday && mode === 'week')) && { backgroundColor: colors.outlineStrong }
        ]}
      />
      {assignColumns(occurrences).map((placement) => (
        <GridBlock
          key={placement.item.record.id}
          {...placement}
          text={describeOccurrence(placement.item, courses)}
          mode={mode}
          dayWidth={width}
          startOffset={getOffset(placement.item.startMinute)}
          endOffset={getOffset(placement.item.endMinute)}
        />
      ))}
      {isToday && <NowLine gridHeight={getOffset(endHour * 60)} getOffset={getOffset} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  tint: { opacity: 0.1 }
});
