import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../domain/formatting';
import { formatPoints, getGrade, isPass } from '../../domain/grading';
import type { CourseResult } from '../../domain/records';
import { useProfile } from '../../store/PlannerProvider';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Tag, TagGroup } from '../ui/Tag';
import { Typography } from '../ui/Typography';
import { GradeTile } from './GradeTile';

type Props = { result: CourseResult; isCounted: boolean };

export const ResultRow = memo(function ResultRow({ result, isCounted }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gradeScale } = useProfile();
  const { id, semesterId, courseCode, courseName, creditUnits, mark, isRetake } = result;

  const figures = (
    <Column align='flex-end'>
      <Typography variant='figure' isTabular>
        {mark}
      </Typography>
      <Typography variant='secondary' isMuted isTabular>
        {t('grades.shortPoints', { points: formatPoints(getGrade(mark, gradeScale).points) })}
      </Typography>
    </Column>
  );

  return (
    <ListRow
      leading={<GradeTile mark={mark} gradeScale={gradeScale} />}
      title={courseName}
      subtitle={joinDetails(
        courseCode !== courseName && courseCode,
        t('grades.shortCreditUnits', { creditUnits })
      )}
      trailing={figures}
      onPress={() => navigation.navigate('ResultEditor', { id, semesterId })}
    >
      <TagGroup>
        {isRetake && <Tag label={t('grades.retake.tag')} />}
        {!isPass(mark) && <Tag tone='danger' label={t('grades.notPassed')} />}
        {!isCounted && <Tag tone='caution' label={t('grades.notCounted')} />}
      </TagGroup>
    </ListRow>
  );
});
