import { StyleSheet, View } from 'react-native';
import type { GridPlacement } from '../../domain/gridLayout';
import type { Occurrence } from '../../domain/occurrences';
import { useOpenOccurrence } from '../../hooks/useOpenOccurrence';
import { useCurrentCourses, useProfile } from '../../store/PlannerProvider';
import { useTheme } from '../../store/ThemeProvider';
import { radii } from '../../theme/tokens';
import { Touchable } from '../ui/Touchable';
import { DayBlockContent, WeekBlockContent } from './BlockContent';
import { buildOccurrenceLabel, describeOccurrence } from './describeOccurrence';
import type { TimetableMode } from './gridMetrics';
import { Stripes } from './Stripes';

const MIN_BLOCK_HEIGHT = 22;

type Props = GridPlacement<Occurrence> & {
  mode: TimetableMode;
  getOffset: (minuteOfDay: number) => number;
};

export function GridBlock({ item: occurrence, columnIndex, columnCount, mode, getOffset }: Props) {
  const { hues, cancelledHue } = useTheme();
  const currentCourses = useCurrentCourses();
  const profile = useProfile();
  const openOccurrence = useOpenOccurrence();
  const text = describeOccurrence(occurrence, currentCourses);
  const hue = occurrence.isCancelled ? cancelledHue : hues[text.hue];
  const isExam = occurrence.entity === 'exam';

  const top = getOffset(occurrence.startMinute);
  const height = Math.max(MIN_BLOCK_HEIGHT, getOffset(occurrence.endMinute) - top);
  const widthPercent = 100 / columnCount;
  const Content = mode === 'week' ? WeekBlockContent : DayBlockContent;

  return (
    <View
      style={[
        styles.slot,
        { top, height, left: `${columnIndex * widthPercent}%`, width: `${widthPercent}%` }
      ]}
    >
      <Touchable
        aria-label={buildOccurrenceLabel(occurrence, text, profile.use24h)}
        onPress={() => openOccurrence(occurrence)}
        style={[
          styles.block,
          styles[mode],
          isExam && styles.exam,
          { backgroundColor: hue.fill, borderColor: hue.solid }
        ]}
      >
        {isExam && <Stripes color={hue.solid} />}
        <Content
          occurrence={occurrence}
          text={text}
          hue={hue}
          height={height}
          isNarrow={columnCount > 1}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', paddingHorizontal: 1.5, paddingVertical: 1 },
  block: { flex: 1, overflow: 'hidden' },
  week: { borderRadius: radii.block, borderTopWidth: 3 },
  day: { borderRadius: radii.card },
  exam: { borderWidth: 1, borderTopWidth: 1 }
});
