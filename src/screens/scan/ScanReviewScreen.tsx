import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/layout/CardList';
import { DiscardSheet } from '../../components/layout/DiscardSheet';
import { ScreenFooter } from '../../components/layout/Screen';
import { StackLayout } from '../../components/layout/StackLayout';
import { ProposalRow } from '../../components/scan/ProposalRow';
import { Button } from '../../components/ui/Button';
import { Chip, ChipStrip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { TextButton } from '../../components/ui/TextButton';
import { formatWeekday } from '../../domain/formatting';
import { buildClassEdits } from '../../domain/forms/entryForm';
import { reviewProposals, type ReviewRow } from '../../domain/scanReview';
import { useToday } from '../../hooks/useClock';
import { useGuardedSave } from '../../hooks/useGuardedSave';
import { useShowInTimetable } from '../../hooks/useShowInTimetable';
import { groupBy, sortBy, toggleItem } from '../../lib/collections';
import { useCurrentClasses, useCurrentSemester } from '../../store/PlannerProvider';
import type { ScreenProps } from '../types';

export function ScanReviewScreen({ navigation, route }: ScreenProps<'ScanReview'>) {
  const { proposals } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const currentClasses = useCurrentClasses();
  const currentSemester = useCurrentSemester();
  const showInTimetable = useShowInTimetable();
  const { guard, saveAndClose, saveError } = useGuardedSave(proposals.length > 0);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const rows = reviewProposals(proposals, currentClasses, selectedIds);
  const newRows = rows.filter(({ isDuplicate }) => !isDuplicate);
  const courseGroups = sortBy(
    [...groupBy(newRows, ({ proposal }) => proposal.courseCode)],
    ([courseCode]) => courseCode
  );
  const isSelected = ({ proposal }: ReviewRow) => selectedIds.includes(proposal.id);
  const selected = rows.filter(isSelected).map(({ proposal }) => proposal);

  /** Selects all of `group`, or deselects it if all of it is selected. */
  function toggleRows(group: ReviewRow[]) {
    const ids = group.map(({ proposal }) => proposal.id);
    const otherIds = selectedIds.filter((id) => !ids.includes(id));
    setSelectedIds(group.every(isSelected) ? otherIds : [...otherIds, ...ids]);
  }

  async function importSelected() {
    const [first] = selected;
    if (!first) return;
    await saveAndClose(buildClassEdits(selected, currentClasses), () =>
      showInTimetable(first, currentSemester, today)
    );
  }

  function renderRow(row: ReviewRow) {
    const { proposal } = row;
    return (
      <ProposalRow
        {...row}
        isSelected={isSelected(row)}
        onToggle={() => setSelectedIds(toggleItem(selectedIds, proposal.id))}
        onEdit={() => navigation.navigate('ScanRowEditor', { proposals, proposal })}
        onDiscard={() =>
          navigation.setParams({ proposals: proposals.filter(({ id }) => id !== proposal.id) })
        }
      />
    );
  }

  const header = (
    <>
      {rows.length === 0 && (
        <EmptyState icon='scanLine' hue='blue' {...t('scan.review.empty', { returnObjects: true })}>
          <Button
            variant='outline'
            label={t('scan.review.scanAgain')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      )}
      {newRows.length > 0 && (
        <Section title={t('scan.review.byCourse')}>
          <ChipStrip>
            {courseGroups.map(([courseCode, group]) => (
              <Chip
                key={courseCode}
                role='checkbox'
                label={courseCode}
                isChecked={group.every(isSelected)}
                onPress={() => toggleRows(group)}
              />
            ))}
          </ChipStrip>
        </Section>
      )}
    </>
  );

  const selectAllButton = newRows.length > 0 && (
    <TextButton
      label={t(newRows.every(isSelected) ? 'scan.review.selectNone' : 'scan.review.selectAll')}
      onPress={() => toggleRows(newRows)}
    />
  );

  return (
    <StackLayout title={t('scan.review.title', { count: rows.length })} action={selectAllButton}>
      <CardList
        items={rows}
        header={header}
        getKey={({ proposal }) => proposal.id}
        getSectionTitle={({ proposal }) => formatWeekday(proposal.weekday)}
        renderItem={renderRow}
      />
      <ScreenFooter>
        <Notice message={saveError} />
        <Button
          label={t('scan.review.import', { count: selected.length })}
          disabled={selected.length === 0}
          onPress={importSelected}
        />
      </ScreenFooter>
      <DiscardSheet guard={guard} {...t('scan.review.leave', { returnObjects: true })} />
    </StackLayout>
  );
}
