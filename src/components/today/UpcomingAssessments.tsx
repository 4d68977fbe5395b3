import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addDays, type IsoDate } from '../../domain/dates';
import { useAssessments } from '../../hooks/useAssessments';
import { AssessmentRow } from '../exams/AssessmentRow';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const UPCOMING_DAYS = 14;
const MAX_ROW_COUNT = 12;

type Props = { today: IsoDate };

export function UpcomingAssessments({ today }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastDate = addDays(today, UPCOMING_DAYS);
  const assessments = useAssessments().upcoming.filter(({ date }) => date <= lastDate);

  return (
    <Section title={t('today.upcoming.title')}>
      <RowGroup>
        {assessments.slice(0, MAX_ROW_COUNT).map((assessment) => (
          <AssessmentRow key={assessment.record.id} assessment={assessment} />
        ))}
        {assessments.length > MAX_ROW_COUNT && (
          <ListRow
            title={t('today.upcoming.more', { count: assessments.length - MAX_ROW_COUNT })}
            hasChevron
            onPress={() => navigation.navigate('Exams')}
          />
        )}
        {assessments.length === 0 && (
          <ListRow
            leading={<IconTile icon='calendarCheck' hue='green' />}
            {...t('today.upcoming.empty', { returnObjects: true })}
            hasChevron
            onPress={() => navigation.navigate('ExamEditor', {})}
          />
        )}
      </RowGroup>
    </Section>
  );
}
