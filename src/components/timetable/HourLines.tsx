import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fromMinutes } from '../../domain/dates';
import { formatHour } from '../../domain/formatting';
import type { HourRange } from '../../domain/gridLayout';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import { useTheme } from '../../store/ThemeProvider';
import { Row } from '../ui/Flex';
import { Typography } from '../ui/Typography';
import { WEEK_GRID_MAX_FONT_SCALE } from './gridMetrics';

const HOUR_ROW_HEIGHT = 32;

type Props = HourRange & { hourHeight: number; gutterWidth: number; isWeek: boolean };

export const HourLines = memo(function HourLines({
  startHour,
  endHour,
  hourHeight,
  gutterWidth,
  isWeek
}: Props) {
  const { colors } = useTheme();
  const { use24h } = useDisplayPreferences();
  const hours = Array.from({ length: endHour - startHour + 1 }, (_, index) => startHour + index);

  return hours.map((hour, index) => (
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
        {use24h && !isWeek ? fromMinutes(hour * 60) : formatHour(fromMinutes(hour * 60), use24h)}
      </Typography>
      <View style={[styles.hourLine, { backgroundColor: colors.outline }]} />
    </Row>
  ));
});

const styles = StyleSheet.create({
  hourRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: HOUR_ROW_HEIGHT,
    marginTop: -HOUR_ROW_HEIGHT / 2
  },
  hourLine: { flex: 1, height: 1 }
});
