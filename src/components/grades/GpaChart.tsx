import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { LineChart } from 'react-native-gifted-charts';
import { formatGpa, MAX_GPA } from '../../domain/grading';
import { parseStudyStage } from '../../domain/semesters';
import type { GradedSemester } from '../../domain/transcript';
import { useTextScale } from '../../store/TextScaleProvider';
import { useTheme } from '../../store/ThemeProvider';
import { radii, spacing, textVariants } from '../../theme/tokens';
import { Column, Row } from '../ui/Flex';
import { Typography } from '../ui/Typography';
import { ChartCard } from './ChartCard';

const PLOT_HEIGHT = 130;
const AXIS_WIDTH = 28;
const MIN_LABEL_WIDTH = 36;
const POINT_SIZE = 12;

type Props = { semesters: GradedSemester[]; cgpaHistory: number[] };

export function GpaChart({ semesters, cgpaHistory }: Props) {
  const { t } = useTranslation();
  const { colors, hues } = useTheme();
  const textScale = useTextScale();
  const axisWidth = AXIS_WIDTH * textScale;
  // The axis starts at the whole point below the lowest value.
  const lowestValue = Math.min(...semesters.map(({ gpa }) => gpa), ...cgpaHistory);
  const axisStart = Math.max(0, Math.ceil(lowestValue / 100) - 1) * 100;

  function abbreviateName(name: string): string {
    const stage = parseStudyStage(name);
    return stage ? t('semesters.shortName', stage) : name;
  }

  function renderPoint() {
    return (
      <View
        testID='gpa-point'
        style={[styles.point, { borderColor: colors.accent, backgroundColor: colors.card }]}
      />
    );
  }

  const summary = semesters
    .map(({ semester, gpa }, index) =>
      t('grades.analytics.point', {
        name: semester.name,
        gpa: formatGpa(gpa),
        cgpa: formatGpa(cgpaHistory[index] ?? null)
      })
    )
    .join('. ');

  const legend = (
    <Row gap='xs'>
      <View style={[styles.legendDot, { backgroundColor: colors.accent }]} />
      <Typography variant='tag' color={colors.accent}>
        {t('grades.gpa')}
      </Typography>
      <View style={[styles.legendDash, { backgroundColor: hues.orange.solid }]} />
      <Typography variant='tag' color={hues.orange.text}>
        {t('grades.cgpa')}
      </Typography>
    </Row>
  );

  function renderChart(width: number) {
    const plotWidth = width - axisWidth;
    const pointSpacing = plotWidth / semesters.length;
    // Crowded points share labels, counted back from the latest semester.
    const labelStep = Math.ceil((MIN_LABEL_WIDTH * textScale) / pointSpacing);
    const isLabelled = (index: number) => (semesters.length - 1 - index) % labelStep === 0;
    // Markers that overlap would cover the lines, so then only the labelled semesters have one.
    const hasMarker = (index: number) => pointSpacing >= POINT_SIZE || isLabelled(index);
    const labelWidth = labelStep * pointSpacing;
    return (
      <>
        <LineChart
          data={semesters.map(({ gpa }, index) => ({
            value: gpa - axisStart,
            hideDataPoint: !hasMarker(index),
            customDataPoint: renderPoint,
            // The default label is an empty text view for each point.
            labelComponent: () => null
          }))}
          data2={cgpaHistory.map((cgpa, index) => ({
            value: cgpa - axisStart,
            hideDataPoint: !hasMarker(index)
          }))}
          maxValue={MAX_GPA - axisStart}
          noOfSections={(MAX_GPA - axisStart) / 100}
          formatYLabel={(label) => ((Number(label) + axisStart) / 100).toFixed(1)}
          width={plotWidth}
          height={PLOT_HEIGHT * textScale}
          spacing={pointSpacing}
          initialSpacing={pointSpacing / 2}
          endSpacing={0}
          disableScroll
          color1={colors.accent}
          color2={hues.orange.solid}
          thickness={2.5}
          strokeDashArray2={[5, 5]}
          dataPointsWidth={POINT_SIZE}
          dataPointsHeight={POINT_SIZE}
          dataPointsColor2={hues.orange.solid}
          dataPointsRadius2={3.5}
          rulesType='solid'
          rulesColor={colors.outline}
          xAxisColor={colors.outline}
          xAxisLabelsHeight={0}
          yAxisThickness={0}
          yAxisLabelWidth={axisWidth}
          yAxisTextStyle={[textVariants.caption, { color: colors.foregroundMuted }]}
        />
        {/* The offset centres the last label under the last point. */}
        <Row
          align='flex-start'
          justify='flex-end'
          style={{ left: (labelWidth - pointSpacing) / 2 }}
        >
          {semesters
            .filter((_, index) => isLabelled(index))
            .map(({ semester, gpa }) => (
              <Column key={semester.id} style={{ width: labelWidth }}>
                <Typography variant='tag' isCentered isTabular>
                  {formatGpa(gpa)}
                </Typography>
                <Typography variant='caption' isMuted isCentered numberOfLines={2}>
                  {abbreviateName(semester.name)}
                </Typography>
              </Column>
            ))}
        </Row>
      </>
    );
  }

  return (
    <ChartCard title={t('grades.analytics.gpaChart')} legend={legend} summary={summary}>
      {renderChart}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  point: { width: POINT_SIZE, height: POINT_SIZE, borderWidth: 2.5, borderRadius: radii.pill },
  legendDot: { width: 10, height: 10, borderRadius: radii.pill },
  legendDash: { width: 10, height: 3, marginLeft: spacing.sm, borderRadius: radii.pill }
});
