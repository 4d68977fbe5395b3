import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../domain/dates';
import { formatDateRange } from '../../domain/formatting';
import { useTheme } from '../../store/ThemeProvider';
import { minHeights, spacing } from '../../theme/tokens';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import type { TimetableMode } from './gridMetrics';
import { useTextScale } from '../../store/TextScaleProvider';

const MODES: TimetableMode[] = ['day', 'week'];
const MIN_NAVIGATOR_WIDTH = 150;

type Props = {
  mode: TimetableMode;
  week: DateRange;
  onModeChange: (mode: TimetableMode) => void;
  onWeekStep: (step: number) => void;
  onReset: () => void;
};

export function PeriodControls({ mode, week, onModeChange, onWeekStep, onReset }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const textScale = useTextScale();
  const range = formatDateRange(week, 'dayMonth');
  return (
    <Row wrap style={styles.controls}>
      <SegmentedControl
        isCompact
        label={t('timetable.view')}
        options={MODES.map((value) => ({ value, label: t(`timetable.modes.${value}`) }))}
        value={mode}
        onChange={onModeChange}
      />
      <Row
        justify='flex-end'
        style={[styles.navigator, { flexBasis: MIN_NAVIGATOR_WIDTH * textScale }]}
      >
        <IconButton
          icon='chevronLeft'
          color={colors.foreground}
          label={t('timetable.previousWeek')}
          onPress={() => onWeekStep(-1)}
        />
        <Touchable
          aria-label={t('timetable.resetWeek', { range })}
          onPress={onReset}
          style={styles.range}
        >
          <Typography variant='control' isCentered>
            {range}
          </Typography>
        </Touchable>
        <IconButton
          icon='chevronRight'
          color={colors.foreground}
          label={t('timetable.nextWeek')}
          onPress={() => onWeekStep(1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm
  },
  navigator: { flexGrow: 1, flexShrink: 1 },
  range: { flexShrink: 1, minHeight: minHeights.touchTarget, justifyContent: 'center' }
});
