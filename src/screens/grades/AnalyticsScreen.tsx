import { useTranslation } from 'react-i18next';
import { DegreeHero } from '../../components/grades/DegreeHero';
import { GpaChart } from '../../components/grades/GpaChart';
import { GradeCountChart } from '../../components/grades/GradeCountChart';
import { ScreenBody } from '../../components/layout/Screen';
import { StackLayout } from '../../components/layout/StackLayout';
import { NoSemesterState } from '../../components/semesters/NoSemesterState';
import { Button } from '../../components/ui/Button';
import { Card, RowGroup } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Typography } from '../../components/ui/Typography';
import { listCgpaHistory, sortByMark } from '../../domain/transcript';
import { useTranscript } from '../../hooks/useTranscript';
import { useAllRecords, useCurrentSemester, useProfile } from '../../store/PlannerProvider';
import type { ScreenProps } from '../types';

export function AnalyticsScreen({ navigation }: ScreenProps<'Analytics'>) {
  const { t } = useTranslation();
  const records = useAllRecords();
  const profile = useProfile();
  const currentSemester = useCurrentSemester();
  const transcript = useTranscript();
  const [best, ...otherResults] = sortByMark(transcript.countedResults);
  const weakest = otherResults.at(-1);

  function renderContent() {
    if (!currentSemester) return <NoSemesterState />;
    if (transcript.cgpa === null || !best) {
      return (
        <Card isPadded>
          <EmptyState
            icon='chartLine'
            hue='blue'
            title={t('grades.analytics.emptyTitle')}
            message={t('grades.analytics.emptyMessage')}
          >
            <Button
              icon='plus'
              label={t('grades.editor.add')}
              onPress={() =>
                navigation.navigate('ResultEditor', { semesterId: currentSemester.id })
              }
            />
          </EmptyState>
        </Card>
      );
    }
    return (
      <>
        <DegreeHero cgpa={transcript.cgpa} />
        <GpaChart
          semesters={transcript.gradedSemesters}
          cgpaHistory={listCgpaHistory(transcript, profile.gradeScale)}
        />
        <GradeCountChart results={records.courseResult} gradeScale={profile.gradeScale} />
        <RowGroup>
          <ListRow
            leading={<IconTile icon='award' hue='green' />}
            title={best.courseName}
            subtitle={t('grades.analytics.best')}
            trailing={<Typography variant='figure'>{best.mark}</Typography>}
          />
          {weakest && (
            <ListRow
              leading={<IconTile icon='target' hue='orange' />}
              title={weakest.courseName}
              subtitle={t('grades.analytics.weakest')}
              trailing={<Typography variant='figure'>{weakest.mark}</Typography>}
            />
          )}
          <ListRow
            leading={<IconTile icon='table' hue='purple' />}
            title={t('grades.rules.title')}
            hasChevron
            onPress={() => navigation.navigate('GradingRules')}
          />
        </RowGroup>
      </>
    );
  }

  return (
    <StackLayout title={t('grades.analytics.title')}>
      <ScreenBody>{renderContent()}</ScreenBody>
    </StackLayout>
  );
}
