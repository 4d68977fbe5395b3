import { StyleSheet } from 'react-native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../domain/formatting';
import { parseMark } from '../../domain/forms/resultForm';
import { formatPoints, getGrade, isPass, roundMark } from '../../domain/grading';
import { useProfile } from '../../store/PlannerProvider';
import { useTheme } from '../../store/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Column, Row } from '../ui/Flex';
import { Typography } from '../ui/Typography';
import { getMarkHue } from './GradeTile';

/** Shows the grade of the form's mark as it is typed. */
export function GradePreview() {
  const { t } = useTranslation();
  const { colors, hues, tones } = useTheme();
  const { gradeScale } = useProfile();
  const mark = parseMark(useWatch({ name: 'mark' }));
  const { fill, text } = mark === null ? tones.neutral : hues[getMarkHue(mark)];

  function describeMark(): { letter: string; title: string; detail: string } {
    if (mark === null)
      return { letter: '–', ...t('grades.preview.empty', { returnObjects: true }) };
    const { letter, points } = getGrade(mark, gradeScale);
    const rounded = roundMark(mark);
    return {
      letter,
      title: t('grades.preview.points', { points: formatPoints(points) }),
      detail: joinDetails(
        t(isPass(mark) ? 'grades.passed' : 'grades.notPassed'),
        rounded !== mark && t('grades.preview.rounding', { mark, rounded })
      )
    };
  }
  const { letter, title, detail } = describeMark();

  return (
    <Row accessible aria-live='polite' gap='lg' style={[styles.preview, { backgroundColor: fill }]}>
      <Column
        align='center'
        justify='center'
        style={[styles.tile, { backgroundColor: colors.card }]}
      >
        <Typography variant='display' color={text}>
          {letter}
        </Typography>
      </Column>
      <Column fill>
        <Typography variant='heading' color={text}>
          {title}
        </Typography>
        <Typography variant='secondary' color={text}>
          {detail}
        </Typography>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  preview: { padding: spacing.lg, borderRadius: radii.card },
  tile: { minWidth: 72, minHeight: 72, paddingHorizontal: spacing.xs, borderRadius: radii.hero }
});
