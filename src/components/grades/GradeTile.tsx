import { StyleSheet, View } from 'react-native';
import { getGrade, isPass, roundMark, type GradeScale } from '../../domain/grading';
import { useTextScale } from '../../store/TextScaleProvider';
import { useTheme } from '../../store/ThemeProvider';
import type { HueName } from '../../theme/colors';
import { radii } from '../../theme/tokens';
import { Typography } from '../ui/Typography';

export function getMarkHue(mark: number): HueName {
  if (roundMark(mark) >= 80) return 'green';
  if (roundMark(mark) >= 70) return 'blue';
  if (roundMark(mark) >= 60) return 'amber';
  return isPass(mark) ? 'orange' : 'red';
}

type Props = { mark: number; gradeScale: GradeScale };

export function GradeTile({ mark, gradeScale }: Props) {
  const { fill, text } = useTheme().hues[getMarkHue(mark)];
  const side = 20 + 22 * useTextScale();
  return (
    <View style={[styles.tile, { width: side, height: side, backgroundColor: fill }]}>
      <Typography variant='figure' color={text}>
        {getGrade(mark, gradeScale).letter}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile }
});
