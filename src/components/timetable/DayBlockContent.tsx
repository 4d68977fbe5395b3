import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { formatTime, formatTimeRange, joinDetails } from '../../domain/formatting';
import type { Occurrence } from '../../domain/occurrences';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import type { Hue } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { DetailRow } from '../ui/DetailRow';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconText } from '../ui/IconText';
import { Typography } from '../ui/Typography';
import type { OccurrenceText } from './describeOccurrence';

type Props = { occurrence: Occurrence; text: OccurrenceText; hue: Hue; isNarrow: boolean };

export function DayBlockContent({ occurrence, text, hue, isNarrow }: Props) {
  const { t } = useTranslation();
  const { use24h } = useDisplayPreferences();
  const { entity, isCancelled, hasOverlap, startMinute, endMinute } = occurrence;
  const minutes = endMinute - startMinute;
  // A block shows as much as its duration, and so its height, has room for.
  const lineCount = minutes < 120 ? 1 : 2;
  const summary = joinDetails(
    isCancelled && t('timetable.cancelled'),
    entity === 'exam' && t('exams.kinds.exam'),
    !isNarrow && text.code !== text.title && text.code,
    isNarrow ? formatTime(occurrence.start, use24h) : formatTimeRange(occurrence, use24h)
  );

  return (
    <Row fill gap='sm' align='flex-start' style={[styles.day, minutes < 90 && styles.shortDay]}>
      <View style={[styles.bar, { backgroundColor: hue.solid }]} />
      <Column fill gap='xxs'>
        <Typography
          variant={isNarrow ? 'label' : 'rowTitle'}
          color={hue.text}
          isStruck={isCancelled}
          numberOfLines={lineCount}
          style={styles.line}
        >
          {text.title}
        </Typography>
        {minutes >= 55 && (
          <Typography
            variant='secondary'
            color={hue.text}
            isTabular
            numberOfLines={lineCount}
            style={styles.line}
          >
            {summary}
          </Typography>
        )}
        {minutes >= 90 && (
          <DetailRow>
            <IconText icon='mapPin' text={text.location} color={hue.text} numberOfLines={1} />
            {minutes >= 120 && !isNarrow && (
              <IconText icon='user' text={text.lecturer} color={hue.text} numberOfLines={1} />
            )}
          </DetailRow>
        )}
      </Column>
      {hasOverlap && (
        <View style={[styles.badge, { backgroundColor: hue.fill }]}>
          <Icon name='triangleAlert' size={14} color={hue.text} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { padding: spacing.sm + spacing.xxs },
  shortDay: { paddingVertical: spacing.xs },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.pill
  },
  line: { flexShrink: 0 }
});
