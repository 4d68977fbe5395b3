import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../domain/formatting';
import type { CourseResult } from '../../domain/records';
import type { SemesterSummary } from '../../domain/transcript';
import { useSyncControl } from '../../hooks/useManualSync';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card, RowGroupItem } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Flex';
import { Section } from '../ui/Section';
import { ResultRow } from './ResultRow';

// The rows that fit under the header on a tall phone.
const INITIAL_ROW_COUNT = 8;

type Props = { summary: SemesterSummary; countedResults: CourseResult[]; header: ReactNode };

/** A virtualised list of one semester's results. `header` scrolls with it. */
export function ResultList({
  summary: { semester, results, creditUnits },
  countedResults,
  header
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncControl = useSyncControl();
  const isEmpty = results.length === 0;
  const title = joinDetails(
    t('grades.courseCount', { count: results.length }),
    t('grades.shortCreditUnits', { creditUnits })
  );

  const addButton = (
    <Button
      variant={isEmpty ? 'primary' : 'accentOutline'}
      icon='plus'
      label={t('grades.editor.add')}
      onPress={() => navigation.navigate('ResultEditor', { semesterId: semester.id })}
    />
  );

  const emptyCard = (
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

  return (
    <FlatList
      data={results}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === results.length - 1}>
          <ResultRow result={item} isCounted={countedResults.includes(item)} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <Column gap='md' style={!isEmpty && styles.header}>
          {header}
          {!isEmpty && <Section title={title} />}
        </Column>
      }
      ListFooterComponent={isEmpty ? emptyCard : addButton}
      ListFooterComponentStyle={styles.footer}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      refreshControl={syncControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.md },
  header: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md }
});
