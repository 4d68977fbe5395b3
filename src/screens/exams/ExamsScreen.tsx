import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AssessmentList } from '../../components/exams/AssessmentList';
import { NoExamsCard } from '../../components/exams/NoExamsCard';
import { ReminderNotice } from '../../components/exams/ReminderNotice';
import { TabLayout } from '../../components/layout/TabLayout';
import { NoSemesterState } from '../../components/semesters/NoSemesterState';
import { Column } from '../../components/ui/Flex';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useAssessments } from '../../hooks/useAssessments';
import { useCurrentSemester } from '../../store/PlannerProvider';
import type { ScreenProps } from '../types';
import { formatRecordCounts } from '../../domain/formatting';

export function ExamsScreen({ route }: Pick<ScreenProps<'Exams'>, 'route'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentSemester = useCurrentSemester();
  const { upcoming, past } = useAssessments();
  const isPast = route.params?.isPast ?? false;
  const assessments = isPast ? past : upcoming;

  const examCount = upcoming.filter(({ entity }) => entity === 'exam').length;
  const counts = formatRecordCounts([
    ['exam', examCount],
    ['deadline', upcoming.length - examCount]
  ]);

  const header = (
    <Column gap='md'>
      <SegmentedControl
        label={t('exams.period')}
        options={[
          { value: false, label: t('exams.upcoming') },
          { value: true, label: t('exams.past') }
        ]}
        value={isPast}
        onChange={(value) => navigation.navigate('Exams', { isPast: value })}
      />
      <ReminderNotice />
      {!currentSemester && <NoSemesterState />}
      {currentSemester && assessments.length === 0 && <NoExamsCard isPast={isPast} />}
    </Column>
  );

  return (
    <TabLayout
      title={t('common.tabs.Exams')}
      subtitle={counts ? t('exams.ahead', { counts }) : t('exams.nothingAhead')}
    >
      <AssessmentList assessments={assessments} isPast={isPast} header={header} />
      {assessments.length > 0 && (
        <FloatingButton
          label={t('exams.editor.exam.add')}
          onPress={() => navigation.navigate('ExamEditor', {})}
        />
      )}
    </TabLayout>
  );
}
