import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { formatTime, formatTimeRange, joinDetails } from '../../domain/formatting';
import type { Occurrence } from '../../domain/occurrences';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import type { Hue } from '../../theme/colors';
import { fontFamilies, radii, spacing } from '../../theme/tokens';
import { DetailRow } from '../ui/DetailRow';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconText } from '../ui/IconText';
import { Typography } from '../ui/Typography';
import type { OccurrenceText } from './describeOccurrence';
import { WEEK_GRID_MAX_FONT_SCALE } from './gridMetrics';

// The room that the warning badge takes above a turned label.
const BADGE_HEIGHT = 22;
const TURNED_LABEL_HEIGHT = 16;

type Props = {
  occurrence: Occurrence;
  text: OccurrenceText;
  hue: Hue;
  height: number;
  isNarrow: boolean;
};

export function WeekBlockContent({ occurrence, text, hue, height, isNarrow }: Props) {
  const { t } = useTranslation();
  const { entity, isCancelled, hasOverlap, startMinute, endMinute } = occurrence;
  const label = entity === 'personalEvent' ? text.title : text.code;
  const detail = entity === 'exam' ? t('exams.kinds.exam') : text.location;
  const textProps = {
    color: hue.text,
    isStruck: isCancelled,
    maxFontSizeMultiplier: WEEK_GRID_MAX_FONT_SCALE
  };

  if (isNarrow) {
    const length = Math.max(0, height - BADGE_HEIGHT);
    return (
      <Column fill align='center' style={styles.narrow}>
        {hasOverlap && <Icon name='triangleAlert' size={12} color={hue.text} />}
        <View
          style={[
            styles.turned,
            { width: length, top: BADGE_HEIGHT + (length - TURNED_LABEL_HEIGHT) / 2 - spacing.xs }
          ]}
        >
          <Typography {...textProps} variant='captionStrong' numberOfLines={1} style={styles.code}>
            {label}
          </Typography>
        </View>
      </Column>
    );
  }

  const minutes = endMinute - startMinute;
  return (
    <Column gap='xxs' style={styles.week}>
      <Typography
        {...textProps}
        variant='captionStrong'
        numberOfLines={minutes < 50 ? 1 : 2}
        style={styles.code}
      >
        {minutes < 50 ? label : label.replace(/^([A-Z]+)(\d)/, '$1 $2')}
      </Typography>
      {detail && minutes >= 80 ? (
        <Typography
          {...textProps}
          variant='caption'
          numberOfLines={minutes < 110 ? 1 : 2}
          style={styles.detail}
        >
          {detail}
        </Typography>
      ) : null}
    </Column>
  );
}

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
  week: { paddingTop: 3, paddingLeft: 3 },
  narrow: { paddingTop: 3 },
  turned: {
    position: 'absolute',
    height: TURNED_LABEL_HEIGHT,
    justifyContent: 'center',
    transform: [{ rotate: '90deg' }]
  },
  code: { fontFamily: fontFamilies.bold, letterSpacing: -0.2 },
  detail: { fontSize: 10, lineHeight: 12 },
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
