import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { fromMinutes, type IsoDate } from '../../domain/dates';
import { formatHour } from '../../domain/formatting';
import { DEFAULT_START_HOUR, getHourRange } from '../../domain/gridLayout';
import type { Occurrence } from '../../domain/occurrences';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSyncControl } from '../../hooks/useManualSync';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import { useTextScale } from '../../store/TextScaleProvider';
import { useTheme } from '../../store/ThemeProvider';
import { MOTION_DURATION_MS, spacing } from '../../theme/tokens';
import { Row } from '../ui/Flex';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { SwipeArea } from '../ui/SwipeArea';
import { Typography } from '../ui/Typography';
import { DayColumn } from './DayColumn';
import { getGridMetrics, WEEK_GRID_MAX_FONT_SCALE, type TimetableMode } from './gridMetrics';

const HOUR_ROW_HEIGHT = 32;

type Props = {
  mode: TimetableMode;
  dates: IsoDate[];
  occurrences: Occurrence[];
  /** The time of day to scroll to. */
  focus: { minute: number } | undefined;
  onSwipe: (step: number) => void;
};

export function TimeGrid({ mode, dates, occurrences, focus, onSwipe }: Props) {
  const { colors } = useTheme();
  const { use24h } = useDisplayPreferences();
  const syncControl = useSyncControl();
  const scrollRef = useRef<ScrollView>(null);
  const { height: gridHeight, handleLayout } = useLayoutSize();
  const { hourHeight, gutterWidth } = getGridMetrics(mode, useTextScale());
  const { startHour, endHour } = getHourRange(occurrences);
  const hours = Array.from({ length: endHour - startHour + 1 }, (_, index) => startHour + index);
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
          {hours.map((hour, index) => (
            <Row key={hour} aria-hidden style={[styles.hourRow, { top: index * hourHeight }]}>
              <Typography
                variant='caption'
                isMuted
                isCentered
                isFitted
                isTabular
                maxFontSizeMultiplier={isWeek ? WEEK_GRID_MAX_FONT_SCALE : undefined}
                style={{ width: gutterWidth }}
              >
                {use24h && !isWeek
                  ? fromMinutes(hour * 60)
                  : formatHour(fromMinutes(hour * 60), use24h)}
              </Typography>
              <View style={[styles.hourLine, { backgroundColor: colors.outline }]} />
            </Row>
          ))}
          <Animated.View
            key={dates[0]}
            entering={FadeIn.duration(MOTION_DURATION_MS)}
            style={[styles.columns, !isWeek && styles.dayColumns, { marginLeft: gutterWidth }]}
          >
            {dates.map((date) => (
              <DayColumn
                key={date}
                date={date}
                occurrences={occurrences.filter((occurrence) => occurrence.date === date)}
                mode={mode}
                startHour={startHour}
                endHour={endHour}
                hourHeight={hourHeight}
              />
            ))}
          </Animated.View>
        </View>
      </SwipeArea>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  hourRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: HOUR_ROW_HEIGHT,
    marginTop: -HOUR_ROW_HEIGHT / 2
  },
  hourLine: { flex: 1, height: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  dayColumns: { marginRight: spacing.md }
});
