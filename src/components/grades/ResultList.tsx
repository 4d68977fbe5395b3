import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../domain/formatting';
import type { CourseResult } from '../../domain/records';
import type { SemesterSummary } from '../../domain/transcript';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { ResultRow } from './ResultRow';

type Props = { summary: SemesterSummary; countedResults: CourseResult[] };

export function ResultList({ summary: { semester, results, creditUnits }, countedResults }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = results.length === 0;
  const addButton = (
    <Button
      variant={isEmpty ? 'primary' : 'accentOutline'}
      icon='plus'
      label={t('grades.editor.add')}
      onPress={() => navigation.navigate('ResultEditor', { semesterId: semester.id })}
    />
  );

  if (isEmpty) {
    return (
      <Card isPadded>
        <EmptyState
          icon='graduationCap'
          hue='purple'
          title={t('grades.empty.title')}
          message={t('grades.empty.message')}
        >
          {addButton}
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      <Section
        title={joinDetails(
          t('grades.courseCount', { count: results.length }),
          t('grades.shortCreditUnits', { creditUnits })
        )}
      >
        <RowGroup>
          {results.map((result) => (
            <ResultRow
              key={result.id}
              result={result}
              isCounted={countedResults.includes(result)}
            />
          ))}
        </RowGroup>
      </Section>
      {addButton}
    </>
  );
}
