import { StyleSheet } from 'react-native';
import { getCourseColor } from '../../domain/courses';
import type { IsoDate } from '../../domain/dates';
import { formatDate } from '../../domain/formatting';
import { useCurrentCourses } from '../../store/PlannerProvider';
import { useTheme } from '../../store/ThemeProvider';
import { getHueName } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Column } from '../ui/Flex';
import { Typography } from '../ui/Typography';

type Props = { date: IsoDate; courseCode: string | null };

export function DateTile({ date, courseCode }: Props) {
  const color = getCourseColor(useCurrentCourses(), courseCode);
  const { fill, text } = useTheme().hues[getHueName(color)];
  return (
    <Column align='center' style={[styles.tile, { backgroundColor: fill }]}>
      <Typography variant='captionStrong' color={text} style={styles.month}>
        {formatDate(date, 'month')}
      </Typography>
      <Typography variant='heading' color={text} isTabular style={styles.day}>
        {formatDate(date, 'day')}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 46,
    paddingVertical: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile
  },
  month: { textTransform: 'uppercase' },
  day: { lineHeight: 22 }
});
