import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GpaHero } from '../../components/grades/GpaHero';
import { ResultList } from '../../components/grades/ResultList';
import { ScreenBody } from '../../components/layout/Screen';
import { TabLayout } from '../../components/layout/TabLayout';
import { NoSemesterState } from '../../components/semesters/NoSemesterState';
import { Chip } from '../../components/ui/Chip';
import { Notice } from '../../components/ui/Notice';
import { Select } from '../../components/ui/Select';
import { SplitRow } from '../../components/ui/SplitRow';
import { TextButton } from '../../components/ui/TextButton';
import { joinDetails } from '../../domain/formatting';
import { getGpaChange } from '../../domain/transcript';
import { useSyncControl } from '../../hooks/useManualSync';
import { useTranscript } from '../../hooks/useTranscript';
import { useCurrentSemester } from '../../store/PlannerProvider';

export function GradesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncControl = useSyncControl();
  const currentSemester = useCurrentSemester();
  const transcript = useTranscript();
  const [chosenId, setChosenId] = useState<string | null>(null);

  const { semesters, gradedSemesters, creditUnits, cgpa, outstandingRetakeCount } = transcript;
  const selected =
    semesters.find(({ semester }) => semester.id === chosenId) ??
    semesters.find(({ semester }) => semester === currentSemester);
  const totals = joinDetails(
    t('grades.semesterCount', { count: gradedSemesters.length }),
    t('grades.creditUnitCount', { count: creditUnits })
  );

  return (
    <TabLayout
      title={t('common.tabs.Grades')}
      subtitle={cgpa === null ? t('grades.noResults') : totals}
      action={
        <Chip
          icon='chartLine'
          label={t('grades.analytics.title')}
          onPress={() => navigation.navigate('Analytics')}
        />
      }
    >
      {selected ? (
        <ResultList
          summary={selected}
          countedResults={transcript.countedResults}
          header={
            <>
              <SplitRow
                trailing={
                  <TextButton
                    label={t('semesters.title')}
                    onPress={() => navigation.navigate('Semesters')}
                  />
                }
              >
                <Select
                  label={t('grades.semester')}
                  options={semesters
                    .map(({ semester }) => ({ value: semester.id, label: semester.name }))
                    .reverse()}
                  value={selected.semester.id}
                  onChange={setChosenId}
                />
              </SplitRow>
              <GpaHero
                gpa={selected.gpa}
                cgpa={cgpa}
                change={getGpaChange(transcript, selected.semester.id)}
              />
              {outstandingRetakeCount > 0 && (
                <Notice
                  tone='caution'
                  icon='triangleAlert'
                  message={t('grades.retake.outstanding', { count: outstandingRetakeCount })}
                />
              )}
            </>
          }
        />
      ) : (
        <ScreenBody refreshControl={syncControl}>
          <NoSemesterState />
        </ScreenBody>
      )}
    </TabLayout>
  );
}
