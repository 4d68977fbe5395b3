import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addDays, type IsoDate } from '../../domain/dates';
import { useAssessments } from '../../hooks/useAssessments';
import { AssessmentRow } from '../exams/AssessmentRow';
import { RowGroupItem } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const UPCOMING_DAYS = 14;
const MAX_ROW_COUNT = 12;

/** Returns the rows of the card that lists the next exams and deadlines. */
export function useUpcomingRows(today: IsoDate): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastDate = addDays(today, UPCOMING_DAYS);
  const assessments = useAssessments().upcoming.filter(({ date }) => date <= lastDate);

  const rows = assessments
    .slice(0, MAX_ROW_COUNT)
    .map((assessment) => <AssessmentRow key={assessment.record.id} assessment={assessment} />);
  if (assessments.length > MAX_ROW_COUNT) {
    rows.push(
      <ListRow
        key='more'
        title={t('today.upcoming.more', { count: assessments.length - MAX_ROW_COUNT })}
        hasChevron
        onPress={() => navigation.navigate('Exams')}
      />
    );
  }
  if (assessments.length === 0) {
    rows.push(
      <ListRow
        key='empty'
        leading={<IconTile icon='calendarCheck' hue='green' />}
        {...t('today.upcoming.empty', { returnObjects: true })}
        hasChevron
        onPress={() => navigation.navigate('ExamEditor', {})}
      />
    );
  }

  return rows.map((row, index) => (
    <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
      {row}
    </RowGroupItem>
  ));
}
