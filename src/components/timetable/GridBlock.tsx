import { memo } from 'react';
import { StyleSheet } from 'react-native';
import isDeepEqual from 'fast-deep-equal';
import type { GridPlacement } from '../../domain/gridLayout';
import type { Occurrence } from '../../domain/occurrences';
import { useOpenOccurrence } from '../../hooks/useOpenOccurrence';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import { useTheme } from '../../store/ThemeProvider';
import { radii } from '../../theme/tokens';
import { Touchable } from '../ui/Touchable';
import { DayBlockContent } from './DayBlockContent';
import {
  abbreviateOccurrence,
  buildOccurrenceLabel,
  type OccurrenceText
} from './describeOccurrence';
import type { TimetableMode } from './gridMetrics';
import { Stripes } from './Stripes';
import { WeekBlockContent } from './WeekBlockContent';

const MIN_SLOT_HEIGHT = 22;
const HORIZONTAL_GAP = 3;
const VERTICAL_GAP = 2;

type Props = GridPlacement<Occurrence> & {
  text: OccurrenceText;
  mode: TimetableMode;
  dayWidth: number;
  startOffset: number;
  endOffset: number;
};

// Props are compared by value, because each save rebuilds all occurrences.
export const GridBlock = memo(function GridBlock({
  item: occurrence,
  columnIndex,
  columnCount,
  text,
  mode,
  dayWidth,
  startOffset,
  endOffset
}: Props) {
  const { hues, cancelledHue } = useTheme();
  const { use24h } = useDisplayPreferences();
  const openOccurrence = useOpenOccurrence();
  const { entity, isCancelled, hasOverlap, startMinute, endMinute } = occurrence;
  const hue = isCancelled ? cancelledHue : hues[text.hue];
  const isExam = entity === 'exam';
  const isNarrow = columnCount > 1;
  const slotHeight = Math.max(MIN_SLOT_HEIGHT, endOffset - startOffset);
  const widthPercent = 100 / columnCount;

  return (
    <Touchable
      aria-label={buildOccurrenceLabel(occurrence, text, use24h)}
      onPress={() => openOccurrence(occurrence)}
      style={[
        styles.block,
        styles[mode],
        isExam && styles.exam,
        {
          top: startOffset,
          height: slotHeight - VERTICAL_GAP,
          left: `${columnIndex * widthPercent}%`,
          right: `${(columnCount - columnIndex - 1) * widthPercent}%`,
          backgroundColor: hue.fill,
          borderColor: hue.solid
        }
      ]}
    >
      {isExam && <Stripes color={hue.solid} />}
      {mode === 'week' ? (
        <WeekBlockContent
          {...abbreviateOccurrence(occurrence, text)}
          color={hue.text}
          width={dayWidth / columnCount - HORIZONTAL_GAP}
          height={slotHeight}
          minutes={endMinute - startMinute}
          isNarrow={isNarrow}
          isCancelled={isCancelled}
          hasOverlap={hasOverlap}
        />
      ) : (
        <DayBlockContent occurrence={occurrence} text={text} hue={hue} isNarrow={isNarrow} />
      )}
    </Touchable>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    marginHorizontal: HORIZONTAL_GAP / 2,
    marginTop: VERTICAL_GAP / 2,
    overflow: 'hidden'
  },
  week: { borderRadius: radii.block, borderTopWidth: 3 },
  day: { borderRadius: radii.card },
  exam: { borderWidth: 1, borderTopWidth: 1 }
});
