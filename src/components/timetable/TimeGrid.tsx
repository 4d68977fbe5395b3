import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IsoDate } from '../../domain/dates';
import { DEFAULT_START_HOUR, getHourRange } from '../../domain/gridLayout';
import type { Occurrence } from '../../domain/occurrences';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSyncControl } from '../../hooks/useManualSync';
import { useTextScale } from '../../store/TextScaleProvider';
import { spacing } from '../../theme/tokens';
import { FadeInView } from '../ui/FadeInView';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { SwipeArea } from '../ui/SwipeArea';
import { DayColumn } from './DayColumn';
import { getGridMetrics, type TimetableMode } from './gridMetrics';
import { HourLines } from './HourLines';

type Props = {
  mode: TimetableMode;
  dates: IsoDate[];
  occurrences: Occurrence[];
  /** The time of day to scroll to. */
  focus: { minute: number } | undefined;
  onSwipe: (step: number) => void;
};

export function TimeGrid({ mode, dates, occurrences, focus, onSwipe }: Props) {
  const syncControl = useSyncControl();
  const scrollRef = useRef<ScrollView>(null);
  const { height: gridHeight, handleLayout } = useLayoutSize();
  const { hourHeight, gutterWidth } = getGridMetrics(mode, useTextScale());
  const { startHour, endHour } = getHourRange(occurrences);
  const dayWidth = (useWindowDimensions().width - gutterWidth) / dates.length;
  const isWeek = mode === 'week';

  // A grid that an overnight shift extends to midnight still opens on the morning.
  useEffect(() => {
    const topHour = focus ? focus.minute / 60 - 2 : DEFAULT_START_HOUR;
    const hiddenHours = topHour - startHour;
    scrollRef.current?.scrollTo({
      y: hiddenHours > 2 ? hiddenHours * hourHeight : 0,
      animated: false
    });
  }, [focus, startHour, hourHeight, gridHeight]);

  return (
    <ScrollView ref={scrollRef} refreshControl={syncControl} contentContainerStyle={styles.content}>
      <SwipeArea onSwipe={onSwipe}>
        <View
          testID={`${mode}-grid`}
          onLayout={handleLayout}
          style={{ height: (endHour - startHour) * hourHeight }}
        >
          <HourLines
            startHour={startHour}
            endHour={endHour}
            hourHeight={hourHeight}
            gutterWidth={gutterWidth}
            isWeek={isWeek}
          />
          <FadeInView
            contentKey={dates[0]}
            style={[styles.columns, !isWeek && styles.dayColumns, { marginLeft: gutterWidth }]}
          >
            {/* Columns are keyed by index, so that another week reuses their native views. */}
            {dates.map((date, index) => (
              <DayColumn
                key={index}
                date={date}
                occurrences={occurrences.filter((occurrence) => occurrence.date === date)}
                mode={mode}
                startHour={startHour}
                endHour={endHour}
                hourHeight={hourHeight}
                width={dayWidth}
              />
            ))}
          </FadeInView>
        </View>
      </SwipeArea>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  columns: { flex: 1, flexDirection: 'row' },
  dayColumns: { marginRight: spacing.md }
});
