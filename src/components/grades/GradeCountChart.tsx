import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-gifted-charts';
import { getGrade, GRADE_SCALES, type GradedResult, type GradeScale } from '../../domain/grading';
import { useTheme } from '../../store/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Column, Row } from '../ui/Flex';
import { Typography } from '../ui/Typography';
import { ChartCard } from './ChartCard';
import { getMarkHue } from './GradeTile';

const PLOT_HEIGHT = 64;
// A grade with no results keeps a sliver of the tallest bar's height.
const EMPTY_BAR_FRACTION = 0.05;

type Props = { results: GradedResult[]; gradeScale: GradeScale };

export function GradeCountChart({ results, gradeScale }: Props) {
  const { t } = useTranslation();
  const { colors, hues } = useTheme();
  const bars = GRADE_SCALES[gradeScale].map((grade) => ({
    ...grade,
    count: results.filter(({ mark }) => getGrade(mark, gradeScale) === grade).length
  }));
  const maxCount = Math.max(...bars.map(({ count }) => count));
  const data = bars.map(({ count, minMark }) =>
    count > 0
      ? { value: count, frontColor: hues[getMarkHue(minMark)].solid }
      : { value: maxCount * EMPTY_BAR_FRACTION, frontColor: colors.outline }
  );
  const summary = bars
    .filter(({ count }) => count > 0)
    .map(({ letter, count }) => t('grades.analytics.bar', { letter, count }))
    .join(', ');

  return (
    <ChartCard title={t('grades.analytics.gradeChart')} summary={summary}>
      {(width) => (
        <>
          <BarChart
            data={data}
            maxValue={maxCount}
            noOfSections={1}
            width={width}
            height={PLOT_HEIGHT}
            barWidth={width / bars.length - spacing.sm}
            spacing={spacing.sm}
            initialSpacing={0}
            endSpacing={0}
            barBorderRadius={radii.block}
            hideAxesAndRules
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            disablePress
            disableScroll
          />
          <Row>
            {bars.map(({ letter, count }) => (
              <Column key={letter} fill>
                <Typography variant='tag' isMuted={count === 0} isCentered isTabular isFitted>
                  {count}
                </Typography>
                <Typography variant='caption' isMuted isCentered isFitted>
                  {letter}
                </Typography>
              </Column>
            ))}
          </Row>
        </>
      )}
    </ChartCard>
  );
}
