import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Assessment } from '../../domain/assessments';
import { listDates, type DateRange, type IsoDate } from '../../domain/dates';
import { formatDate } from '../../domain/formatting';
import { useToday } from '../../hooks/useClock';
import { useTheme } from '../../store/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { WEEK_GRID_MAX_FONT_SCALE, WEEK_GUTTER_WIDTH } from './gridMetrics';

type Props = {
  week: DateRange;
  /** Null in the Week view, where the strip heads the grid's columns. */
  selectedDate: IsoDate | null;
  deadlines: Assessment[];
  onSelect: (date: IsoDate) => void;
};

export const WeekStrip = memo(function WeekStrip({
  week,
  selectedDate,
  deadlines,
  onSelect
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const maxFontScale = selectedDate ? undefined : WEEK_GRID_MAX_FONT_SCALE;

  return (
    <Row
      testID={selectedDate ? 'day-strip' : 'week-strip'}
      style={selectedDate ? styles.dayStrip : styles.weekStrip}
    >
      {listDates(week).map((date, index) => {
        const isHighlighted = date === (selectedDate ?? today);
        const todayColor = date === today ? colors.accent : undefined;
        const hasDeadline = deadlines.some((deadline) => deadline.date === date);
        const label = formatDate(date, 'long');
        return (
          <Touchable
            key={index}
            aria-label={hasDeadline ? t('timetable.dayWithDeadline', { date: label }) : label}
            onPress={() => onSelect(date)}
            style={styles.day}
          >
            <Typography
              variant={todayColor ? 'captionStrong' : 'caption'}
              isMuted
              color={todayColor}
              isFitted
              maxFontSizeMultiplier={maxFontScale}
            >
              {formatDate(date, 'shortWeekday')}
            </Typography>
            <View
              style={[
                styles.number,
                { backgroundColor: isHighlighted ? colors.accentFill : colors.background }
              ]}
            >
              <Typography
                variant='rowTitle'
                isTabular
                color={isHighlighted ? colors.onAccentFill : todayColor}
                isFitted
                maxFontSizeMultiplier={maxFontScale}
              >
                {formatDate(date, 'day')}
              </Typography>
              {hasDeadline && (
                <View style={[styles.flag, { backgroundColor: colors.dangerSoft }]}>
                  <Icon name='flag' size={10} color={colors.danger} />
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  weekStrip: { paddingLeft: WEEK_GUTTER_WIDTH },
  dayStrip: { paddingHorizontal: spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingBottom: spacing.xs },
  number: {
    minWidth: 30,
    minHeight: 30,
    maxWidth: '100%',
    padding: spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill
  },
  flag: { position: 'absolute', top: -4, right: -5, padding: spacing.xxs, borderRadius: radii.pill }
});
